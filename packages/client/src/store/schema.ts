import type { RefusalReason } from '@flashcard-quiz/core/api/routes/sync';
import type { FieldsOf, TableName } from '@flashcard-quiz/core/records/tables';
import type { Generated, Kysely } from 'kysely';

/** SQLite keeps booleans as 0 and 1. */
type Columns<Name extends TableName> = { id: string; stamps: string } & {
  [Field in keyof FieldsOf<Name>]: FieldsOf<Name>[Field] extends boolean
    ? 0 | 1
    : FieldsOf<Name>[Field];
};

export interface DeviceSchema {
  folder: Columns<'folder'>;
  deck: Columns<'deck'> & { search: string };
  card: Columns<'card'> & {
    search: string;
    rating: Generated<'none' | 'easy' | 'hard'>;
    ratedAt: Generated<number | null>;
  };
  studyDay: Columns<'studyDay'>;
  studySession: Columns<'studySession'>;
  review: Columns<'review'>;
  /** A view: the reviews that were not undone. */
  standingReview: Columns<'review'>;
  tutorMessage: Columns<'tutorMessage'>;
  tombstone: Columns<'tombstone'>;
  /** Counts of live cards, kept by triggers so that no list of decks reads the cards. */
  deckCount: { deckId: string; cards: number; easy: number; hard: number };
  outbox: { number: Generated<number>; tableName: TableName; rowId: string; change: string };
  /** Changes that the server did not take, kept until the student dismisses them. */
  refusal: {
    id: Generated<number>;
    reason: RefusalReason;
    tableName: TableName;
    text: string;
    at: number;
  };
  /** JSON values that never leave this device. */
  local: { key: string; value: string };
}

export type DeviceDatabase = Kysely<DeviceSchema>;
export type DeviceTable = keyof DeviceSchema;
