import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { ModelError, type TextModel } from '../text-model/text-model';
import { askModel } from './ask-model';
import type { DeckInProgress } from './deck-in-progress';
import { writeFromPages } from './write-from-pages';
import { writeFromTopic } from './write-from-topic';

export interface GenerateOptions {
  model: TextModel;
  source: { kind: 'topic'; topic: string } | { kind: 'pages'; pages: SourcePage[] };
  count: number;
  signal?: AbortSignal;
  /** Awaited for each new card, so that a job can save it before the next is written. */
  onCard?: (card: DraftCard) => void | Promise<void>;
  /** The cards of an interrupted run. They count towards `count` and open the result. */
  alreadyMade?: DraftCard[];
}

/**
 * Up to `count` checked cards; fewer when the source or the model gives no more.
 * Rejects with the `ModelError` only when the model fails before the deck is of any use.
 */
export async function generateCards(options: GenerateOptions): Promise<DraftCard[]> {
  const { model, source, count, signal, onCard, alreadyMade = [] } = options;
  const cards = [...alreadyMade];
  const deck: DeckInProgress = {
    cards,
    count,
    ask: (request) => askModel(model, request, signal),
    async add(card) {
      signal?.throwIfAborted();
      cards.push(card);
      await onCard?.(card);
    },
  };

  try {
    if (source.kind === 'topic') await writeFromTopic(deck, source.topic);
    else await writeFromPages(deck, source.pages);
  } catch (error) {
    const isUsable = cards.length >= LIMITS.aiCards.fewestUseful;
    if (!(error instanceof ModelError && isUsable)) throw error;
  }
  return cards;
}
