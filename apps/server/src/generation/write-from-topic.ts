import { detectLanguage } from '@flashcard-quiz/core/text/language';
import { findCardFault, isAnswerSpent } from './check-card';
import type { DeckInProgress } from './deck-in-progress';
import { TOPIC_EXAMPLES } from './examples';
import { topicRequest } from './prompts';

/** Few enough for a slow CPU to finish within the deadline of one call. */
const CARDS_PER_CALL = 5;
const MOST_FRUITLESS_CALLS = 3;

export async function writeFromTopic(deck: DeckInProgress, topic: string) {
  const topicLanguage = detectLanguage(topic);
  const example = TOPIC_EXAMPLES[topicLanguage ?? 'en'];
  let fruitlessCalls = 0;

  while (deck.cards.length < deck.count && fruitlessCalls < MOST_FRUITLESS_CALLS) {
    const before = deck.cards.length;
    const count = Math.min(CARDS_PER_CALL, deck.count - before + 1);

    for (const { front, back = '' } of await deck.ask(
      topicRequest(topic, example, deck.cards, count),
    )) {
      // A bare name such as "Noli Me Tangere" has no language, so the first card sets the deck's.
      const language = topicLanguage ?? detectLanguage(deck.cards[0]?.front ?? '');
      const isFaulty =
        isAnswerSpent(back, deck.cards) ||
        findCardFault({ front, back }, [...example.cards, ...deck.cards], language);
      if (!isFaulty && deck.cards.length < deck.count) await deck.add({ front, back });
    }
    if (deck.cards.length === before) fruitlessCalls += 1;
  }
}
