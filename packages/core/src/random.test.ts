import fc from 'fast-check';
import { expect, it } from 'vitest';
import { seededRandom, shuffle } from './random';

it('shuffles the same way for the same seed, and loses nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), fc.integer(), (items, seed) => {
      const shuffled = shuffle(Object.freeze(items), seededRandom(seed));
      expect(shuffle(items, seededRandom(seed))).toEqual(shuffled);
      expect([...shuffled].sort()).toEqual([...items].sort());
    }),
  );
});

it('gives every order about as often over consecutive seeds', () => {
  const counts = {};
  for (let seed = 0; seed < 3000; seed++) {
    const order = shuffle(['a', 'b', 'c'], seededRandom(seed)).join('');
    counts[order] = (counts[order] ?? 0) + 1;
  }
  expect(Object.keys(counts)).toHaveLength(6);
  for (const count of Object.values<number>(counts)) expect(Math.abs(count - 500)).toBeLessThan(80);
});
