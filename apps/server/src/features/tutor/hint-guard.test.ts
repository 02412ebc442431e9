import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createHintGuard } from './hint-guard';

function screen(front: string, back: string, pieces: string[]) {
  const guard = createHintGuard([{ front, back }]);
  return pieces.map((piece) => guard.push(piece)).join('') + guard.end();
}

test.each([
  ['Capital of Ilocos Norte?', 'Laoag', 'It is **LAOAG**, up north.', 'It is ____ up north.'],
  ['Capital?', 'Manila', 'Spell M-A-N-I-L-A.', 'Spell ____.'],
  ['City?', 'Parañaque', 'Try Paranaque', 'Try ____'],
  ['Powerhouse?', 'The mitochondria', 'The mitochondrion makes ATP', 'The ____ makes ATP'],
  ['Chambers of the heart?', '4', 'It has four, not 40', 'It has ____, not 40'],
  ['Metres in a km?', '1,000', 'About 1000m', 'About ____'],
  ['Which acid is in DNA?', 'Nucleic acid', 'A nucleic acid', 'A ____ acid'],
  ['Mitosis or meiosis?', 'Meiosis', 'It is meiosis', 'It is ____'],
  ['Salitang kilos?', 'Pandiwa', 'Ito ay pandiwang salita', 'Ito ay ____ salita'],
  ['Water?', 'H₂O', 'Write H2O', 'Write ____'],
  ['Cat?', '猫', 'それは猫です ok', '____ ok'],
  ['Sum sign?', '∑', 'Like ∑ here', 'Like ____ here'],
])('%s %s', (front, back, reply, shown) => {
  expect(screen(front, back, [reply])).toBe(shown);
});

test('a clue to a long answer may borrow a few of its words, but not recite it', () => {
  const back = 'Movement of water across a membrane toward higher solute concentration';
  expect(screen('Osmosis', back, ['Think about water.'])).toBe('Think about water.');
  expect(screen('Osmosis', back, [back])).toMatch(/^Movement of water ____ a( ____)+$/);
});

test('however the stream is cut into pieces, the answer does not show', () => {
  const reply = 'The answer is Laoag, yes Laoag';
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(reply.length)), (cuts) => {
      const ends = [...cuts.sort((a, b) => a - b), reply.length];
      const pieces = ends.map((end, index) => reply.slice(ends[index - 1], end));
      expect(screen('Capital?', 'Laoag', pieces)).toBe('The answer is ____, yes ____');
    }),
  );
});
