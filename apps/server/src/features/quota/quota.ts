import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { UseKind } from '@flashcard-quiz/core/api/routes/billing';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { MINUTE } from '@flashcard-quiz/core/time';
import type { Db } from '../../db/schema';
import type { Services } from '../../services';
import { readAllowance } from './allowance';

export const LEASE = MINUTE;
const RENEW_EVERY = LEASE / 4;

/** One request's claim on the quota. A retry has the same key. */
export interface Use {
  userId: string;
  kind: UseKind;
  key: string;
}

/**
 * Only `granted` allows a new model call. With `running` an earlier try is still at work, and with
 * `charged` it has finished: answer with that try's result, or a key would buy many.
 */
type Reservation = 'granted' | 'running' | 'charged';

/** Reserve, work while holding the lease, then settle or release. A crash lets the lease lapse. */
export function createQuota({ db, clock, log }: Services) {
  async function reserveIn(transaction: Db, use: Use): Promise<Reservation> {
    // Counting without the lock would let parallel requests all see the same free use.
    const user = await transaction
      .selectFrom('users')
      .select(['id', 'timeZone'])
      .where('id', '=', use.userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) throw new ApiError('signed_out');

    const now = clock();
    const earlier = await transaction
      .selectFrom('aiUses')
      .select('leaseEndsAt')
      .where((row) => row.and(identify(use)))
      .executeTakeFirst();
    if (earlier?.leaseEndsAt === null) return 'charged';
    if (earlier && earlier.leaseEndsAt > now) return 'running';

    const { isSubscriber, quota } = await readAllowance(transaction, user, now);
    if (!isSubscriber && quota[use.kind].left === 0) throw new ApiError('quota');
    if ((await countRunning(transaction, use, now)) >= LIMITS.aiCallsAtOnce) {
      throw new ApiError('too_many_at_once');
    }

    const claim = {
      createdAt: now,
      dayEndsAt: isSubscriber ? null : quota.resetsAt,
      leaseEndsAt: now + LEASE,
    };
    await transaction
      .insertInto('aiUses')
      .values({ ...identify(use), ...claim })
      .onConflict((conflict) => conflict.constraint('aiUsesKey').doUpdateSet(claim))
      .execute();
    return 'granted';
  }

  /**
   * Rejects with `quota` or `too_many_at_once`. A job calls it again when it starts or resumes,
   * since its lease may have lapsed meanwhile, and then goes on unless the use is `charged`.
   */
  function reserve(use: Use, transaction?: Db): Promise<Reservation> {
    if (transaction) return reserveIn(transaction, use);
    return db.transaction().execute((own) => reserveIn(own, use));
  }

  async function renew(use: Use) {
    const now = clock();
    await db
      .updateTable('aiUses')
      .set({ leaseEndsAt: now + LEASE })
      .where((row) => row.and(identify(use)))
      .where('leaseEndsAt', '>', now)
      .execute();
  }

  /** Keeps the reservation alive for as long as the work runs. */
  async function hold<Result>(use: Use, work: () => Promise<Result>): Promise<Result> {
    await renew(use);
    const renewal = setInterval(() => {
      renew(use).catch((error: unknown) => log.warn({ err: error }, "Couldn't renew an AI use"));
    }, RENEW_EVERY);
    try {
      return await work();
    } finally {
      clearInterval(renewal);
    }
  }

  /** Charges the use. Pass the transaction that saves the result, so that both happen or neither. */
  async function settle(use: Use, transaction = db) {
    await transaction
      .updateTable('aiUses')
      .set({ leaseEndsAt: null })
      .where((row) => row.and(identify(use)))
      .execute();
  }

  /** Gives the use back, unless it was charged. */
  async function release(use: Use, transaction = db) {
    await transaction
      .deleteFrom('aiUses')
      .where((row) => row.and(identify(use)))
      .where('leaseEndsAt', 'is not', null)
      .execute();
  }

  return { reserve, hold, settle, release };
}

export type Quota = ReturnType<typeof createQuota>;

const identify = ({ userId, kind, key }: Use) => ({ userId, kind, key });

async function countRunning(db: Db, { userId, kind }: Use, now: number) {
  const running = await db
    .selectFrom('aiUses')
    .select('key')
    .where((row) => row.and({ userId, kind }))
    .where('leaseEndsAt', '>', now)
    .execute();
  return running.length;
}
