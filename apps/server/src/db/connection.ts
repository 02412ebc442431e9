import type { Dialect } from 'kysely';
import pg from 'pg';

/** What the embedded database and a Postgres server have in common. */
export interface Connection {
  dialect: Dialect;
  /** For the job queue. Without values, the text may hold several statements. */
  executeSql: (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>;
  /** The embedded database was not closed last time, so it may have lost its latest writes. */
  stoppedUncleanly: boolean;
}

const { INT8, NUMERIC, DATE } = pg.types.builtins;

/** Left alone, the two drivers disagree on counts and sums, and shift days into a time zone. */
export const TYPE_PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
};
