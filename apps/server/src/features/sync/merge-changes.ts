import type { RefusalReason, Refused } from '@flashcard-quiz/core/api/routes/sync';
import { idSchema } from '@flashcard-quiz/core/records/records';
import { rulesOf, TABLE_NAMES, type TableName } from '@flashcard-quiz/core/records/tables';
import { changeSchema, type Change } from '@flashcard-quiz/core/sync/change';
import { applyChange, deckOfCard } from '@flashcard-quiz/core/sync/merge';
import { byId, type Row } from '@flashcard-quiz/core/sync/row';
import { RowSet } from '@flashcard-quiz/core/sync/row-set';
import { unseenCardTombstone, type Tombstone } from '@flashcard-quiz/core/sync/tombstone';
import * as z from 'zod';
import { takeTombstones } from './purge';
import { createTimeCorrector } from './server-time';
import type { SyncedWriter } from './synced-writer';

type RowName = Pick<Change, 'table' | 'id'>;
type Outcome = RefusalReason | 'merged' | 'corrected' | 'purged';

const PARENTS: Partial<Record<TableName, { table: TableName; field: string }>> = {
  card: { table: 'deck', field: 'deckId' },
  studySession: { table: 'deck', field: 'deckId' },
  review: { table: 'card', field: 'cardId' },
};

/** Enough of an invalid change to find the rows that the device must roll back. */
const targetSchema = z.object({
  table: z.enum(TABLE_NAMES),
  id: idSchema,
  fields: z.object({ deckId: idSchema.optional() }).catch({}),
});

/**
 * Accepts or refuses each change on its own. `held` counts the rows, saved last, that the device
 * has exactly as they now are, given that it has pulled everything up to `pulledUpTo`.
 */
export async function mergeChanges(
  writer: SyncedWriter,
  sent: unknown[],
  pulledUpTo: number,
  now: number,
) {
  const entries = sent.map(readChange);
  const valid = entries.flatMap(({ change, isValid }) => (change && isValid ? [change] : []));
  await takeTombstones(
    writer,
    valid.filter(({ table }) => table === 'tombstone'),
  );

  const batch = await loadBatch(writer, entries, pulledUpTo);
  const { rows, toSendBack } = batch;
  const correctTime = createTimeCorrector(rows, now);
  const refused: { index: number; reason: RefusalReason; change?: Change }[] = [];

  entries.forEach(({ change, isValid }, index) => {
    const outcome = change && isValid ? mergeOne(batch, change, correctTime) : 'invalid';
    if (outcome === 'invalid' || outcome === 'missing') {
      refused.push({ index, reason: outcome, change });
    }
    if (change && outcome !== 'merged') sendBack(batch, change);
  });

  let held = 0;
  for (const isHeld of [false, true]) {
    for (const [table, changed] of rows.changed()) {
      const part = changed.filter(({ id }) => toSendBack.has(table + id) !== isHeld);
      await writer.save(table, part);
      if (isHeld) held += part.length;
    }
  }

  const refusals = refused.map(({ change, ...refusal }): Refused => {
    return { ...refusal, gone: !change || !rows.get(change.table, change.id) };
  });
  return { refusals, held };
}

function readChange(sent: unknown): { change?: Change; isValid: boolean } {
  const change = changeSchema.safeParse(sent).data;
  if (change) return { change, isValid: true };
  const target = targetSchema.safeParse(sent).data;
  const stub = target && ({ ...target, op: 'update', stamps: { '*': 0 } } as Change);
  return { change: stub, isValid: false };
}

async function loadBatch(writer: SyncedWriter, entries: { change?: Change }[], pulledUpTo: number) {
  const changes = entries.flatMap(({ change }) => change ?? []);
  const named = changes.flatMap((change) => [change, parentOf(change) ?? []].flat());
  const purgeable = named.filter(({ table }) => rulesOf(table).editable.includes('deletedAt'));
  const purgedIds = purgeable.map(({ id }) => id);
  const tombstones = byId((await writer.read('tombstone', purgedIds)) as Row[] as Tombstone[]);
  const theirDecks = [...tombstones.values()].flatMap(({ fields: { deckId } }) =>
    deckId ? [{ table: 'deck' as const, id: deckId }] : [],
  );

  // Rows that will differ from the device's own once they are saved.
  const toSendBack = new Set<string>();
  const rows = await RowSet.load([...named, ...theirDecks], async (table, ids) => {
    const found = await writer.read(table, ids);
    for (const { id, sequence } of found) if (sequence > pulledUpTo) toSendBack.add(table + id);
    return found;
  });
  return { rows, tombstones, toSendBack };
}

type Batch = Awaited<ReturnType<typeof loadBatch>>;

function mergeOne(batch: Batch, change: Change, correctTime: (change: Change) => Change): Outcome {
  const { rows, tombstones, toSendBack } = batch;
  const { table, op, id, fields } = change;
  if (table === 'tombstone') return 'merged';
  if (tombstones.has(id)) return 'purged';

  const isNew = !rows.get(table, id);
  // A session has no tombstone of its own: it went with its deck.
  if (isNew && op === 'update') return table === 'studySession' ? 'purged' : 'missing';
  if (isNew && fields.sourceType === 'copy') return 'invalid';

  const parent = isNew ? parentOf(change) : undefined;
  const purgedParent = parent && tombstones.get(parent.id);
  if (purgedParent && table === 'card') {
    const tombstone = unseenCardTombstone(id, purgedParent);
    tombstones.set(id, tombstone);
    rows.set('tombstone', tombstone);
    toSendBack.add('tombstone' + id);
  }
  if (purgedParent) return 'purged';
  if (parent && !rows.get(parent.table, parent.id)) return 'missing';

  const corrected = correctTime(change);
  if (applyChange(rows, corrected) !== 'merged') return 'missing';
  if (isNew && rulesOf(table).serverOwned) toSendBack.add(table + id);
  return corrected === change ? 'merged' : 'corrected';
}

/** Saving a row again puts it in the pull, which undoes what the device did to its own copy. */
function sendBack({ rows, tombstones, toSendBack }: Batch, change: Change): void {
  const deckId = deckOfCard(rows, change) ?? tombstones.get(change.id)?.fields.deckId;
  const names: RowName[] = deckId ? [change, { table: 'deck', id: deckId }] : [change];
  for (const { table, id } of names) {
    const row = rows.get(table, id);
    if (!row) continue;
    rows.set(table, row);
    toSendBack.add(table + id);
  }
}

function parentOf({ table, fields }: Change): RowName | undefined {
  const parent = PARENTS[table];
  const id = parent && fields[parent.field];
  return parent && typeof id === 'string' ? { table: parent.table, id } : undefined;
}
