import * as z from 'zod';
import { LIMITS } from '../limits';
import { requiredText } from '../text/storable';

/** Pasted notes have no pages, so they cite page null. */
export const draftCardSchema = z.object({
  front: requiredText(LIMITS.cardSide),
  back: requiredText(LIMITS.cardSide),
  source: z
    .object({ page: z.int().positive().nullable(), quote: requiredText(LIMITS.sourceQuote) })
    .optional(),
});

/** A card that was made for the student and is not in a deck yet. */
export type DraftCard = z.infer<typeof draftCardSchema>;
