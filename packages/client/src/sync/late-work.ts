import type { FieldsOf } from '@flashcard-quiz/core/records/tables';
import { textStamp } from '@flashcard-quiz/core/sync/merge';
import { byId, idsOf, type Row } from '@flashcard-quiz/core/sync/row';
import {
  outlives,
  PURGED_KINDS,
  unseenCardTombstone,
  type Tombstone,
} from '@flashcard-quiz/core/sync/tombstone';
import { readRows } from '../store/rows';
import type { Writer } from '../store/writer';
import { cardsOfDecks, erase } from './erase';
import { listRefusal } from './refusals';

const RECOVERED_TITLE = 'Recovered';

/**
 * Erases what the server purged. Cards that were worked on since move to a "Recovered" deck; this
 * falls to the device, because only it still has both sides of the card.
 */
export async function obeyTombstones(writer: Writer, tombstones: Tombstone[], newId: () => string) {
  const late: Row[] = [];
  for (const kind of PURGED_KINDS) {
    const ofKind = tombstones.filter(({ fields }) => fields.kind === kind);
    if (ofKind.length === 0) continue;
    if (kind === 'card') late.push(...(await lateCards(writer, ofKind)));
    else await listLateNames(writer, kind, ofKind);

    for (const deck of kind === 'deck' ? ofKind : []) {
      const cardIds = await cardsOfDecks(writer, [deck.id]);
      const unseen = cardIds.map((id) => unseenCardTombstone(id, deck));
      for (const card of await lateCards(writer, unseen)) late.push(card);
    }
    await erase(writer, kind, idsOf(ofKind));
  }
  if (late.length > 0) await recover(writer, late, newId);
}

async function lateCards({ db }: Writer, tombstones: Tombstone[]): Promise<Row[]> {
  const cards = byId(await readRows(db, 'card', idsOf(tombstones)));
  const deckIds = [...cards.values()].map(({ fields }) => String(fields.deckId));
  const decks = byId(await readRows(db, 'deck', deckIds));
  return tombstones.flatMap((tombstone) => {
    const card = cards.get(tombstone.id);
    return card && outlives(card, tombstone, decks.get(String(card.fields.deckId))) ? [card] : [];
  });
}

/** A new name has nothing left to name, so it is shown with the changes that were not saved. */
async function listLateNames(writer: Writer, table: 'deck' | 'folder', tombstones: Tombstone[]) {
  const rows = byId(await readRows(writer.db, table, idsOf(tombstones)));
  for (const { id, fields: purge } of tombstones) {
    const row = rows.get(id);
    if (row?.fields.deletedAt === null && (textStamp(table, row) ?? 0) > purge.editedAt) {
      await listRefusal(writer, 'missing', { ...row, table, op: 'update' });
    }
  }
}

async function recover(writer: Writer, rows: Row[], newId: () => string): Promise<void> {
  const deckId = await recoveredDeck(writer, newId);
  const end = await writer.db
    .selectFrom('card')
    .select(({ fn }) => fn.max<number | null>('position').as('position'))
    .where('deckId', '=', deckId)
    .executeTakeFirst();
  const start = (end?.position ?? -1) + 1;
  const cards = rows
    .map(({ fields }) => fields as FieldsOf<'card'>)
    .sort((a, b) => a.deckId.localeCompare(b.deckId) || a.position - b.position)
    .map((card, index) => ({ ...card, id: newId(), deckId, position: start + index }));
  await writer.create('card', cards);
}

async function recoveredDeck(writer: Writer, newId: () => string): Promise<string> {
  const existing = await writer.db
    .selectFrom('deck')
    .select('id')
    .where('title', '=', RECOVERED_TITLE)
    .where('visibility', '=', 'private')
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (existing) return existing.id;

  const id = newId();
  await writer.create('deck', [
    {
      id,
      title: RECOVERED_TITLE,
      topic: '',
      folderId: null,
      starred: false,
      visibility: 'private',
      strictSpelling: false,
      sourceType: 'manual',
      createdAt: writer.now,
      deletedAt: null,
    },
  ]);
  return id;
}
