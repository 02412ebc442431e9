import type { SqliteConnection } from '@flashcard-quiz/client/store/sqlite-dialect';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export async function openDatabase(name: string): Promise<SqliteConnection> {
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  // The web build has no write-ahead log and ignores this.
  await db.execAsync('pragma journal_mode = wal');
  return {
    all: (sql, parameters) => db.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => db.closeAsync(),
  };
}

/** It must be closed first. */
export const deleteDatabase = (name: string) => deleteDatabaseAsync(name);

/** Only the website has other tabs. */
export const watchOtherTabs: (listener: () => void) => () => void = () => () => {};
