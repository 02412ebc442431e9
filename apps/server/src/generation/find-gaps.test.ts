import { describe, expect, test } from 'vitest';
import { findFacts } from './facts';
import { findGaps } from './find-gaps';

const factsOf = (...texts: string[]) =>
  findFacts(texts.map((text, index) => ({ number: index + 1, text })));

function bestGap(text: string) {
  const [gap] = findGaps(factsOf(text).at(-1));
  return gap && [`${gap.before}[${gap.asks}]${gap.after}`, gap.answer];
}

test.each([
  ['Apnea is the absence of breathing.', '[what] is the absence of breathing', 'Apnea'],
  ['Bradycardia – a slow heart rate', '[what] is the term for a slow heart rate', 'Bradycardia'],
  ['• Adult pulse: 60–100 per minute', '[what] is Adult pulse', '60–100 per minute'],
  ['Regular insulin peaks in 2 to 4 hours.', 'Regular insulin peaks [when]', 'in 2 to 4 hours'],
  ['The Katipunan was founded in 1892.', 'The Katipunan was founded [when]', 'in 1892'],
  ['1896 – Rizal was executed in Manila', 'Rizal was executed in Manila [when]', '1896'],
  [
    'Aspirin relieves fever (except in children).',
    '[what] relieves fever (except in children)',
    'Aspirin',
  ],
  ['• CBC: Complete Blood Count', 'CBC stands for [what]', 'Complete Blood Count'],
  ['Insulin\n• Lowers blood glucose', '[what] lowers blood glucose', 'Insulin'],
  ['Drug\tAntidote\nHeparin\tProtamine', '[what] is Antidote of Heparin', 'Protamine'],
  [
    'States of matter\n• Solid\n• Liquid\n• Gas',
    '[what] are States of matter',
    'Solid, Liquid, Gas',
  ],
  ['Si Jose Rizal ang sumulat ng Noli.', '[sino] ang sumulat ng Noli', 'Si Jose Rizal'],
])('%j', (text, note, answer) => {
  expect(bestGap(text)).toEqual([note, answer]);
});

test.each([
  'Pf = Pext, so the work is known',
  'It is stored in the liver as glycogen.',
  'Pancreas\n• Glucagon: a hormone of alpha cells\n• Raises blood glucose',
])('no gap where the subject is unknown: %j', (text) => {
  expect(bestGap(text)).toBeUndefined();
});

describe('facts', () => {
  const fact = 'The liver is the largest gland of the body.';

  test('leave out the title, contents, admin, formulas and references', () => {
    const facts = factsOf(
      'Anatomy of the Human Body\nA lecture by the College of Nursing',
      'Contents\n• The liver is a gland\n• The heart is a pump',
      'Reminders\n• The quiz is on Monday morning',
      `Liver\n${fact}\nThe paper is due on 5 May.\nf(x) = ∑ a b x 2 + y\nSee https://example.org for more.`,
      `Liver\n${fact}\nFigure 3 shows the four lobes.\nWhy is the liver so large?`,
      'References\nAnatomy is a science of form. Manila, 2020.',
      'Physiology is a science of function. Cebu, 2021.',
    );
    expect(facts.map(({ page, text }) => [page, text])).toEqual([[4, fact]]);
  });

  test('take the language of the document unless they have their own', () => {
    const facts = factsOf(`${fact}\n• Digoxin level: 2 ng/mL\n• Ang atay ay gumagawa ng apdo.`);
    expect(facts.map(({ language }) => language)).toEqual(['en', 'en', 'fil']);
  });
});
