import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import { fold } from '@flashcard-quiz/core/text/fold';

export interface DeckFilter {
  /** Null is Unfiled, and none is every folder. */
  folderId?: string | null;
  starred?: boolean;
  topic?: string;
}

export function filterDecks(decks: DeckSummary[], { folderId, starred, topic }: DeckFilter) {
  return decks.filter(
    (deck) =>
      (folderId === undefined || deck.folderId === folderId) &&
      (!starred || deck.starred) &&
      (topic === undefined || fold(deck.topic) === fold(topic)),
  );
}
