import { LIMITS } from '@flashcard-quiz/core/limits';
import { DAY } from '@flashcard-quiz/core/time';
import { sql } from 'kysely';
import type { Device } from '../device';
import { jsonList } from '../store/json-list';

export type Deletable = 'folder' | 'deck' | 'card';

export function createTrash({ store }: Device) {
  const { db } = store;
  const keptSince = () => store.now() - LIMITS.trashDays * DAY;

  function withDaysLeft<Item extends { deletedAt: number | null }>(items: Item[]) {
    const since = keptSince();
    return items.map((item) => ({
      ...item,
      daysLeft: Math.min(LIMITS.trashDays, Math.ceil((Number(item.deletedAt) - since) / DAY)),
    }));
  }

  return {
    /** Gives the function that undoes it. A folder's decks are not touched: they show as unfiled. */
    remove: (table: Deletable, ids: string[]) =>
      store.write(async (writer) => {
        const shared = await writer.db
          .selectFrom('deck')
          .select(['id', 'visibility'])
          .where('id', 'in', jsonList(table === 'deck' ? ids : []))
          .where('visibility', '=', 'shared')
          .execute();
        await writer.update(table, deletedAt(ids, writer.now));

        return () =>
          store.write(async (undoing) => {
            await undoing.update(table, deletedAt(ids, null));
            await undoing.update('deck', shared);
          });
      }),

    /** Unlike Undo, this leaves a deck that was shared private. */
    restore: (table: Deletable, ids: string[]) =>
      store.write((writer) => writer.update(table, deletedAt(ids, null))),

    /** Latest first. The cards of a deleted deck come back with it, so they are not listed. */
    async trash(cardLimit: number) {
      const decks = await db
        .selectFrom('deck')
        .leftJoin('deckCount', 'deckCount.deckId', 'deck.id')
        .select(['id', 'title', 'deletedAt', sql<number>`coalesce(cards, 0)`.as('cards')])
        .where('deletedAt', '>', keptSince())
        .orderBy('deletedAt', 'desc')
        .execute();
      const cards = await db
        .selectFrom('card')
        .innerJoin('deck', 'deck.id', 'card.deckId')
        .select(['card.id', 'front', 'back', 'card.deletedAt', 'title as deckTitle'])
        .where('card.deletedAt', '>', keptSince())
        .where('deck.deletedAt', 'is', null)
        .orderBy('card.deletedAt', 'desc')
        .limit(cardLimit)
        .execute();
      return { decks: withDaysLeft(decks), cards: withDaysLeft(cards) };
    },
  };
}

const deletedAt = (ids: string[], time: number | null) =>
  ids.map((id) => ({ id, deletedAt: time }));
