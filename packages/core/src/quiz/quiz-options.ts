import { LIMITS } from '../limits';
import { findLookAlikes } from './look-alikes';
import { WRONG_OPTIONS, type QuestionType, type QuizCard } from './question';
import { distinctBacks, wrongAnswerTest } from './wrong-answers';

/** `needed` counts cards or different answers, as the reason says. */
export type Availability =
  | { available: true }
  | { available: false; reason: 'too-few-cards' | 'too-few-answers'; needed: number };

export interface QuizOptions {
  types: Record<QuestionType, Availability>;
  minLength: number;
  maxLength: number;
}

const CARDS_TRIED = 50;

/** The largest number of wrong options that a card can get, counted no further than is needed. */
function mostWrongOptions(cards: readonly QuizCard[]): number {
  const backs = distinctBacks(cards, CARDS_TRIED);
  const fronts = [...cards.slice(0, CARDS_TRIED), ...backs.map(({ card }) => card)].map(
    (card) => card.front,
  );
  let most = 0;
  for (const sameFront of new Set(findLookAlikes(cards, 'front', fronts))) {
    most = Math.max(most, backs.filter(wrongAnswerTest(sameFront)).length);
    if (most >= WRONG_OPTIONS) break;
  }
  return most;
}

export function quizOptions(cards: readonly QuizCard[]): QuizOptions {
  const wrongOptions = mostWrongOptions(cards);
  const needing = (needed: number): Availability => {
    if (cards.length < needed) return { available: false, reason: 'too-few-cards', needed };
    if (wrongOptions + 1 < needed) return { available: false, reason: 'too-few-answers', needed };
    return { available: true };
  };

  return {
    types: { mc: needing(WRONG_OPTIONS + 1), tf: needing(2), fill: needing(1) },
    minLength: Math.min(LIMITS.quizLength.min, cards.length),
    maxLength: Math.min(LIMITS.quizLength.max, cards.length),
  };
}
