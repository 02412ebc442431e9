import { detectLanguage, type Language } from '@flashcard-quiz/core/text/language';
import type { WrittenCard } from './read-reply';
import { answerTermsOf, shareIn, termsOf, wordCount } from './terms';

export type CardFault =
  | 'empty'
  | 'tooLong'
  | 'noQuestion'
  | 'yesOrNo'
  | 'needsContext'
  | 'givesAnswerAway'
  | 'wrongLanguage'
  | 'repeat';

const MOST = { frontWords: 30, frontChars: 240, backWords: 12, backChars: 120, sameAnswer: 2 };

const YES_OR_NO_QUESTION =
  /^(is|are|was|were|do|does|did|can|could|has|have|will|would|should|true or false|tama o mali|totoo ba)\b/i;
const YES_OR_NO_ANSWER = /^(yes|no|true|false|oo|opo|hindi|tama|mali)(\W*$|,)/i;
const POINTS_OUTSIDE =
  /\b(this|these|the (slide|passage|text|note|author|following|figure|example|above)|mentioned|ito|nito|iyon|nabanggit)\b/i;
const PRONOUN = /\b([Ii]ts?|[Tt]hey|them|their|[Hh]e|[Ss]he|his|her|siya|sila|niya|nila)\b/;
const STUTTER = /\b(\S+(?: \S+){0,3}) \1\b/i;
const LEFTOVER = /\[(what|who|when|how|why|which|ano|sino|kailan)[^\]]*\]|\?.*\?|\ufffd/i;

export function givesAnswerAway({ front, back }: WrittenCard): boolean {
  return shareIn(answerTermsOf(back), termsOf(front)) > 0.5;
}

/** A pronoun is fine once the question has named something that it can stand for. */
function needsContext({ front, back }: WrittenCard): boolean {
  const pronounAt = front.search(PRONOUN);
  const dangles = pronounAt >= 0 && termsOf(front.slice(0, pronounAt)).length === 0;
  return dangles || POINTS_OUTSIDE.test(front) || /^(this|these|those) |^(it|they)$/i.test(back);
}

function likeness(a: string[], b: string[]): number {
  return Math.min(shareIn(a, b), shareIn(b, a));
}

/** Whether the deck has no room for another card with this answer. */
export function isAnswerSpent(answer: string, deck: readonly WrittenCard[]): boolean {
  const isSame = ({ back }: WrittenCard) =>
    likeness(answerTermsOf(back), answerTermsOf(answer)) === 1;
  return deck.filter(isSame).length >= MOST.sameAnswer;
}

function isRepeat(card: WrittenCard, other: WrittenCard): boolean {
  const [front, back] = [termsOf(card.front), answerTermsOf(card.back)];
  const [otherFront, otherBack] = [termsOf(other.front), answerTermsOf(other.back)];
  const fronts = likeness(front, otherFront);
  const isReworded = fronts >= 0.5 && likeness(back, otherBack) === 1;
  const isTurnedAround = likeness([...front, ...back], [...otherFront, ...otherBack]) === 1;
  return fronts === 1 || isReworded || isTurnedAround;
}

function switchesLanguage({ front, back }: WrittenCard, language: Language): boolean {
  const sides = wordCount(back) > 5 ? [front, back] : [front];
  return sides.some((side) => (detectLanguage(side) ?? language) !== language);
}

/** The checks that need no source. Null: the card is fit to keep. */
export function findCardFault(
  card: WrittenCard,
  deck: readonly WrittenCard[],
  language: Language | null,
): CardFault | null {
  const { front, back } = card;
  if (termsOf(front).length === 0 || answerTermsOf(back).length === 0) return 'empty';
  if (wordCount(front) > MOST.frontWords || front.length > MOST.frontChars) return 'tooLong';
  if (wordCount(back) > MOST.backWords || back.length > MOST.backChars) return 'tooLong';
  if (LEFTOVER.test(front) || STUTTER.test(front) || back.endsWith('?')) return 'noQuestion';
  if (YES_OR_NO_QUESTION.test(front) || YES_OR_NO_ANSWER.test(back)) return 'yesOrNo';
  if (needsContext(card)) return 'needsContext';
  if (givesAnswerAway(card)) return 'givesAnswerAway';
  if (language && switchesLanguage(card, language)) return 'wrongLanguage';
  return deck.some((other) => isRepeat(card, other)) ? 'repeat' : null;
}
