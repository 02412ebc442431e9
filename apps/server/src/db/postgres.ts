import { SECOND } from '@flashcard-quiz/core/time';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { TYPE_PARSERS, type Connection } from './connection';

export async function connectPostgres(url: string, log: Logger): Promise<Connection> {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(TYPE_PARSERS)) {
    types.setTypeParser(Number(type), parse);
  }
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10 * SECOND });

  // An unheard error event ends the process. The pool hears only its idle clients.
  pool.on('error', (error) => log.warn(`Lost a database connection: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => {}));

  await pool.query('select 1').catch(async (cause: NodeJS.ErrnoException) => {
    await pool.end();
    throw new Error(`Couldn't connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
  return {
    dialect: new PostgresDialect({ pool }),
    executeSql: (text, values) => pool.query(text, values),
    stoppedUncleanly: false,
  };
}
