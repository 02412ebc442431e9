import type { Change } from '@flashcard-quiz/core/sync/change';
import { MOST_CHANGES_PER_PUSH } from '@flashcard-quiz/core/sync/wire';
import { sql } from 'kysely';
import { jsonList } from '../store/json-list';
import type { DeviceDatabase } from '../store/schema';
import type { Writer } from '../store/writer';

// Small enough to get through a weak connection before the request times out.
const MOST_CHARACTERS_PER_PUSH = 600_000;

export interface Batch {
  first: number;
  last: number;
  changes: Change[];
}

/** The head of the queue. Until it is acknowledged it can only grow, which retries rely on. */
export async function nextBatch(db: DeviceDatabase): Promise<Batch | undefined> {
  const { rows } = await sql<{ number: number; change: string }>`
    select number, change from outbox where number in (
      select number from (
        select number, sum(size) over (order by number) - size as earlier from (
          select number, length(change) as size from outbox
          order by number limit ${MOST_CHANGES_PER_PUSH}))
      where earlier < ${MOST_CHARACTERS_PER_PUSH})
    order by number`.execute(db);
  const [first, last] = [rows[0]?.number, rows[rows.length - 1]?.number];
  if (first === undefined || last === undefined) return undefined;
  return { first, last, changes: rows.map(parseChange) };
}

export async function acknowledge(writer: Writer, { last }: Batch): Promise<void> {
  await writer.db.deleteFrom('outbox').where('number', '<=', last).execute();
  writer.touch('outbox');
}

/** Changes leave only from the head, so the numbers have no gaps and nothing needs counting. */
export async function countWaiting(db: DeviceDatabase): Promise<number> {
  const { rows } = await sql<{ count: number | null }>`
    select (select max(number) from outbox) - (select min(number) from outbox) + 1 as count`.execute(
    db,
  );
  return rows[0]?.count ?? 0;
}

/** The waiting changes that affect these rows. A card's change can revive its deck. */
export async function waitingChangesTo(
  db: DeviceDatabase,
  ids: string[],
  deckIds: string[],
): Promise<Change[]> {
  if ((await countWaiting(db)) === 0) return [];
  const { rows } = await sql<{ change: string }>`
    select change from outbox
    where tableName <> 'tombstone' and rowId in (
      select * from ${jsonList(ids)}
      union select id from card where deckId in ${jsonList(deckIds)})
    order by number`.execute(db);
  return rows.map(parseChange);
}

function parseChange({ change }: { change: string }): Change {
  return JSON.parse(change) as Change;
}
