import { seededRandom, shuffle } from '../random';

const RATINGS_IN_ORDER = ['hard', 'none', 'easy'] as const;

export interface RatedCard {
  rating: (typeof RATINGS_IN_ORDER)[number];
  position: number;
}

interface ReviewOrderOptions {
  hardOnly?: boolean;
  /** Shuffles within each group. Without it, cards keep the deck's order. */
  shuffleSeed?: number;
}

/** Hard cards, then unrated ones, then Easy ones. */
export function reviewOrder<Card extends RatedCard>(
  cards: readonly Card[],
  { hardOnly = false, shuffleSeed }: ReviewOrderOptions = {},
): Card[] {
  const random = shuffleSeed === undefined ? undefined : seededRandom(shuffleSeed);
  const ratings = hardOnly ? ['hard'] : RATINGS_IN_ORDER;

  return ratings.flatMap((rating) => {
    const group = cards.filter((card) => card.rating === rating);
    group.sort((a, b) => a.position - b.position);
    return random ? shuffle(group, random) : group;
  });
}
