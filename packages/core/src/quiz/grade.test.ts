import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gradeTypedAnswer } from './grade';

const grade = (back, typed, more = {}) => gradeTypedAnswer({ typed, accepted: [back], ...more });
const verdict = (back, typed, more = {}) => grade(back, typed, more).verdict;

/** Rows of "back | typed". */
const rows = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.trim().split(' | '));

it.each(
  rows(`
    Apolinario\u00a0Mabini | Apolinario Mabini
    Luz\u200bon | LUZON
    Las Piñas | las pinas
    punô | puno
    H₂O | H2O
    10² | 10^2
    10⁻³ | 10^-3
    Ca²⁺ | Ca2+
    9.8 m/s² | 9.8 m/s2
    3 × 10⁸ | 3x10^8
    1½ | 1 1/2
    Boyle’s law | Boyle's law
    Boyle’s law | boyles law
    “Noli Me Tángere” | noli me tangere
    ‘Noli’ | noli
    1896–1898 | 1896 - 1898
    −5 | -5
    ill-conceived | ill conceived
    X-ray | x ray
    cos x − sin x | cos x-sin x
    stimulus—response | stimulus - response
    to swim | swim
    The heart. | heart
    cell | a cell
    ang pandiwa | pandiwa
    Jose P. Rizal | jose p rizal
    Mabuhay! | mabuhay
    15 mg | 15mg
    5 mL | 5 ml
    5 µg | 5 μg
    1,000 | 1000
    0.5 | .5
    ≤ 5 | <=5
    fall (season) | fall
    deoxyribonucleic acid (DNA) | dna
    ? | ?
    A | a
  `),
)('%s typed as %s is correct', (back, typed) => {
  expect(verdict(back, typed)).toBe('correct');
});

it.each(
  rows(`
    mitochondria | mitochondira
    photosynthesis | fotosynthesis
    hypertension | hypertention
    Apolinario Mabini | Apolinaryo Mabini
    red blood cell | red bloodcell
    Luzon | Luzno
    to meet, to see | to meet
    15 mg aspirin | 15 mg asprin
  `),
)('%s typed as %s is almost right', (back, typed) => {
  expect(verdict(back, typed)).toBe('almost');
});

it.each(
  rows(`
    10² | 102
    101₂ | 1012
    x₂ | x²
    ≠ | =
    ᜊᜒ | ᜊᜓ
    がき | かき
    ありがとうございます | ありかとうございます
    give 15 mg every 4 hours | give 75 mg every 4 hours
    give 15 mg every 4 hours | give 15 mcg every 4 hours
    5 milligrams | 5 milligrays
    5 mM | 5 mm
    5 mW | 5 MW
    1.5 | 15
    1,5 | 15
    0.5 | 5
    -5 | 5
    -sin x | sin x
    cos x - sin x | cos x sin x
    5! | 5
    50% | 50
    5" | 5
    f'(x) | f(x)
    Na+ | Na-
    1 1/2 | 11/2
    a + b | + b
    A positive | positive
    A-line | line
    iron (II) oxide | iron oxide
    Louis XVIII | Louis XXIII
    vitamin A | vitamin D
    cat | car
    hypertension | hypotension
    hyperglycemia | hypoglycemia
    abduction | adduction
    afferent | efferent
    intercellular | intracellular
    inhalation | exhalation
    increases | decreases
    aerobic | anaerobic
    typical | atypical
    reversible | irreversible
    sodium nitrate | sodium nitrite
    alkane | alkene
    lactose | lactase
    ileum | ilium
    osteoblast | osteoclast
    dysphagia | dysphasia
    tracheotomy | tracheostomy
    one million | one billion
    Luzon | .
  `),
)('%s typed as %s is wrong', (back, typed) => {
  expect(verdict(back, typed)).toBe('wrong');
});

it('shows the exact spelling only when it was not typed', () => {
  expect(grade('Las Piñas', 'las pinas')).toMatchObject({
    showSpelling: true,
    expected: 'Las Piñas',
  });
  expect(grade('Las Piñas', ' Las Piñas ').showSpelling).toBe(false);
});

it('takes any accepted answer, and nothing that merely contains one', () => {
  const accepted = ['adrenaline', 'epinephrine'];
  expect(grade('', 'Epinephrine', { accepted })).toMatchObject({
    verdict: 'correct',
    expected: 'epinephrine',
  });
  expect(verdict('', 'adrenaline', { accepted })).toBe('correct');
  expect(verdict('', 'norepinephrine', { accepted })).toBe('wrong');
  expect(verdict('', '  ', { accepted })).toBe('wrong');
});

it('counts accents and slips, but not case, under strict spelling', () => {
  const strict = { strictSpelling: true };
  expect(verdict('punô', 'puno', strict)).toBe('wrong');
  expect(verdict('punô', 'puno\u0302', strict)).toBe('correct');
  expect(verdict('punô', 'Punô', strict)).toBe('correct');
  expect(verdict('mitochondria', 'mitochondira', strict)).toBe('wrong');
});

it.each([
  ['CO', 'Co', 'wrong'],
  ['Aa', 'aa', 'wrong'],
  ['it’s', 'its', 'wrong'],
  ['AaBb', 'AABB', 'wrong'],
  ['punô', 'puno', 'wrong'],
  ['prednisone', 'prednisolone', 'wrong'],
  ['Luzon', 'luzon', 'correct'],
  ['the heart', 'heart', 'correct'],
])("%s typed as %s, which is another card's answer, is %s", (back, typed, expected) => {
  expect(verdict(back, typed, { otherAnswers: [typed] })).toBe(expected);
});

describe('the difference', () => {
  const marked = (segments) => segments.map((s) => (s.differs ? `[${s.text}]` : s.text)).join('');

  it('marks the slip and not the case', () => {
    const { difference } = grade('Hypertension', 'hypertention');
    expect(marked(difference!.typed)).toBe('hyperten[t]ion');
    expect(marked(difference!.expected)).toBe('Hyperten[s]ion');
  });

  it('marks the accent when that was the mistake', () => {
    expect(marked(grade('punô', 'puno', { strictSpelling: true }).difference!.expected)).toBe(
      'pun[ô]',
    );
  });

  it('is left out for an unrelated answer', () => {
    expect(grade('mitochondria', 'Luzon').difference).toBeNull();
  });
});

it('always takes the back itself', () => {
  const back = fc.string({ unit: 'grapheme', minLength: 1 }).map((text) => `${text}x`);
  fc.assert(
    fc.property(back, fc.boolean(), (text, strictSpelling) => {
      expect(verdict(text, text, { strictSpelling, otherAnswers: [text] })).toBe('correct');
    }),
  );
});

it('never forgives a different number', () => {
  const sentence = fc.constantFrom('#', 'give # mg daily', 'Republic Act #', '#%', 'H#O');
  fc.assert(
    fc.property(sentence, fc.integer(), fc.integer({ min: 1, max: 1000 }), (text, n, more) => {
      expect(verdict(text.replace('#', `${n}`), text.replace('#', `${n + more}`))).toBe('wrong');
    }),
  );
});
