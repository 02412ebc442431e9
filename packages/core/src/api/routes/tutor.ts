import * as z from 'zod';
import { LIMITS } from '../../limits';
import { idSchema } from '../../records/records';
import { requiredText, toStorable } from '../../text/storable';
import type { RouteTable } from '../route';

export const TUTOR_INTENTS = ['explain', 'trick', 'hint', 'summary'] as const;
export type TutorIntent = (typeof TUTOR_INTENTS)[number];

export const REPORT_REASONS = ['wrong', 'inappropriate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const tutorMessageText = z
  .string()
  .transform((text) => toStorable(text).trim())
  .pipe(requiredText(LIMITS.tutorMessage));

const question = z.object({
  deckId: idSchema,
  message: tutorMessageText,
  /** The ids that the two messages are saved under. Sent again, they get the first reply, free. */
  ids: z
    .object({ question: idSchema, reply: idSchema })
    .refine((ids) => ids.question !== ids.reply, 'must differ')
    .optional(),
  /** Set by the quick chips. */
  intent: z.enum(TUTOR_INTENTS).optional(),
  /** The card that the student is looking at. */
  cardId: idSchema.optional(),
});
export type TutorQuestion = z.output<typeof question>;

export const tutorRoutes = {
  askTutor: {
    method: 'POST',
    path: '/ai/tutor',
    access: 'user',
    transport: 'stream',
    input: question,
    output: z.string(),
  },
  reportTutorReply: {
    method: 'POST',
    path: '/ai/tutor/reports',
    access: 'user',
    input: z.object({ messageId: idSchema, reason: z.enum(REPORT_REASONS) }),
    output: z.object({}),
  },
} as const satisfies RouteTable;
