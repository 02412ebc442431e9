import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fillInQuestion } from './fill-in';

const ask = (front, back) => fillInQuestion({ id: '1', front, back }, false);

it('asks for a short back whole', () => {
  expect(ask('Capital of Ilocos Norte?', 'Laoag')).toMatchObject({ ask: 'back', answer: 'Laoag' });
});

it('asks for the term when the back is its definition', () => {
  const back = 'the movement of water across a semipermeable membrane';
  expect(ask('Osmosis', back)).toMatchObject({ ask: 'front', prompt: back, answer: 'Osmosis' });
});

it.each([
  ['What is osmosis?', 'The movement of water across a semipermeable membrane.', 'semipermeable'],
  ['Osmosis', 'Osmosis moves water across a thin membrane.', 'membrane'],
  ['Function of the liver', 'It makes bile and stores glycogen for later', 'glycogen'],
  ['困る', 'to be bothered, to have difficulty', 'difficulty'],
  ['Usual adult dose?', 'give 2.5 mg by mouth every morning', '2.5'],
  ['Where was Rizal exiled?', 'He was transported to Dapitan by ship', 'Dapitan'],
  ['Ano ang pang-uri?', 'Ito ay salita para sa mga katangian ng tao', 'katangian'],
  [
    'First steps?',
    '1. Look for danger 2. Call for help 3. Check the airway 4. Compress',
    'Compress',
  ],
])('blanks the key term for %s', (front, back, answer) => {
  expect(ask(front, back)).toMatchObject({ ask: 'blank', prompt: front, answer });
});

it('never asks for much typing, and a blank fits back into its sentence', () => {
  const long = fc.string({
    unit: fc.constantFrom(...'ab ,.1-ñ会。😀\n'),
    minLength: 300,
    maxLength: 400,
  });
  const unbroken = fc.constantFrom('a', '9', '会', '😀', '1.').map((unit) => unit.repeat(300));
  fc.assert(
    fc.property(fc.oneof(long, unbroken), (back) => {
      const { answer, around } = ask('Why?', back);
      expect(answer.length).toBeLessThanOrEqual(40);
      expect(around!.before + answer + around!.after).toBe(back);
    }),
  );
});
