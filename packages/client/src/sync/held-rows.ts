import { rulesOf, TABLE_NAMES, type TableName } from '@flashcard-quiz/core/records/tables';
import type { Change } from '@flashcard-quiz/core/sync/change';
import { idsOf, type Row } from '@flashcard-quiz/core/sync/row';
import { PURGED_KINDS } from '@flashcard-quiz/core/sync/tombstone';
import { sql } from 'kysely';
import { readRows } from '../store/rows';
import type { DeviceDatabase } from '../store/schema';
import type { Store } from '../store/store';
import type { Writer } from '../store/writer';

const ROWS_AT_ONCE = 2000;

const CONTENT_TABLES = TABLE_NAMES.filter(
  (table) => table !== 'tombstone' && !rulesOf(table).serverWritten,
);

/** For a server that has lost history. The rows include the waiting changes, and so replace them. */
export async function queueEverything(writer: Writer): Promise<void> {
  const { db } = writer;
  await db.deleteFrom('outbox').execute();
  writer.touch('outbox');

  const queue = (changes: Change[]) => writer.queue(changes);
  for (const kind of PURGED_KINDS) {
    const stillPurged = sql`kind = ${kind} and id not in (select id from ${sql.table(kind)})`;
    await asCreates(db, 'tombstone', queue, stillPurged);
  }
  for (const table of CONTENT_TABLES) await asCreates(db, table, queue);
}

/** Creates merge into rows that exist, so adopting twice does no harm. */
export function adoptEverything(store: Store, guest: Store): Promise<void> {
  return store.write(async (writer) => {
    for (const table of CONTENT_TABLES) {
      await asCreates(guest.db, table, (changes) => writer.merge(changes));
    }
  });
}

async function asCreates(
  db: DeviceDatabase,
  table: TableName,
  take: (changes: Change[]) => Promise<void>,
  condition = sql`true`,
): Promise<void> {
  for (let after = ''; ;) {
    const page = await sql<{ id: string }>`
      select id from ${sql.table(table)} where id > ${after} and ${condition}
      order by id limit ${ROWS_AT_ONCE}`.execute(db);
    const ids = idsOf(page.rows);
    const last = ids[ids.length - 1];
    if (last === undefined) return;
    await take((await readRows(db, table, ids)).map((row) => asCreate(table, row)));
    after = last;
  }
}

function asCreate(table: TableName, row: Row): Change {
  const fields = { ...row.fields };
  for (const field of Object.keys(rulesOf(table).serverOwned ?? {})) delete fields[field];
  // Only the server can vouch for a copy. If it still has the deck, it keeps its own record.
  if (fields.sourceType === 'copy') fields.sourceType = 'manual';
  return { ...row, table, op: 'create', fields };
}
