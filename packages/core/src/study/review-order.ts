import { seededRandom } from '../random';

const RATINGS_IN_ORDER = ['hard', 'none', 'easy'] as const;

export type Rating = (typeof RATINGS_IN_ORDER)[number];

/** Hard cards, then unrated ones, then Easy ones. */
export function ratingsInOrder(hardOnly: boolean): readonly Rating[] {
  return hardOnly ? ['hard'] : RATINGS_IN_ORDER;
}

export const SHUFFLE_MODULUS = 2 ** 31 - 1;
const RANDOM_ID_CHARACTERS = 6;

/**
 * A card's place in a shuffle is the sum of its id's last characters times these weights, modulo
 * `SHUFFLE_MODULUS`. It depends on no other card, so every device agrees on what comes next
 * without the order being stored.
 */
export function shuffleWeights(seed: number): number[] {
  const random = seededRandom(seed);
  return Array.from({ length: RANDOM_ID_CHARACTERS }, () => random(SHUFFLE_MODULUS));
}
