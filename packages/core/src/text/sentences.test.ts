import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitSentences } from './sentences';

test.each([
  [['Water boils at 100 °C.', 'Does ice float?', 'Yes!']],
  [['Dr. Jose P. Rizal died in 1896.', 'He was 35.']],
  [['Si Gng. Reyes ay guro sa Brgy. Sta. Ana.', 'Mabait siya.']],
  [['R.A. No. 10173 protects data.', 'The answer is no.', 'Blood has a pH of 7.4.']],
  [['1. Citrus has vitamin C.', 'E. coli is a bacterium.']],
  [['He said "Stop."', '"Why?" she asked.']],
])('splits %j', (sentences) => {
  expect(splitSentences(sentences.join(' '))).toEqual(sentences);
});

test('a line break ends a sentence', () => {
  expect(splitSentences('Heading\r\n\n• a point')).toEqual(['Heading', '• a point']);
});

test('loses nothing but white space', () => {
  const text = fc.string({ unit: fc.constantFrom('A', 'b', '. ', '? ', '\n', '"', '1', 'Dr') });
  const squeeze = (value: string) => value.replace(/\s/g, '');
  fc.assert(fc.property(text, (t) => squeeze(splitSentences(t).join('')) === squeeze(t)));
});
