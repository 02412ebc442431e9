import { expect, it } from 'vitest';
import { fillInQuestion } from './fill-in';
import { markAnswer } from './mark-answer';
import { deckOf } from './testing/decks';

const definition = 'the organelle that makes most of the energy of a cell';
const cards = deckOf([
  ['Carbon monoxide', 'CO'],
  ['Cobalt', 'Co'],
  ['A noble gas', 'neon'],
  ['a noble gas?', 'argon'],
  ['Mitochondrion', definition],
  ['Powerhouse', definition],
  ['Mg', 'magnesium'],
  ['mg', 'milligram'],
]);
const typed = (index, text, strict = false) =>
  markAnswer(fillInQuestion(cards[index], strict), text, cards).verdict;

it('marks a choice and names the right answer', () => {
  const options = ['neon', 'CO', 'argon', 'Co'];
  const question = { type: 'mc', cardId: '0', prompt: '', options, answerIndex: 1 } as const;
  expect(markAnswer(question, 1, cards).verdict).toBe('correct');
  expect(markAnswer(question, 0, cards)).toMatchObject({ verdict: 'wrong', expected: 'CO' });
});

it('marks true and false statements', () => {
  const truth = { type: 'tf', cardId: '0', prompt: '', statement: 'CO' } as const;
  const lie = { ...truth, statement: 'neon', correction: 'CO' };
  expect(markAnswer(truth, true, cards).verdict).toBe('correct');
  expect(markAnswer(truth, false, cards).verdict).toBe('wrong');
  expect(markAnswer(lie, false, cards).verdict).toBe('correct');
  expect(markAnswer(lie, true, cards)).toMatchObject({ verdict: 'wrong', expected: 'CO' });
});

it("refuses another card's exact answer", () => {
  expect(typed(0, 'Co')).toBe('wrong');
  expect(typed(0, 'CO')).toBe('correct');
});

it('takes the answer of any card with the same prompt', () => {
  expect(typed(2, 'argon')).toBe('correct');
  expect(typed(4, 'powerhouse')).toBe('correct');
  expect(typed(6, 'milligram')).toBe('wrong');
});

it("follows the question's strict spelling", () => {
  expect(typed(6, 'magnesuim')).toBe('almost');
  expect(typed(6, 'magnesuim', true)).toBe('wrong');
});

it('still marks a question whose card has been deleted', () => {
  expect(markAnswer(fillInQuestion(cards[0], false), 'co', []).verdict).toBe('correct');
});
