import { Kysely, Migrator } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Connection } from './connection';
import { openEmbedded } from './embedded';
import { MIGRATIONS } from './migration-table';
import { connectPostgres } from './postgres';
import type { Db, Tables } from './schema';

export function connect({ databaseUrl, dataDir }: Config, log: Logger): Promise<Connection> {
  return databaseUrl ? connectPostgres(databaseUrl, log) : openEmbedded(dataDir);
}

/** Brings the schema up to date. Destroying the result closes the connection. */
export async function openDatabase({ dialect }: Connection): Promise<Db> {
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await db.destroy();
    const { message } = error as Error;
    throw new Error(`Couldn't bring the database up to date: ${message}`, { cause: error });
  }
  return db;
}
