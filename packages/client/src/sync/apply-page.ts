import type { SyncReply } from '@flashcard-quiz/core/api/routes/sync';
import { rulesOf, TABLE_NAMES, type TableName } from '@flashcard-quiz/core/records/tables';
import { applyChange } from '@flashcard-quiz/core/sync/merge';
import { idsOf } from '@flashcard-quiz/core/sync/row';
import { RowSet } from '@flashcard-quiz/core/sync/row-set';
import type { Tombstone } from '@flashcard-quiz/core/sync/tombstone';
import { unpackRows } from '@flashcard-quiz/core/sync/wire';
import { readRows } from '../store/rows';
import type { Writer } from '../store/writer';
import { obeyTombstones } from './late-work';
import { waitingChangesTo } from './outbox';

/** A pulled row becomes the server's row plus the changes to it that are still waiting. */
export async function applyPage(writer: Writer, page: SyncReply['rows'], newId: () => string) {
  if (!page) return;
  const blocks = page.map((block) => ({ table: block.table, rows: unpackRows(block) }));
  const pulled = (name: TableName) => blocks.find(({ table }) => table === name)?.rows ?? [];
  const editable = TABLE_NAMES.filter((table) => rulesOf(table).editable.length > 0);
  for (const { table, rows } of blocks) await writer.save(table, rows);

  const ids = idsOf(editable.flatMap(pulled));
  const waiting = await waitingChangesTo(writer.db, ids, idsOf(pulled('deck')));
  const rows = await RowSet.load(waiting, (table, ids) => readRows(writer.db, table, ids));
  for (const change of waiting) applyChange(rows, change);
  for (const [table, changed] of rows.changed()) await writer.save(table, changed);

  await obeyTombstones(writer, pulled('tombstone') as Tombstone[], newId);
}
