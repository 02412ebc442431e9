import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { CardSides } from '@flashcard-quiz/core/library/forms';
import { positionsBetween } from '@flashcard-quiz/core/library/positions';
import type { Card } from '@flashcard-quiz/core/records/records';
import { fold } from '@flashcard-quiz/core/text/fold';
import { sql } from 'kysely';
import type { Device } from '../device';
import { jsonList } from '../store/json-list';
import type { DeviceDatabase } from '../store/schema';
import { MissingRowError, type Writer } from '../store/writer';

export interface RatedCard extends Card {
  rating: 'none' | 'easy' | 'hard';
  ratedAt: number | null;
}

export interface Page {
  offset: number;
  limit: number;
}

const CARD_COLUMNS = [
  'id',
  'deckId',
  'front',
  'back',
  'position',
  'sourcePage',
  'sourceQuote',
  'createdAt',
  'deletedAt',
  'rating',
  'ratedAt',
] as const;

/** The search column is the folded front, a line break and the folded back. */
const foldedFront = sql<string>`substr(search, 1, instr(search, char(10)) - 1)`;

const liveCards = (db: DeviceDatabase, deckId: string) =>
  db.selectFrom('card').where('deckId', '=', deckId).where('deletedAt', 'is', null);

const inOrder = (db: DeviceDatabase, deckId: string) =>
  liveCards(db, deckId).orderBy('position').orderBy('id');

export async function appendCards(
  writer: Writer,
  deckId: string,
  cards: DraftCard[],
  newId: () => string,
): Promise<string[]> {
  const last = await liveCards(writer.db, deckId)
    .select('position')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const first = last ? Math.floor(last.position) + 1 : 0;
  const records = cards.map(({ front, back, source }, index) => ({
    id: newId(),
    deckId,
    front: front.trim(),
    back: back.trim(),
    position: first + index,
    sourcePage: source?.page ?? null,
    sourceQuote: source?.quote ?? null,
    createdAt: writer.now,
    deletedAt: null,
  }));
  await writer.create('card', records);
  return records.map(({ id }) => id);
}

/** Changes one row, unless there is no room: then as few following cards as it takes move too. */
async function moveCard(writer: Writer, id: string, toIndex: number): Promise<void> {
  const card = await writer.db
    .selectFrom('card')
    .select('deckId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!card) throw new MissingRowError(`card ${id}`);

  const others = liveCards(writer.db, card.deckId).where('id', '<>', id);
  const { count } = await others
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  const index = Math.min(Math.max(toIndex, 0), count);
  const ordered = others.select(['id', 'position']).orderBy('position').orderBy('id');
  const [before] =
    index > 0
      ? await ordered
          .offset(index - 1)
          .limit(1)
          .execute()
      : [];

  for (let shifted = 0; ; shifted = shifted * 2 + 1) {
    const following = await ordered
      .offset(index)
      .limit(shifted + 1)
      .execute();
    const after = following[shifted];
    const ids = [id, ...following.slice(0, shifted).map((next) => next.id)];
    const positions = positionsBetween(before?.position, after?.position, ids.length);
    if (positions) {
      const edits = ids.map((moved, at) => ({ id: moved, position: positions[at] }));
      return writer.update('card', edits);
    }
    if (!after) throw new RangeError('No position is left after this card');
  }
}

export function createCards({ store, newId }: Device) {
  const { db } = store;
  return {
    /** A deck's live cards, in order: all of them, or one page. */
    cards(deckId: string, page?: Page): Promise<RatedCard[]> {
      const all = inOrder(db, deckId).select(CARD_COLUMNS);
      return (page ? all.offset(page.offset).limit(page.limit) : all).execute();
    },

    async cardIds(deckId: string): Promise<string[]> {
      const cards = await inOrder(db, deckId).select('id').execute();
      return cards.map(({ id }) => id);
    },

    /** The first card of the deck with this front, whatever its case, accents and spacing. */
    async cardWithFront(deckId: string, front: string): Promise<RatedCard | null> {
      const card = await inOrder(db, deckId)
        .select(CARD_COLUMNS)
        .where(foldedFront, '=', fold(front))
        .limit(1)
        .executeTakeFirst();
      return card ?? null;
    },

    /** Those of `fronts` that more than one card of the deck has. */
    async repeatedFronts(deckId: string, fronts: string[]): Promise<string[]> {
      const rows = await liveCards(db, deckId)
        .select(foldedFront.as('folded'))
        .where(foldedFront, 'in', jsonList(fronts.map(fold)))
        .groupBy('folded')
        .having(sql`count(*)`, '>', 1)
        .execute();
      const repeated = new Set(rows.map(({ folded }) => folded));
      return fronts.filter((front) => repeated.has(fold(front)));
    },

    addCards: (deckId: string, cards: DraftCard[]) =>
      store.write((writer) => appendCards(writer, deckId, cards, newId)),

    editCard: (id: string, { front, back }: Partial<CardSides>) =>
      store.write((writer) =>
        writer.update('card', [{ id, front: front?.trim(), back: back?.trim() }]),
      ),

    /** `toIndex` is the place that the card ends up in, from 0. */
    moveCard: (id: string, toIndex: number) =>
      store.write((writer) => moveCard(writer, id, toIndex)),
  };
}
