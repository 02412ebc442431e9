import { toStorable } from '@flashcard-quiz/core/text/storable';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCards } from './read-reply';

const backOf = (written: string) => readCards(`{"front":"Q?","back":"${written}"}`)[0]?.back;

test.each([
  [String.raw`\frac{1}{2}`, String.raw`\frac{1}{2}`],
  [String.raw`\\frac{1}{2}`, String.raw`\frac{1}{2}`],
  [String.raw`2 \times \beta \neq \rho`, String.raw`2 \times \beta \neq \rho`],
  [String.raw`\sqrt{x} \\times`, String.raw`\sqrt{x} \times`],
  [String.raw`one\nnew\tline`, 'one new line'],
  [String.raw`Bi\u00f1an \"B\"\u0000\f`, 'Biñan "B"'],
])('reads %s as %s', (written, back) => {
  expect(backOf(written)).toBe(back);
});

test('finds cards among chatter, in either order of sides', () => {
  const reply = 'Sure!\n```json\n{"cards": [\n { "back": "B}", "front": "F" },\n {"front": "cut';
  expect(readCards(reply)).toEqual([{ front: 'F', back: 'B}' }]);
});

test('no side ever holds a control character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const back = backOf(JSON.stringify(text).slice(1, -1));
      expect(toStorable(back)).toBe(back);
      expect(back).not.toMatch(/[\n\r\t]/);
    }),
  );
});
