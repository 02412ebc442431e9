import { rulesOf, type TableName } from '@flashcard-quiz/core/records/tables';
import type { Fields, Row } from '@flashcard-quiz/core/sync/row';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import type { SyncColumns } from './tables';

export type StoredRow = Row & { sequence: number; size: number };
export type Columns = SyncColumns & Fields;

export function fieldNames(table: TableName): string[] {
  return Object.keys(rulesOf(table).schema.shape);
}

export function toRows(table: TableName, columns: Columns[]): StoredRow[] {
  const names = fieldNames(table);
  return columns.map(({ id, stamps, sequence, size, ...values }) => {
    const fields: Fields = {};
    for (const name of names) fields[name] = values[name] ?? null;
    return { id, fields, stamps, sequence, size };
  });
}

/**
 * One index lookup per id. Left to itself, the planner scans all the user's rows for each batch of
 * a large first push, because its statistics still say that there are few.
 */
export async function readRows(
  db: Db,
  userId: string,
  table: TableName,
  ids: string[],
  key: 'id' | 'deckId' = 'id',
): Promise<StoredRow[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<Columns>`
    select found.* from unnest(${[...new Set(ids)]}::uuid[]) as wanted (id), lateral (
      select * from ${sql.table(table)}
      where "userId" = ${userId} and ${sql.ref(key)} = wanted.id offset 0) as found`.execute(db);
  return toRows(table, rows);
}

/** Numbers the rows upwards from just after `sequence`. */
export async function upsertRows(
  db: Db,
  userId: string,
  table: TableName,
  rows: Row[],
  sequence: number,
): Promise<void> {
  const records = rows.map(({ id, stamps, fields }, index) => {
    const size = JSON.stringify(fields).length;
    return { ...fields, userId, id, stamps, size, sequence: sequence + index + 1 };
  });
  const updates = ['sequence', 'size', 'stamps', ...fieldNames(table)].map(
    (column) => `"${column}" = excluded."${column}"`,
  );
  await sql`
    insert into ${sql.table(table)}
    select * from json_populate_recordset(
      null::${sql.table(table)}, ${JSON.stringify(records)}::text::json)
    on conflict ("userId", id) do update set ${sql.raw(updates.join())}`.execute(db);
}
