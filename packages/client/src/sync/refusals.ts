import type { RefusalReason, Refused } from '@flashcard-quiz/core/api/routes/sync';
import { rulesOf, TABLE_NAMES, type TableName } from '@flashcard-quiz/core/records/tables';
import type { Change } from '@flashcard-quiz/core/sync/change';
import { idsOf } from '@flashcard-quiz/core/sync/row';
import { readRows } from '../store/rows';
import type { DeviceDatabase } from '../store/schema';
import type { Writer } from '../store/writer';
import { erase } from './erase';

export interface Refusal {
  id: number;
  reason: RefusalReason;
  table: TableName;
  at: number;
  /** What the student wrote, so that it can be copied and entered again. */
  text: Record<string, string>;
}

/** Lists refused changes and removes the rows that the server does not have. */
export async function takeRefusals(writer: Writer, sent: Change[], refusals: Refused[]) {
  const gone: Change[] = [];
  for (const refusal of refusals) {
    const change = sent[refusal.index];
    if (!change) continue;
    await listRefusal(writer, refusal.reason, change);
    if (refusal.gone) gone.push(change);
  }
  for (const table of TABLE_NAMES) {
    await erase(writer, table, idsOf(gone.filter((change) => change.table === table)));
  }
}

export async function listRefusal(writer: Writer, reason: RefusalReason, change: Change) {
  const { table, id } = change;
  const [row] = await readRows(writer.db, table, [id]);
  const fields = { ...row?.fields, ...change.fields };
  const written = (rulesOf(table).revivedBy ?? []).filter((field) => fields[field]);
  const text = JSON.stringify(Object.fromEntries(written.map((field) => [field, fields[field]])));
  await writer.db
    .insertInto('refusal')
    .values({ reason, tableName: table, text, at: writer.now })
    .execute();
  writer.touch('refusal');
}

export async function readRefusals(db: DeviceDatabase): Promise<Refusal[]> {
  const rows = await db.selectFrom('refusal').selectAll().orderBy('id', 'desc').execute();
  return rows.map(({ tableName, text, ...refusal }) => ({
    ...refusal,
    table: tableName,
    text: JSON.parse(text) as Refusal['text'],
  }));
}

export async function countRefusals(db: DeviceDatabase): Promise<number> {
  const { count } = await db
    .selectFrom('refusal')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function dismissRefusal(writer: Writer, id: number): Promise<void> {
  await writer.db.deleteFrom('refusal').where('id', '=', id).execute();
  writer.touch('refusal');
}
