import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from '../records/records';
import { toStorable } from '../text/storable';

const { aiTopic, aiNotes, aiCards } = LIMITS;
const pageNumber = z.int('pageRange').positive('pageRange');

/** Both ends are included. */
export const pageRangeSchema = z
  .object({ from: pageNumber, to: pageNumber })
  .refine(({ from, to }) => from <= to, 'pageRange');
export type PageRange = z.output<typeof pageRangeSchema>;

const pastedText = z.string().overwrite(toStorable).trim();
export const topicSchema = pastedText.min(aiTopic.min, 'shortTopic').max(aiTopic.max, 'tooLong');
export const notesSchema = pastedText.min(1, 'required').max(aiNotes, 'tooLong');
export const cardCountSchema = z
  .int('cardCount')
  .min(aiCards.min, 'cardCount')
  .max(aiCards.max, 'cardCount');

const count = cardCountSchema.default(aiCards.default);

export const generateRequestSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('topic'), text: topicSchema, count }),
  z.object({ source: z.literal('notes'), text: notesSchema, count }),
  z.object({
    source: z.literal('file'),
    fileId: idSchema,
    pages: pageRangeSchema.optional(),
    count,
  }),
]);
export type GenerateRequest = z.output<typeof generateRequestSchema>;
