import { expect, it } from 'vitest';
import { reviewOrder } from './review-order';

const ratings = ['easy', 'hard', 'none', 'easy', 'none', 'hard'] as const;
const cards = ratings.map((rating, position) => ({ rating, position })).reverse();
const positions = (ordered) => ordered.map((card) => card.position);

it('puts Hard before unrated before Easy, each in deck order', () => {
  expect(positions(reviewOrder(cards))).toEqual([1, 5, 2, 4, 0, 3]);
});

it('keeps only Hard cards on request', () => {
  expect(positions(reviewOrder(cards, { hardOnly: true }))).toEqual([1, 5]);
});

it('shuffles only within groups, whatever order the cards arrive in', () => {
  const orders = new Set();
  for (let shuffleSeed = 0; shuffleSeed < 60; shuffleSeed++) {
    const ordered = reviewOrder(cards, { shuffleSeed });
    expect(ordered.map((card) => card.rating).join()).toBe('hard,hard,none,none,easy,easy');
    expect(reviewOrder([...cards].reverse(), { shuffleSeed })).toEqual(ordered);
    orders.add(positions(ordered).join());
  }
  expect(orders.size).toBe(8);
});
