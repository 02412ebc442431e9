import { FolderInUseError } from '../db/folder-lock';
import type { Db } from '../db/schema';

/** Runs an operator's command on the server's database. Imports late, so `--help` stays quick. */
export async function withDatabase<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
  const { pino } = await import('pino');
  const { readConfig } = await import('../config');
  const { connect, openDatabase } = await import('../db/database');
  const { startNewEpoch } = await import('../features/sync/cursor');

  const config = readConfig(process.env);
  const connection = await connect(config, pino({ level: config.logLevel })).catch(
    (cause: unknown) => {
      if (!(cause instanceof FolderInUseError)) throw cause;
      throw new Error(
        'A running server holds the embedded database. Stop it and run this again, or use DATABASE_URL.',
        { cause },
      );
    },
  );
  const db = await openDatabase(connection);
  try {
    // Closing cleanly would hide the crash from the server's next start.
    if (connection.stoppedUncleanly) await startNewEpoch(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
