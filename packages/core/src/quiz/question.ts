import * as z from 'zod';
import { LIMITS } from '../limits';
import type { Rating } from '../study/review-order';

export const QUESTION_TYPES = ['mc', 'tf', 'fill'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const WRONG_OPTIONS = 3;

export interface QuizCard {
  id: string;
  front: string;
  back: string;
  rating?: Rating;
}

const side = z.string().max(LIMITS.cardSide);
const common = { cardId: z.string(), prompt: side };

const multipleChoiceSchema = z.object({
  type: z.literal('mc'),
  ...common,
  options: z.array(side).length(WRONG_OPTIONS + 1),
  answerIndex: z.int().min(0).max(WRONG_OPTIONS),
});

const trueFalseSchema = z.object({
  type: z.literal('tf'),
  ...common,
  /** The back that is shown with the prompt. */
  statement: side,
  /** The card's own back. Present only when the statement is false. */
  correction: side.optional(),
});

const fillSchema = z.object({
  type: z.literal('fill'),
  ...common,
  /** What is typed: the back, the front (the prompt is then the back), or a term of the back. */
  ask: z.enum(['back', 'front', 'blank']),
  answer: side,
  /** The back on either side of the blank, when `ask` is "blank". */
  around: z.object({ before: side, after: side }).optional(),
  strictSpelling: z.literal(true).optional(),
});

export const questionSchema = z.discriminatedUnion('type', [
  multipleChoiceSchema,
  trueFalseSchema,
  fillSchema,
]);

export type Question = z.infer<typeof questionSchema>;
export type FillQuestion = z.infer<typeof fillSchema>;
/** The chosen option's index, the choice of true or false, or the typed text. */
export type Answer = number | boolean | string;

/** An answer as it is recorded: an option by its text, which outlasts the question. */
export function answerText(question: Question, answer: Answer): string {
  return question.type === 'mc' ? (question.options[Number(answer)] ?? '') : String(answer);
}

/** What the card says, whatever was offered or typed. */
export function rightAnswer(question: Question): string {
  switch (question.type) {
    case 'mc':
      return answerText(question, question.answerIndex);
    case 'tf':
      return question.correction ?? question.statement;
    case 'fill':
      return question.answer;
  }
}
