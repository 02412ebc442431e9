import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import type { ColumnType } from 'kysely';

export interface FileTables {
  uploadedFiles: {
    userId: string;
    id: string;
    status: 'uploaded' | 'parsed' | 'failed';
    /** The path below the uploads folder. */
    storageKey: string;
    mime: string | null;
    sizeBytes: number;
    /** The text that was read from it. */
    pages: ColumnType<SourcePage[] | null, never, string>;
    createdAt: number;
  };
}
