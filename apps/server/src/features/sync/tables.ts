import type { FieldsOf, TableName } from '@flashcard-quiz/core/records/tables';
import type { Stamps } from '@flashcard-quiz/core/sync/row';

export interface SyncColumns {
  userId: string;
  id: string;
  /** The user's counter when the row was last written. No two of a user's rows share one. */
  sequence: number;
  /** The length of its fields as JSON, so that a page can be measured without reading them. */
  size: number;
  stamps: Stamps;
}

interface Head {
  userId: string;
  sequence: number;
  mark: string;
}

/** The synced tables are keyed by `(userId, id)`. Write them only through `writeSynced`. */
export type SyncTables = { [Name in TableName]: SyncColumns & FieldsOf<Name> } & {
  syncCounters: Head;
  /** Each earlier state of the counter. */
  syncHistory: Head;
  /** Each device's latest push. */
  syncReceipts: {
    userId: string;
    device: string;
    first: number;
    count: number;
    digest: string;
    refusals: string;
  };
};
