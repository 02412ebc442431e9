import { rulesOf, type TableName } from '@flashcard-quiz/core/records/tables';
import type { Fields, Row, Stamps, Value } from '@flashcard-quiz/core/sync/row';
import { fold } from '@flashcard-quiz/core/text/fold';
import { sql } from 'kysely';
import * as z from 'zod';
import { jsonList } from './json-list';
import { refreshRatings } from './ratings';
import type { DeviceDatabase } from './schema';

const ROWS_PER_STATEMENT = 2000;

// LIKE folds neither accents nor non-ASCII case, so the folded text is stored beside the row.
const SEARCHED_FIELDS: Partial<Record<TableName, string[]>> = {
  deck: ['title', 'topic'],
  card: ['front', 'back'],
};

export async function readRows(
  db: DeviceDatabase,
  table: TableName,
  ids: string[],
): Promise<Row[]> {
  const shape = Object.entries(rulesOf(table).schema.shape);
  const { rows } = await sql<{ id: string; stamps: string } & Fields>`
    select * from ${sql.table(table)} where id in ${jsonList(ids)}`.execute(db);

  return rows.map((columns) => {
    const fields: Fields = {};
    for (const [field, type] of shape) {
      const value = columns[field] ?? null;
      fields[field] = type instanceof z.ZodBoolean ? value === 1 : value;
    }
    return { id: columns.id, fields, stamps: JSON.parse(columns.stamps) as Stamps };
  });
}

/** The one way in for synced rows, so that what is derived from them cannot fall behind. */
export async function saveRows(db: DeviceDatabase, table: TableName, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await upsert(db, table, batch);
    if (table === 'card')
      await refreshRatings(
        db,
        batch.map(({ id }) => id),
      );
    if (table === 'review')
      await refreshRatings(
        db,
        batch.map(({ fields }) => String(fields.cardId)),
      );
  }
}

/** One statement over a JSON array: on the web each statement is a round trip to a worker. */
async function upsert(db: DeviceDatabase, table: TableName, rows: Row[]): Promise<void> {
  const fieldNames = Object.keys(rulesOf(table).schema.shape);
  const searched = SEARCHED_FIELDS[table];
  const columns = ['id', 'stamps', ...fieldNames, ...(searched ? ['search'] : [])];
  const tuples = rows.map(({ id, stamps, fields }) => {
    const tuple: Value[] = [id, JSON.stringify(stamps)];
    for (const field of fieldNames) tuple.push(fields[field] ?? null);
    if (searched) tuple.push(searched.map((field) => fold(String(fields[field]))).join('\n'));
    return tuple;
  });

  const names = columns.map((column) => `"${column}"`);
  const values = columns.map((_, index) => `value ->> ${index}`);
  const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
  await sql`
    insert into ${sql.table(table)} (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(tuples)}) where true
    on conflict (id) do update set ${sql.raw(updates.join())}`.execute(db);
}
