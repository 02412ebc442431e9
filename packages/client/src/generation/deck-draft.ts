import type { ApiErrorCode } from '@flashcard-quiz/core/api/api-error';
import type { GenerationStatus } from '@flashcard-quiz/core/api/routes/generate';
import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { GenerateRequest } from '@flashcard-quiz/core/generation/generate-request';
import { readLocal } from '../store/local-values';
import type { DeviceDatabase } from '../store/schema';
import type { Writer } from '../store/writer';

/** Cards under review, kept on this device until they are saved into a deck or discarded. */
export interface DeckDraft {
  /** Also the request id of its job. */
  id: string;
  title: string;
  /** What the AI was asked. Null for Quick cards. */
  request: GenerateRequest | null;
  /** `unconfirmed` until the server is known to have the request. */
  status: GenerationStatus | 'unconfirmed';
  error?: ApiErrorCode;
  /** How many cards the job has delivered, whatever the student did with them. */
  received: number;
  /** Only ever appended to, so an index names a card for good. */
  cards: (DraftCard & { removed?: boolean })[];
  createdAt: number;
}

const PREFIX = 'draft:generated:';

export const keptCards = ({ cards }: DeckDraft) =>
  cards.map((card, index) => ({ ...card, index })).filter(({ removed }) => !removed);

export const readDraft = async (db: DeviceDatabase, id: string) =>
  (await readLocal<DeckDraft>(db, PREFIX + id)) ?? null;

/** Newest first. */
export async function readDrafts(db: DeviceDatabase): Promise<DeckDraft[]> {
  const rows = await db
    .selectFrom('local')
    .select('value')
    .where('key', 'like', `${PREFIX}%`)
    .execute();
  return rows
    .map(({ value }) => JSON.parse(value) as DeckDraft)
    .sort((a, b) => b.createdAt - a.createdAt);
}

export const writeDraft = (writer: Writer, draft: DeckDraft) =>
  writer.setLocal(PREFIX + draft.id, draft);

export const removeDraft = (writer: Writer, id: string) => writer.setLocal(PREFIX + id, undefined);
