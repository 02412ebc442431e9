import { seededRandom, shuffle, takeRandom, type Random } from '../random';
import { distractorPicker } from './distractors';
import { fillInQuestion } from './fill-in';
import { findLookAlikes } from './look-alikes';
import { WRONG_OPTIONS, type Question, type QuestionType, type QuizCard } from './question';

interface QuizRequest {
  /** The whole deck, in its own order. */
  cards: readonly QuizCard[];
  types: readonly QuestionType[];
  /** Capped at the number of cards that can be asked. */
  length: number;
  seed: number;
  strictSpelling?: boolean;
  /** Asks only these cards. Wrong options still come from the whole deck. */
  askCardIds?: readonly string[];
}

const CHANCES = { hard: 4, none: 2, easy: 1 };

function drawCards(cards: readonly QuizCard[], count: number, random: Random): QuizCard[] {
  const groups = Object.entries(CHANCES).map(([rating, chances]) => ({
    chances,
    left: cards.filter((card) => (card.rating ?? 'none') === rating),
  }));

  const drawn: QuizCard[] = [];
  while (drawn.length < Math.min(count, cards.length)) {
    let ticket = random(groups.reduce((sum, { chances, left }) => sum + chances * left.length, 0));
    const group = groups.find(({ chances, left }) => {
      ticket -= chances * left.length;
      return ticket < 0;
    });
    const card = group && takeRandom(group.left, random);
    if (card) drawn.push(card);
  }
  return drawn;
}

/** Deals the items evenly over `count` places. Which of them get the remainder is left to chance. */
function dealEvenly<T>(items: readonly T[], count: number, random: Random): T[] {
  const order = shuffle(items, random);
  const dealt = Array.from({ length: count }, (_, index) => order[index % order.length] as T);
  return shuffle(dealt, random);
}

/**
 * The same request gives the same questions. A card with too few wrong options for its turn
 * is asked in a form that needs fewer.
 */
export function buildQuiz(request: QuizRequest): Question[] {
  const { cards, types, length, seed, strictSpelling = false, askCardIds } = request;
  if (types.length === 0) return [];

  const random = seededRandom(seed);
  const askable = askCardIds && new Set(askCardIds);
  const candidates = askable ? cards.filter((card) => askable.has(card.id)) : cards;
  const asked = shuffle(drawCards(candidates, length, random), random);

  const turns = dealEvenly([...new Set(types)], asked.length, random);
  const truths = dealEvenly([true, false], turns.filter((type) => type === 'tf').length, random);
  const fronts = asked.map((card) => card.front);
  const sameFronts = findLookAlikes(cards, 'front', fronts);
  const pickDistractors = distractorPicker(cards, random);

  return asked.map((card, index): Question => {
    const turn = turns[index];
    if (turn === 'fill') return fillInQuestion(card, strictSpelling);

    const common = { cardId: card.id, prompt: card.front };
    const wrong = pickDistractors(card, sameFronts[index] ?? [card], WRONG_OPTIONS);
    if (turn === 'mc' && wrong.length === WRONG_OPTIONS) {
      const options = shuffle([card.back, ...wrong], random);
      return { type: 'mc', ...common, options, answerIndex: options.indexOf(card.back) };
    }

    const [decoy] = wrong;
    if (decoy === undefined || (types.includes('fill') && !types.includes('tf'))) {
      return fillInQuestion(card, strictSpelling);
    }
    const isTrue = (turn === 'tf' ? truths.pop() : undefined) ?? random(2) === 0;
    return isTrue
      ? { type: 'tf', ...common, statement: card.back }
      : { type: 'tf', ...common, statement: decoy, correction: card.back };
  });
}
