import * as z from 'zod';
import { LIMITS } from '../limits';
import { questionSchema, type Question } from '../quiz/question';

/** Never a list of cards: what is left follows from these choices and the session's reviews. */
export const flashcardPlanSchema = z.object({
  hardOnly: z.boolean(),
  backFirst: z.boolean(),
  shuffleSeed: z.int().nullable(),
});

export const quizPlanSchema = z.object({ questions: z.array(questionSchema) });

export type FlashcardPlan = z.infer<typeof flashcardPlanSchema>;
export type QuizPlan = z.infer<typeof quizPlanSchema>;

/** Null for a plan that this version cannot carry on, such as one from a newer app. */
export function parsePlan<Plan>(schema: z.ZodType<Plan>, text: string | null): Plan | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

/** Only cards of full length that are mostly quotes or line breaks make a quiz too large to keep. */
export function quizPlanOf(questions: readonly Question[]): QuizPlan {
  const plan = { questions: [...questions] };
  while (JSON.stringify(plan).length > LIMITS.sessionPlan) plan.questions.pop();
  return plan;
}
