import { fold } from '@flashcard-quiz/core/text/fold';
import { toStorable } from '@flashcard-quiz/core/text/storable';
import { sql } from 'kysely';
import type { Device } from '../device';
import { liveDecks, readDecks } from './decks';

// SQLite limits how deep an expression goes, and a pasted paragraph is found by its start.
const MOST_WORDS = 20;

export function searchWords(text: string): string[] {
  return fold(toStorable(text)).split(' ').filter(Boolean).slice(0, MOST_WORDS);
}

/** `instr`, unlike LIKE, has no wildcards. */
function hasAll(table: 'deck' | 'card', words: string[]) {
  const tests = words.map((word) => sql`instr(${sql.table(table)}.search, ${word}) > 0`);
  return sql<boolean>`${sql.join(tests, sql` and `)}`;
}

export function createSearch({ store: { db } }: Device) {
  return {
    /** The decks and cards that have every word. Cards come newest first, up to `cardLimit`. */
    async search(text: string, cardLimit: number) {
      const words = searchWords(text);
      if (words.length === 0) return { decks: [], cards: [] };

      const decks = await readDecks(liveDecks(db).where(hasAll('deck', words)));
      const cards = await db
        .selectFrom('card')
        // A cross join keeps SQLite to one pass over the cards, which ends at the limit.
        .crossJoin('deck')
        .select(['card.id', 'deckId', 'front', 'back', 'title as deckTitle'])
        .whereRef('deck.id', '=', 'card.deckId')
        .where(hasAll('card', words))
        .where('card.deletedAt', 'is', null)
        .where('deck.deletedAt', 'is', null)
        .orderBy(sql`card.rowid`, 'desc')
        .limit(cardLimit)
        .execute();
      return { decks, cards };
    },
  };
}
