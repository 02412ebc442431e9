import type * as z from 'zod';
import { cardSchema, deckSchema, folderSchema } from '../records/records';

export const folderFormSchema = folderSchema.pick({ name: true });
export const cardSidesSchema = cardSchema.pick({ front: true, back: true });
export const deckDetailsSchema = deckSchema.pick({
  title: true,
  topic: true,
  folderId: true,
  visibility: true,
  strictSpelling: true,
});

export type CardSides = z.infer<typeof cardSidesSchema>;
export type DeckDetails = z.infer<typeof deckDetailsSchema>;

export const BLANK_DECK: DeckDetails = {
  title: '',
  topic: '',
  folderId: null,
  visibility: 'private',
  strictSpelling: false,
};
