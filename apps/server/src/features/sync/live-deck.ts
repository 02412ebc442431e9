import type { Card, Deck } from '@flashcard-quiz/core/records/records';
import type { Db } from '../../db/schema';
import { readRows } from './rows';

/** A user's deck with its cards in order, leaving out whatever is in the Trash. */
export async function readLiveDeck(db: Db, userId: string, deckId: string) {
  const [row] = await readRows(db, userId, 'deck', [deckId]);
  if (row?.fields.deletedAt !== null) return undefined;

  const cards = (await readRows(db, userId, 'card', [deckId], 'deckId'))
    .map(({ id, fields }) => ({ id, ...fields }) as Card)
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
  return { deck: { id: row.id, ...row.fields } as Deck, cards };
}
