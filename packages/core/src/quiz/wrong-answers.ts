import { answerKey, listItemKeys } from './answer-key';
import type { QuizCard } from './question';

/** A card's back, with what is needed to tell whether it is the same answer as another. */
export interface Back {
  card: QuizCard;
  key: string;
  items: string[];
}

/** How many backs are weighed for a question, so that a larger deck takes no longer. */
const POOL_SIZE = 300;

export function backOf(card: QuizCard): Back {
  return { card, key: answerKey(card.back), items: listItemKeys(card.back) };
}

/** The first backs that differ from one another. */
export function distinctBacks(cards: Iterable<QuizCard>, limit = POOL_SIZE): Back[] {
  const texts = new Set<string>();
  const backs = new Map<string, Back>();
  for (const card of cards) {
    if (texts.has(card.back)) continue;
    texts.add(card.back);
    const back = backOf(card);
    if (!backs.has(back.key)) backs.set(back.key, back);
    if (backs.size >= limit) break;
  }
  return [...backs.values()];
}

/** "To see" is also right for "to meet, to see". A list of numbers is right only as a whole. */
function isWithin(part: Back, whole: Back): boolean {
  return (
    part.items.length > 0 &&
    part.items.every((item) => whole.items.includes(item)) &&
    !/\d/.test(whole.key)
  );
}

/** Tells whether a back is right for none of the given cards, which all have the same front. */
export function wrongAnswerTest(sameFront: readonly QuizCard[]): (candidate: Back) => boolean {
  const right = distinctBacks(sameFront, Infinity);
  const rightKeys = new Set(right.map((back) => back.key));
  return (candidate) =>
    !rightKeys.has(candidate.key) &&
    !right.some((back) => isWithin(candidate, back) || isWithin(back, candidate));
}
