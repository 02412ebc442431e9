import { detectLanguage, type Language } from '@flashcard-quiz/core/text/language';
import type { WrittenCard } from './read-reply';
import { shareIn, termsOf, wordCount } from './terms';

export type CardFault =
  'empty' | 'tooLong' | 'yesOrNo' | 'needsContext' | 'givesAnswerAway' | 'wrongLanguage' | 'repeat';

const MOST = { frontWords: 30, frontChars: 240, backWords: 12, backChars: 120 };
const YES_OR_NO_QUESTION =
  /^(is|are|was|were|do|does|did|can|could|has|have|will|would|should|true or false|tama o mali)\b|\bba\b/i;
const YES_OR_NO_ANSWER = /^(yes|no|true|false|oo|opo|hindi|tama|mali)(\W*$|,)/i;
const POINTS_OUTSIDE =
  /\b(this|these|the (slide|passage|text|note|author|following|figure|example)|above|mentioned|ito|nito|iyon|nabanggit)\b/i;

function isRepeat(card: WrittenCard, other: WrittenCard): boolean {
  const alike = (a: string, b: string) =>
    Math.min(shareIn(termsOf(a), termsOf(b)), shareIn(termsOf(b), termsOf(a)));
  const fronts = alike(card.front, other.front);
  return fronts === 1 || (fronts >= 0.5 && alike(card.back, other.back) === 1);
}

/** The checks that need no source. Null: the card is fit to keep. */
export function findCardFault(
  card: WrittenCard,
  deck: WrittenCard[],
  language: Language | null,
): CardFault | null {
  const { front, back } = card;
  if (termsOf(front).length === 0 || termsOf(back).length === 0) return 'empty';
  if (wordCount(front) > MOST.frontWords || front.length > MOST.frontChars) return 'tooLong';
  if (wordCount(back) > MOST.backWords || back.length > MOST.backChars) return 'tooLong';
  if (YES_OR_NO_QUESTION.test(front) || YES_OR_NO_ANSWER.test(back)) return 'yesOrNo';
  if (POINTS_OUTSIDE.test(front)) return 'needsContext';
  if (shareIn(termsOf(back), termsOf(front)) > 0.5) return 'givesAnswerAway';
  if (language && (detectLanguage(front) ?? language) !== language) return 'wrongLanguage';
  return deck.some((other) => isRepeat(card, other)) ? 'repeat' : null;
}
