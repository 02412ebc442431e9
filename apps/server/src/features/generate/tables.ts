import type { ApiErrorCode } from '@flashcard-quiz/core/api/api-error';
import type { GenerationStatus } from '@flashcard-quiz/core/api/routes/generate';
import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { GenerateRequest } from '@flashcard-quiz/core/generation/generate-request';
import type { ColumnType, JSONColumnType } from 'kysely';

export interface GenerationTables {
  generations: {
    userId: string;
    /** Chosen by the caller, so that a retry names the same job. */
    id: string;
    /** Erased, with the student's text in it, when the job ends. */
    request: ColumnType<GenerateRequest | null, string, string | null>;
    status: GenerationStatus;
    error: ApiErrorCode | null;
    cards: JSONColumnType<DraftCard[]>;
    /** The one run that may write. A run that finds another's id here has been replaced. */
    runId: string | null;
    /** After this instant the job counts as lost and is queued again. Null once it has ended. */
    leaseEndsAt: number | null;
    crashes: number;
    createdAt: number;
  };
}
