import type { Kysely } from 'kysely';
import type { AccountTables } from '../features/accounts/tables';
import type { BillingTables } from '../features/billing/tables';
import type { FileTables } from '../features/files/tables';
import type { GenerationTables } from '../features/generate/tables';
import type { QuotaTables } from '../features/quota/tables';
import type { ReportTables } from '../features/reports/tables';
import type { SyncTables } from '../features/sync/tables';

/** Instants are bigint milliseconds. A user's rows have a `userId` that cascades on delete. */
export type Tables = AccountTables &
  SyncTables &
  BillingTables &
  QuotaTables &
  ReportTables &
  FileTables &
  GenerationTables;

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;
