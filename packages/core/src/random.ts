import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a whole number from 0 up to, but not including, `bound`. */
export type Random = (bound: number) => number;

/** The same integer seed gives the same numbers on every device. */
export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds would otherwise start with similar numbers.
  generator.jump();
  return (bound) => uniformInt(generator, 0, bound - 1);
}

/** Removes one item at random, in constant time. The order of the rest is not kept. */
export function takeRandom<T>(items: T[], random: Random): T | undefined {
  if (items.length === 0) return undefined;
  const index = random(items.length);
  const item = items[index];
  items[index] = items[items.length - 1] as T;
  items.pop();
  return item;
}

/** Shuffles only as far as the caller reads. */
export function* inRandomOrder<T>(items: readonly T[], random: Random): Generator<T> {
  const left = [...items];
  while (left.length > 0) yield takeRandom(left, random) as T;
}

export function shuffle<T>(items: readonly T[], random: Random): T[] {
  return [...inRandomOrder(items, random)];
}
