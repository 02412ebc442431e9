import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildQuiz } from './build-quiz';
import { markAnswer } from './mark-answer';
import { QUESTION_TYPES, questionSchema } from './question';
import { quizOptions } from './quiz-options';
import { deckOf, deckWithBacks } from './testing/decks';

const numbered = (count) => deckWithBacks(Array.from({ length: count }, (_, n) => `item ${n}`));

function overSeeds(cards, types, more = {}): any[] {
  const seeds = Array.from({ length: 25 }, (_, seed) => seed);
  return seeds.flatMap((seed) => buildQuiz({ cards, types, length: 30, seed, ...more }));
}

describe('any deck', () => {
  // Each card is made from a meaning and a way of writing it, so the truth is known beforehand.
  const FRONTS = ['Pulô', 'Boyle’s law', 'H₂O', 'ill-advised', '会う', 'Who won?', 'Cell wall'];
  const BACKS = ['Las Piñas', 'Luzon', '1896–1898', '10²', '102', '15 mg', 'がき', 'かき', 'CO₂'];
  const WRITINGS = [
    (text) => text,
    (text) => text.toLowerCase(),
    (text) => ` ${text.toUpperCase()}  `,
    (text) => `${text}.`,
    (text) => `“${text}”`,
    (text) => text.normalize('NFD').replace(/ /g, '\u00a0'),
    (text) => text.replace('ñ', 'n').replace('’', "'").replace('₂', '2').replace('–', '-'),
  ];
  const meaningOf = new Map(
    [...FRONTS, ...BACKS].flatMap((text) => WRITINGS.map((write) => [write(text), text])),
  );
  const written = (texts) =>
    fc
      .tuple(fc.constantFrom(...texts), fc.constantFrom(...WRITINGS))
      .map(([text, write]) => write(text));
  const requests = fc.record({
    cards: fc
      .array(fc.tuple(written(FRONTS), written(BACKS)), {
        minLength: 1,
        maxLength: 25,
        size: 'max',
      })
      .map(deckOf),
    types: fc.subarray([...QUESTION_TYPES], { minLength: 1 }),
    length: fc.integer({ min: 1, max: 30 }),
    seed: fc.integer(),
  });
  const isTrue = (cards, front, back) =>
    cards.some(
      (card) =>
        meaningOf.get(card.front) === meaningOf.get(front) &&
        meaningOf.get(card.back) === meaningOf.get(back),
    );
  const forEveryQuestion = (check) =>
    fc.assert(
      fc.property(requests, (request) => {
        for (const question of buildQuiz(request)) check(question, request.cards);
      }),
      { numRuns: 400 },
    );

  it('gives four different options, of which exactly one is right', () => {
    forEveryQuestion(({ type, prompt, options, answerIndex }, cards) => {
      if (type !== 'mc') return;
      expect(new Set(options.map((option) => meaningOf.get(option))).size).toBe(4);
      expect(options.filter((option) => isTrue(cards, prompt, option))).toEqual([
        options[answerIndex],
      ]);
    });
  });

  it('calls a pair false only when it is false', () => {
    forEveryQuestion(({ type, prompt, statement, correction }, cards) => {
      if (type === 'tf') expect(isTrue(cards, prompt, statement)).toBe(correction === undefined);
    });
  });

  it('gives questions that survive storage and take their own answer', () => {
    forEveryQuestion((question, cards) => {
      const stored = questionSchema.parse(JSON.parse(JSON.stringify(question)));
      expect(stored).toStrictEqual(question);
      const answer = question.answerIndex ?? question.answer ?? !question.correction;
      expect(markAnswer(stored, answer, cards).verdict).toBe('correct');
    });
  });

  it('asks each card once, the same way for the same seed', () => {
    fc.assert(
      fc.property(requests, (request) => {
        const quiz = buildQuiz(request);
        expect(buildQuiz(request)).toEqual(quiz);
        const length = Math.min(request.length, request.cards.length);
        expect(quiz).toHaveLength(length);
        expect(new Set(quiz.map((question) => question.cardId)).size).toBe(length);
      }),
    );
  });

  it('can ask multiple choice just when the set-up offers it', () => {
    fc.assert(
      fc.property(requests, ({ cards, seed }) => {
        const quiz = buildQuiz({ cards, seed, types: ['mc'], length: 30 });
        expect(quiz.some(({ type }) => type === 'mc')).toBe(quizOptions(cards).types.mc.available);
      }),
      { numRuns: 400 },
    );
  });
});

describe('wrong options', () => {
  function expectOptionsFromOwnGroup(groups: string[][][]) {
    const backs = groups.map((group) => group.map(([, back]) => back).sort());
    for (const { options } of overSeeds(deckOf(groups.flat()), ['mc'])) {
      expect(backs).toContainEqual([...options].sort());
    }
  }

  it('are of the same kind as the answer', () => {
    expectOptionsFromOwnGroup([
      [
        ['Magellan arrives', '1521'],
        ['Cry of Pugad Lawin', '1896'],
        ['Kailan idineklara ang kalayaan?', '1898'],
        ['EDSA Revolution', '1986'],
      ],
      [
        ['Who wrote Noli Me Tangere?', 'Jose Rizal'],
        ['Sino ang nagtatag ng Katipunan?', 'Andres Bonifacio'],
        ['Hero of Mactan island', 'Lapulapu'],
        ['Utak ng Himagsikan', 'Apolinario Mabini'],
      ],
      [
        ['Capital of Ilocos Norte', 'Laoag'],
        ['Saan binaril si Rizal?', 'Bagumbayan'],
        ['Birthplace of the national hero', 'Calamba, Laguna'],
        ['Kabisera ng Pampanga', 'San Fernando'],
      ],
      [
        ['How many islands?', '7,641'],
        ['Ilan ang rehiyon?', '18'],
        ['Rays of the sun on the flag', '8'],
        ['Senators', '24'],
      ],
    ]);
  });

  it('are about as long as the answer', () => {
    const words = ['Nucleus', 'ribosome', 'ATP', 'cytoplasm'];
    const sentences = [
      'It controls what enters and leaves the cell.',
      'They break down worn-out parts with enzymes.',
      'it packs proteins and sends them where they are needed',
      'Plants use them to turn light into sugar.',
    ];
    expectOptionsFromOwnGroup(
      [words, sentences].map((backs) => backs.map((back) => [back.length + back, back])),
    );
  });

  it('are years even when a large deck has only four', () => {
    const years = ['1521', '1896', '1898', '1986'];
    const cards = numbered(4000);
    years.forEach((year, index) => (cards[index * 1000].back = year));
    const [question]: any[] = buildQuiz({
      cards,
      types: ['mc'],
      length: 1,
      seed: 1,
      askCardIds: ['0'],
    });
    expect([...question.options].sort()).toEqual(years);
  });

  it('leave out a synonym that the answer lists', () => {
    const cards = deckWithBacks(['to meet, to see', 'to see', 'to eat', 'to run', 'to go']);
    for (const { options } of overSeeds(cards, ['mc'])) {
      expect(options.filter((option) => option.includes('to see')).length).toBeLessThan(2);
    }
  });
});

it('mixes the types evenly, with half of the statements true', () => {
  const quiz: any[] = buildQuiz({
    cards: numbered(40),
    types: QUESTION_TYPES,
    length: 30,
    seed: 7,
  });
  for (const type of QUESTION_TYPES) expect(quiz.filter((q) => q.type === type)).toHaveLength(10);
  expect(quiz.filter((question) => question.correction)).toHaveLength(5);
});

it('asks only the given cards, with options from the whole deck', () => {
  const questions = overSeeds(numbered(10), ['mc'], { askCardIds: ['3', 'deleted'] });
  expect(new Set(questions.map(({ type, cardId }) => `${type} ${cardId}`))).toEqual(
    new Set(['mc 3']),
  );
  expect(new Set(questions.map((question) => question.answerIndex)).size).toBe(4);
});

it('favours Hard cards over unrated ones, and those over Easy ones', () => {
  const ratings = ['hard', 'none', 'easy'];
  const cards = numbered(300).map((card, index) => ({ ...card, rating: ratings[index % 3] }));
  const asked = overSeeds(cards, ['fill']).map(({ cardId }) => cards[cardId].rating);
  const [hard, none, easy] = ratings.map((rating) => asked.filter((r) => r === rating).length);
  expect(hard).toBeGreaterThan(none);
  expect(none).toBeGreaterThan(easy);
  expect(easy).toBeGreaterThan(0);
});
