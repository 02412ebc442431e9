import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { CardRequest } from './prompts';
import type { WrittenSides } from './read-reply';

export interface DeckInProgress {
  cards: readonly DraftCard[];
  count: number;
  ask(request: CardRequest): Promise<WrittenSides[]>;
  add(card: DraftCard): Promise<void>;
}
