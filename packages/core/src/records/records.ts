import * as z from 'zod';
import { LIMITS } from '../limits';
import { requiredText, storableText } from '../text/storable';

export const idSchema = z.uuid().lowercase();
/** Milliseconds since 1970, up to the last that a `Date` can hold. */
export const instantSchema = z.int().min(0).max(8.64e15);

export const folderSchema = z.object({
  name: requiredText(LIMITS.folderName),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export const deckSchema = z.object({
  title: requiredText(LIMITS.deckTitle),
  topic: storableText(LIMITS.deckTopic),
  folderId: idSchema.nullable(),
  starred: z.boolean(),
  visibility: z.enum(['private', 'shared']),
  strictSpelling: z.boolean(),
  sourceType: z.enum(['manual', 'ai_topic', 'ai_notes', 'ai_file', 'copy']),
  copiedFromDeckId: idSchema.nullable(),
  copyCount: z.int32().min(0),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export const cardSchema = z.object({
  deckId: idSchema,
  front: requiredText(LIMITS.cardSide),
  back: requiredText(LIMITS.cardSide),
  /** Fractional, so that moving one card changes one row. Ties are broken by id. */
  position: z.number(),
  sourcePage: z.int32().positive().nullable(),
  sourceQuote: storableText(LIMITS.sourceQuote).nullable(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export const studySessionSchema = z.object({
  deckId: idSchema,
  mode: z.enum(['flashcard', 'quiz']),
  /** JSON: what another device needs, besides the session's reviews, to carry on. */
  plan: storableText(LIMITS.sessionPlan).nullable(),
  localDate: z.iso.date(),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
});

/** One flashcard rating, one quiz answer, or the undoing of an earlier review. */
export const reviewSchema = z.object({
  cardId: idSchema,
  sessionId: idSchema,
  at: instantSchema,
  result: z.enum(['easy', 'hard', 'correct', 'wrong', 'undo']),
  questionType: z.enum(['mc', 'tf', 'fill']).nullable(),
  answer: storableText(LIMITS.cardSide).nullable(),
  undoes: idSchema.nullable(),
});

/** Kept apart from sessions, so that the streak outlives the decks that earned it. */
export const studyDaySchema = z.object({ date: z.iso.date() });

export const tutorMessageSchema = z.object({
  deckId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: storableText(LIMITS.tutorReply),
  createdAt: instantSchema,
});

/** What is left of a purged row, under the same id. Its stamps tell late work from a stale copy. */
export const tombstoneSchema = z.object({
  kind: z.enum(['folder', 'deck', 'card']),
  /** A card's deck. */
  deckId: idSchema.nullable(),
  /** The stamp of the latest text that the purge erased. */
  editedAt: instantSchema,
  /** The stamp of the deletion. */
  removedAt: instantSchema,
  /** The card itself was never deleted: it went with its deck. */
  withDeck: z.boolean(),
});

export type Folder = { id: string } & z.infer<typeof folderSchema>;
export type Deck = { id: string } & z.infer<typeof deckSchema>;
export type Card = { id: string } & z.infer<typeof cardSchema>;
export type StudySession = { id: string } & z.infer<typeof studySessionSchema>;
export type Review = { id: string } & z.infer<typeof reviewSchema>;
export type TutorMessage = { id: string } & z.infer<typeof tutorMessageSchema>;
