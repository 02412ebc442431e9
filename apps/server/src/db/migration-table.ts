import type { Migration } from 'kysely';
import * as accounts from './migrations/accounts';
import * as generation from './migrations/generation';
import * as plans from './migrations/plans';
import * as reports from './migrations/reports';
import * as sync from './migrations/sync';

/** Applied in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-sync': sync,
  '003-generation': generation,
  '004-plans': plans,
  '004-reports': reports,
};
