import { isSameSpelling } from './answer-key';
import { gradeTypedAnswer, type Grade } from './grade';
import { findLookAlikes } from './look-alikes';
import {
  rightAnswer,
  type Answer,
  type FillQuestion,
  type Question,
  type QuizCard,
} from './question';

function markChoice(isCorrect: boolean, expected: string): Grade {
  const verdict = isCorrect ? 'correct' : 'wrong';
  return { verdict, expected, showSpelling: false, difference: null };
}

function markTyped(question: FillQuestion, typed: string, cards: readonly QuizCard[]): Grade {
  const { ask, prompt, answer, strictSpelling } = question;
  const alone = gradeTypedAnswer({ typed, accepted: [answer], strictSpelling });
  if (alone.verdict === 'correct' && isSameSpelling(typed, answer)) return alone;

  const [shownSide, typedSide] =
    ask === 'front' ? (['back', 'front'] as const) : (['front', 'back'] as const);
  const [samePrompt = []] = ask === 'blank' ? [] : findLookAlikes(cards, shownSide, [prompt]);
  const [sameAsTyped = []] = findLookAlikes(cards, typedSide, [typed]);
  const alsoRight = samePrompt.filter((card) => isSameSpelling(card[shownSide], prompt));

  return gradeTypedAnswer({
    typed,
    accepted: [...new Set([answer, ...alsoRight.map((card) => card[typedSide])])],
    otherAnswers: sameAsTyped.map((card) => card[typedSide]),
    strictSpelling,
  });
}

/** `cards` is the whole deck, which tells what else is right and what is another card's answer. */
export function markAnswer(question: Question, answer: Answer, cards: readonly QuizCard[]): Grade {
  switch (question.type) {
    case 'mc':
      return markChoice(answer === question.answerIndex, rightAnswer(question));
    case 'tf':
      return markChoice(answer === (question.correction === undefined), rightAnswer(question));
    case 'fill':
      return markTyped(question, typeof answer === 'string' ? answer : '', cards);
  }
}
