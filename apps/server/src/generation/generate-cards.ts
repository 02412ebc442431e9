import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { detectLanguage } from '@flashcard-quiz/core/text/language';
import { toStorable } from '@flashcard-quiz/core/text/storable';
import { ModelError, type TextModel } from '../text-model/text-model';
import { askModel, type CardRequest } from './ask-model';
import { findCardFault } from './check-card';
import { findSourceFault } from './check-source';
import { FactQueue } from './fact-queue';
import { type Fact, findFacts } from './facts';
import { factPrompt, topicPrompt } from './prompts';
import type { WrittenCard } from './read-reply';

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

interface Deck {
  cards: DraftCard[];
  count: number;
  ask(request: CardRequest): Promise<WrittenCard[]>;
  add(card: DraftCard): Promise<void>;
}

const CALLS_PER_CARD = 4;
const TOPIC = { cardsPerCall: 5, fruitlessCalls: 3 };

async function writeFromPages(deck: Deck, pages: SourcePage[]) {
  const facts = findFacts(pages.map((page) => ({ ...page, text: toStorable(page.text) })));
  const quoted = new Set(deck.cards.map((card) => card.source?.quote));
  const queue = new FactQueue(facts, deck.count, (fact) => quoted.has(fact.quote));

  const tryFact = async (fact: Fact) => {
    const written = await deck.ask({ messages: factPrompt(fact), count: 1, temperature: 0 });
    const card = written.find(
      (card) => !findCardFault(card, deck.cards, fact.language) && !findSourceFault(card, fact),
    );
    if (card) await deck.add({ ...card, source: { page: fact.page, quote: fact.quote } });
    return card !== undefined;
  };

  let callsLeft = (deck.count - deck.cards.length) * CALLS_PER_CARD;
  while (deck.cards.length < deck.count && callsLeft > 0 && (await queue.offerNext(tryFact))) {
    callsLeft -= 1;
  }
}

async function writeFromTopic(deck: Deck, topic: string) {
  let fruitlessCalls = 0;
  while (deck.cards.length < deck.count && fruitlessCalls < TOPIC.fruitlessCalls) {
    const before = deck.cards.length;
    const count = TOPIC.cardsPerCall;
    const messages = topicPrompt(topic, deck.cards, count);
    for (const card of await deck.ask({ messages, count, temperature: 0.5 })) {
      const language = detectLanguage(topic) ?? detectLanguage(deck.cards[0]?.front ?? '');
      const hasRoom = deck.cards.length < deck.count;
      if (hasRoom && !findCardFault(card, deck.cards, language)) await deck.add(card);
    }
    if (deck.cards.length === before) fruitlessCalls += 1;
  }
}

/**
 * Up to `count` checked cards; fewer when the source or the model gives no more.
 * Rejects with the `ModelError` only when the model fails before the deck is of any use.
 */
export async function generateCards(options: GenerateOptions): Promise<DraftCard[]> {
  const { model, source, count, signal, onCard, alreadyMade = [] } = options;
  const cards = [...alreadyMade];
  const deck: Deck = {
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
