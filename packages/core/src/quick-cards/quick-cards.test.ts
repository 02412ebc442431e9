import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { draftCardSchema } from '../generation/draft-card';
import { quickCards } from './quick-cards';

const sidesOf = (text: string, number: number | null = null) =>
  quickCards([{ number, text }]).map(({ front, back }) => [front, back]);

describe('one line', () => {
  test.each([
    'Cell – unit of life',
    'Cell - unit of life',
    'Cell- unit of life',
    'Cell -unit of life',
    'Cell—unit of life',
    'Cell---unit of life',
    'Cell: unit of life',
    'Cell = unit of life',
    'Cell\tunit of life',
    'Cell\t–\tunit of life',
    '12. Cell – unit of life',
    '1.\tCell – unit of life',
    '• **Cell**: unit of life',
    '- **Cell:** unit of life',
    '\ufeff  Cell\u00a0–\u00a0unit of life \r\n',
  ])('%j is a term and its meaning', (line) => {
    expect(sidesOf(line)).toEqual([['Cell', 'unit of life']]);
  });

  test.each([
    ['Mix ratio: 1:4', 'Mix ratio', '1:4'],
    ['Duty starts – 06:00', 'Duty starts', '06:00'],
    ['1896 - 1898 - the Revolution', '1896 - 1898', 'the Revolution'],
    ['E. coli – a gut bacterium', 'E. coli', 'a gut bacterium'],
    ['K: potassium', 'What does K stand for?', 'potassium'],
    [
      'A set point is the value that the body keeps.',
      'What is a set point?',
      'the value that the body keeps',
    ],
    ['The capital of Albay is Legazpi.', 'What is the capital of Albay?', 'Legazpi'],
    ['Rizal is the national hero.', 'Who is Rizal?', 'the national hero'],
    ['DNA stands for deoxyribonucleic acid.', 'What does DNA stand for?', 'deoxyribonucleic acid'],
    ['The resting phase is called diastole.', 'The resting phase is called _____.', 'diastole'],
    [
      'Ang pandiwa ay salitang nagsasaad ng kilos.',
      'Ano ang pandiwa?',
      'salitang nagsasaad ng kilos',
    ],
    ['Ang klima ay tumutukoy sa lagay ng panahon.', 'Ano ang klima?', 'lagay ng panahon'],
    ['Si Bonifacio ay ang Ama ng Katipunan.', 'Sino si Bonifacio?', 'ang Ama ng Katipunan'],
    [
      'Tinatawag na pabula ang kuwento ng mga hayop.',
      'Ano ang tawag sa kuwento ng mga hayop?',
      'pabula',
    ],
  ])('%j', (line, front, back) => {
    expect(sidesOf(line)).toEqual([[front, back]]);
  });

  test.each([
    'It is the powerhouse of the cell.',
    'This slide is a summary of the lesson.',
    'The result is a higher heart rate.',
    'A solid is rigid and keeps its shape.',
    'Water is a good example of a compound.',
    'Duty starts at 06:00',
    'Mix them 1:4',
    'Read pages 10 - 15',
    'Name: Ana Cruz',
    'Source: https://example.org/cells',
    'Ang bata ay kumain ng mangga.',
    'Ito ay isang uri ng tula.',
  ])('%j makes no card', (line) => {
    expect(sidesOf(line)).toEqual([]);
  });
});

describe('tables', () => {
  test('each card keeps its pair, slide and row', () => {
    const text = 'Volcanoes\nMayon\tAlbay\nTaal\tBatangas\nBulusan\tSorsogon';
    expect(quickCards([{ number: 7, text }])).toEqual([
      { front: 'Mayon', back: 'Albay', source: { page: 7, quote: 'Mayon\tAlbay' } },
      { front: 'Taal', back: 'Batangas', source: { page: 7, quote: 'Taal\tBatangas' } },
      { front: 'Bulusan', back: 'Sorsogon', source: { page: 7, quote: 'Bulusan\tSorsogon' } },
    ]);
  });

  test.each([
    ['Volcano\tProvince\nMayon\tAlbay', [['What is the province of Mayon?', 'Albay']]],
    ['Bulkan\tLalawigan\nMayon\tAlbay', [['Ano ang lalawigan ng Mayon?', 'Albay']]],
    ['No.\tTerm\tMeaning\n1\tilog\triver', [['ilog', 'river']]],
    [
      '| Volcano | Known for |\n|---|---|\n| Mayon | its cone |',
      [['Mayon: Known for?', 'its cone']],
    ],
    [
      '\tDNA\tRNA\nSugar\tdeoxyribose\tribose',
      [
        ['DNA: Sugar?', 'deoxyribose'],
        ['RNA: Sugar?', 'ribose'],
      ],
    ],
  ])('the header of %j words the question', (text, cards) => {
    expect(sidesOf(text)).toEqual(cards);
  });
});

describe('headings', () => {
  test('a set is asked for, and so is each of its entries', () => {
    expect(
      sidesOf(
        'Mga uri ng pangngalan\n1. Pantangi – tiyak na ngalan\n2. Pambalana – karaniwang ngalan',
      ),
    ).toEqual([
      ['Isa-isahin: Mga uri ng pangngalan (2)', '1. Pantangi\n2. Pambalana'],
      ['Pantangi', 'tiyak na ngalan'],
      ['Pambalana', 'karaniwang ngalan'],
    ]);
  });

  test('a term may have its meaning on the next line', () => {
    expect(sidesOf('Mitosis\n- makes two cells\n\nMeiosis\nIt is the making of gametes.')).toEqual([
      ['Mitosis', 'makes two cells'],
      ['Meiosis', 'the making of gametes'],
    ]);
  });

  test('values and attributes name what they belong to', () => {
    const slide = 'Diabetes\nSymptoms:\n• thirst\n• hunger\nTreatment: insulin and a planned diet';
    expect(sidesOf(slide, 3)).toEqual([
      ['Diabetes › Symptoms', '• thirst\n• hunger'],
      ['Diabetes: Treatment', 'insulin and a planned diet'],
    ]);
  });

  test.each(['Agenda', 'Learning Objectives', 'References', 'Mga Layunin'])(
    'a slide titled %s makes no cards',
    (title) => {
      expect(sidesOf(`${title}\n• Cells: parts and functions\n• Tissues\n• Organs`, 2)).toEqual([]);
    },
  );
});

test('reads questions with their answers, and skips those without', () => {
  const text = `Q: Who wrote Noli Me Tangere?\nA: Jose Rizal
1. Which organ makes insulin?\na. Liver\nb. Pancreas\nAnswer: B
2. Which is a mammal?\na. Frog\nb. Whale
Tanong: Saan ang Mayon? Sagot: Albay`;
  expect(sidesOf(text)).toEqual([
    ['Who wrote Noli Me Tangere?', 'Jose Rizal'],
    ['Which organ makes insulin?', 'Pancreas'],
    ['Saan ang Mayon?', 'Albay'],
  ]);
});

test('reads a pasted reviewer with a title, wrapped lines and a repeat', () => {
  const lines = [
    'BIOLOGY REVIEWER',
    '',
    'Lesson 1: The Cell',
    'Osmosis – the movement of water across a membrane from a',
    'weaker solution to a stronger one',
    'ilog – river',
    '',
    'Osmosis is the diffusion of water.',
  ];
  expect(sidesOf(lines.join('\r\n'))).toEqual([
    ['Osmosis', 'the movement of water across a membrane from a weaker solution to a stronger one'],
    ['ilog', 'river'],
  ]);
});

test('a long term after a long line starts a new entry', () => {
  const text = `Civil disobedience – the refusal to obey a law in order to show that it is unjust
Civil Rights Act of 1964 – the law that ended segregation in schools and public places`;
  expect(sidesOf(text).map(([front]) => front)).toEqual([
    'Civil disobedience',
    'Civil Rights Act of 1964',
  ]);
});

test('a colon near the start of a wrapped line makes no entry', () => {
  const text = `Fluids are known to flow from one place to another along
pressure gradients: from high pressure to low pressure.`;
  expect(sidesOf(text)).toEqual([]);
});

test('spreads a limited count over the whole document', () => {
  const pages = Array.from({ length: 20 }, (_, index) => ({
    number: index + 1,
    text: `• Organ${index} – a part of the body\n• Tissue${index} – a group of cells`,
  }));
  expect(quickCards(pages, 4).map((card) => card.source!.page)).toEqual([3, 8, 13, 18]);
});

test('any text gives valid, distinct cards', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      '\n',
      '\n• ',
      '\t',
      ' – ',
      ': ',
      ' is a ',
      'Ang ',
      ' ay ',
      '|',
      '**',
      'Q: ',
      '\nA: ',
    ),
    fc.constantFrom(
      'Cell',
      'unit of life',
      '(',
      ')',
      '?',
      '.',
      '\u0000',
      '\ud83d',
      '😀'.repeat(301),
    ),
    fc.string({ unit: 'binary', maxLength: 5 }),
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 40, size: 'max' }),
      fc.constantFrom(null, 2),
      (pieces, number) => {
        const cards = quickCards([{ number, text: pieces.join('') }]);
        for (const card of cards) draftCardSchema.parse(card);
        expect(new Set(cards.map((card) => card.front)).size).toBe(cards.length);
      },
    ),
    { numRuns: 1000 },
  );
});
