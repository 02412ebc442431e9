import { expect, it } from 'vitest';
import { quizOptions } from './quiz-options';
import { deckOf, deckWithBacks } from './testing/decks';

const on = { available: true };
const off = (reason, needed) => ({ available: false, reason, needed });

it('offers everything from four cards, at a length of four', () => {
  expect(quizOptions(deckWithBacks(['Luzon', 'Panay', 'Samar', 'Leyte']))).toEqual({
    types: { mc: on, tf: on, fill: on },
    minLength: 4,
    maxLength: 4,
  });
});

it('offers 5 to 30 questions from a large deck', () => {
  const cards = deckWithBacks(Array.from({ length: 99 }, (_, n) => `${n}`));
  expect(quizOptions(cards)).toMatchObject({ minLength: 5, maxLength: 30 });
});

it('turns off the types that a small deck cannot have', () => {
  const types = (backs) => quizOptions(deckWithBacks(backs)).types;
  expect(types(['1', '2', '3'])).toEqual({ mc: off('too-few-cards', 4), tf: on, fill: on });
  expect(types(['1'])).toEqual({
    mc: off('too-few-cards', 4),
    tf: off('too-few-cards', 2),
    fill: on,
  });
  expect(types([]).fill).toEqual(off('too-few-cards', 1));
});

it('counts different answers rather than cards', () => {
  const { types } = quizOptions(deckWithBacks(['acid', 'base', 'Acid', 'base.', 'acid', 'a base']));
  expect(types).toEqual({ mc: off('too-few-answers', 4), tf: on, fill: on });
});

it('has no wrong answers to offer when every card has the same front', () => {
  const cards = deckOf(['Luzon', 'Panay', 'Samar', 'Leyte'].map((back) => ['An island', back]));
  expect(quizOptions(cards).types.tf).toEqual(off('too-few-answers', 2));
});
