import fc from 'fast-check';
import { expect, it } from 'vitest';
import { answerKey } from './answer-key';
import { findLookAlikes } from './look-alikes';
import { deckWithBacks } from './testing/decks';

it('finds just what comparing every key would find', () => {
  const pieces = [
    'the ',
    'ang mga ',
    'A ',
    ...'ñnÑsS×xº°²2₂½0.,-’ ΣσςЖжがかﬁİi\u0303\u200b',
    '^2',
    'fi',
  ];
  const text = fc.array(fc.constantFrom(...pieces), { maxLength: 3 }).map((all) => all.join(''));
  fc.assert(
    fc.property(fc.array(text, { minLength: 200, maxLength: 200 }), (backs) => {
      const cards = deckWithBacks(backs);
      const keys = backs.map((back) => answerKey(back));
      const [found] = findLookAlikes(cards, 'back', [backs[0]]);
      expect(found).toEqual(cards.filter((_, index) => keys[index] === keys[0]));
    }),
    { numRuns: 300 },
  );
});
