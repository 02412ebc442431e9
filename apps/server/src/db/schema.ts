import type { Kysely } from 'kysely';
import type { AccountTables } from '../features/accounts/tables';

/** Instants are bigint milliseconds. A user's rows have a `userId` that cascades on delete. */
export type Tables = AccountTables;

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;
