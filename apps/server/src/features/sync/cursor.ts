import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import type { Db } from '../../db/schema';

/**
 * A state of one user's data. The mark is drawn anew by every write, so a database that was
 * restored never repeats a head that it lost, even when its counter has caught up.
 */
export interface Head {
  sequence: number;
  mark: string;
}

/** A walk through the rows in `(since, ceiling]`, table by table. */
export interface Pass {
  since: number;
  ceiling: number;
  table: number;
  after: number;
}

export interface Cursor {
  /** The newest state that the device has been told of, its own acknowledged changes included. */
  head: Head;
  /** Set while there are pages left. */
  pass?: Pass;
}

export const EMPTY_HEAD: Head = { sequence: 0, mark: '0' };

export function newMark(): string {
  return randomBytes(6).toString('hex');
}

export function formatCursor({ head, pass }: Cursor): string {
  const position = pass ? [pass.since, pass.ceiling, pass.table, pass.after] : [];
  return [head.mark, head.sequence, ...position].join('-');
}

/** Undefined if this database never issued the cursor. */
export async function checkCursor(
  db: Db,
  userId: string,
  current: Head,
  text = formatCursor({ head: EMPTY_HEAD }),
): Promise<Cursor | undefined> {
  if (!/^[0-9a-f]+-\d{1,15}((-\d{1,15}){4})?$/.test(text)) return undefined;
  const [mark = '', ...numbers] = text.split('-');
  const [sequence = 0, since, ceiling = 0, table = 0, after = 0] = numbers.map(Number);
  const pass = since === undefined ? undefined : { since, ceiling, table, after };
  const cursor = { head: { sequence, mark }, pass };
  if (sequence === 0 || (sequence === current.sequence && mark === current.mark)) return cursor;

  const issued = await db
    .selectFrom('syncHistory')
    .select('mark')
    .where('userId', '=', userId)
    .where('sequence', '=', sequence)
    .executeTakeFirst();
  return issued?.mark === mark ? cursor : undefined;
}

export async function readHead(db: Db, userId: string): Promise<Head> {
  const head = await db
    .selectFrom('syncCounters')
    .select(['sequence', 'mark'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return head ?? EMPTY_HEAD;
}

/** Disowns every cursor, so that devices send all that they hold. Returns the number of accounts. */
export function startNewEpoch(db: Db): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    await sql`lock table "syncCounters" in exclusive mode`.execute(transaction);
    const { numUpdatedRows } = await transaction
      .updateTable('syncCounters')
      .set({ mark: newMark() })
      .executeTakeFirstOrThrow();
    await transaction.deleteFrom('syncHistory').execute();
    return Number(numUpdatedRows);
  });
}
