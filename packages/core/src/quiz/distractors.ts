import { inRandomOrder, type Random } from '../random';
import { answerKind, startsWithCapital, type AnswerKind } from './answer-kind';
import { contentWords } from './content-words';
import type { QuizCard } from './question';
import { backOf, distinctBacks, wrongAnswerTest, type Back } from './wrong-answers';

interface Traits {
  kind: AnswerKind;
  length: number;
  /** What is left of a quantity without its digits. */
  unit: string;
  /** Looks that would make an option stand out from the others. */
  looks: boolean[];
  frontWords: string[];
}

/** Cards on either side of the asked one, which tend to come from the same lesson. */
const NEIGHBOURS = 8;
const NUMERIC_POOL_SIZE = 100;
/** Lets near-equal candidates take turns from one quiz to the next. */
const JITTER = 6;

function traitsOf(card: QuizCard): Traits {
  const kind = answerKind(card);
  const text = card.back.trim();
  return {
    kind,
    length: text.length,
    unit: kind === 'number' ? text.replace(/[\d\s.,–-]/g, '') : '',
    looks: [
      startsWithCapital(text),
      text.endsWith('.'),
      text.includes(' '),
      /^to /i.test(text),
      /[A-Za-z]/.test(text),
    ],
    frontWords: contentWords(card.front),
  };
}

function kindGap(a: AnswerKind, b: AnswerKind): number {
  if (a === b) return 0;
  const numeric = [a, b].filter((kind) => ['year', 'date', 'number'].includes(kind)).length;
  if (numeric === 1) return 70;
  return numeric === 2 || a === 'text' || b === 'text' ? 40 : 55;
}

function lengthGap(a: number, b: number): number {
  const doublings = Math.abs(Math.log2((a + 8) / (b + 8)));
  const isGiveaway = doublings > 1 && Math.abs(a - b) > 20;
  return 12 * doublings + (isGiveaway ? 70 : 0);
}

/** Higher for an option that a student could rule out without knowing the answer. */
function implausibility(answer: Traits, option: Traits): number {
  const oddLooks = answer.looks.filter((look, index) => look !== option.looks[index]).length;
  const isRelated = option.frontWords.some((word) => answer.frontWords.includes(word));
  return (
    kindGap(answer.kind, option.kind) +
    lengthGap(answer.length, option.length) +
    (answer.unit === option.unit ? 0 : 14) +
    6 * oddLooks -
    (isRelated ? 4 : 0)
  );
}

function remembered<Input, Output>(work: (input: Input) => Output): (input: Input) => Output {
  const known = new Map<Input, Output>();
  return (input) => {
    const output = known.get(input) ?? work(input);
    known.set(input, output);
    return output;
  };
}

/** Returns up to `count` different backs that are wrong for the card's front, likeliest first. */
type DistractorPicker = (card: QuizCard, sameFront: readonly QuizCard[], count: number) => string[];

export function distractorPicker(cards: readonly QuizCard[], random: Random): DistractorPicker {
  // A sample of a large deck would miss its few years or doses, so they get one of their own.
  const numericCards = cards.filter((card) => /^\d/.test(card.back));
  const pool = [
    ...distinctBacks(inRandomOrder(cards, random)),
    ...distinctBacks(inRandomOrder(numericCards, random), NUMERIC_POOL_SIZE),
  ];

  const traits = remembered(traitsOf);
  const isWrongFor = remembered(wrongAnswerTest);

  return (card, sameFront, count) => {
    const index = cards.indexOf(card);
    const neighbours = cards.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
    const candidates = new Map(
      [...pool, ...neighbours.map(backOf)].map((back) => [back.key, back]),
    );

    const { items } = backOf(card);
    const cost = (back: Back) =>
      implausibility(traits(card), traits(back.card)) +
      // Lists that share an item may be two sets of synonyms.
      (back.items.some((item) => items.includes(item)) ? 200 : 0) +
      random(JITTER * 100) / 100;

    return [...candidates.values()]
      .filter(isWrongFor(sameFront))
      .map((back) => ({ text: back.card.back, cost: cost(back) }))
      .sort((a, b) => a.cost - b.cost)
      .slice(0, count)
      .map(({ text }) => text);
  };
}
