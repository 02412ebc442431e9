import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { MINUTE } from '@flashcard-quiz/core/time';
import type { Db } from '../../db/schema';
import { digest } from '../../digest';
import { canonicalCode, newCode } from '../accounts/typed-code';
import { extendSubscription } from './subscriptions';

/** For this long, the same student sending the same code has only missed the first reply. */
const RETRY_WINDOW = 10 * MINUTE;

/** A code has 80 random bits, which need no slow hash. */
const hashOf = (typed: string) => digest(canonicalCode(typed));

interface Batch {
  batch: string;
  count: number;
  days: number;
  expiresAt: number;
}

/** The only time that the codes can be read. */
export async function issueCodes(db: Db, { count, ...terms }: Batch): Promise<string[]> {
  const codes = Array.from({ length: count }, () => newCode(4, 4));
  const rows = codes.map((code) => ({ hash: hashOf(code), ...terms }));
  await db.insertInto('prepaidCodes').values(rows).execute();
  return codes;
}

export function redeemCode(db: Db, userId: string, typed: string, now: number): Promise<void> {
  const hash = hashOf(typed);
  return db.transaction().execute(async (transaction) => {
    const code = await transaction
      .selectFrom('prepaidCodes')
      .selectAll()
      .where('hash', '=', hash)
      .forUpdate()
      .executeTakeFirst();
    if (!code) throw new ApiError('prepaid_code_unknown');
    if (code.usedAt !== null) {
      if (code.usedBy === userId && now - code.usedAt < RETRY_WINDOW) return;
      throw new ApiError('prepaid_code_used');
    }
    if (code.expiresAt <= now) throw new ApiError('prepaid_code_expired');

    await transaction
      .updateTable('prepaidCodes')
      .set({ usedAt: now, usedBy: userId })
      .where('hash', '=', hash)
      .execute();
    await extendSubscription(transaction, userId, code.days, now);
  });
}

export function listBatches(db: Db) {
  return db
    .selectFrom('prepaidCodes')
    .select(['batch', 'days', 'expiresAt'])
    .select(({ fn }) => [fn.countAll<number>().as('issued'), fn.count<number>('usedAt').as('used')])
    .groupBy(['batch', 'days', 'expiresAt'])
    .orderBy('batch')
    .execute();
}

/** Withdraws a batch's unused codes, and gives their number. */
export async function revokeBatch(db: Db, batch: string): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('prepaidCodes')
    .where('batch', '=', batch)
    .where('usedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
