import { expect, test } from 'vitest';
import { findCardFault } from './check-card';

const deck = [{ front: 'Which organ produces insulin?', back: 'The pancreas' }];

test.each([
  ['Which organ produces bile?', 'The liver', null],
  ['What does magma form when it cools?', 'Granite', null],
  ['Which vitamin prevents night blindness?', 'Vitamin A', null],
  ['What is the symbol of sodium?', 'Na', null],
  ['What is "cat" in Japanese?', 'ねこ', null],
  ['What is a heart rate above 100 called?', 'Tachycardia', null],
  ['What is bile?', '…', 'empty'],
  ['What is bile?', 'word '.repeat(13), 'tooLong'],
  ['What is the term for the term for bile?', 'Gall', 'noQuestion'],
  ['Banks create [what]?', 'Money', 'noQuestion'],
  ['Is the liver an organ?', 'It is one', 'yesOrNo'],
  ['The liver makes bile?', 'Yes, always', 'yesOrNo'],
  ['What does it produce?', 'Bile', 'needsContext'],
  ['What is shown on this slide?', 'The liver', 'needsContext'],
  ['What is the normal range of a set point?', 'Set points', 'givesAnswerAway'],
  ['Ano ang gumagawa ng apdo?', 'Atay', 'wrongLanguage'],
  ['What organ produces insulin?', 'Islets', 'repeat'],
  ['Which gland produces insulin?', 'Pancreas', 'repeat'],
  ['What does the organ pancreas produce?', 'Insulin', 'repeat'],
])('%s / %s: %s', (front, back, fault) => {
  expect(findCardFault({ front, back }, deck, 'en')).toBe(fault);
});
