import Database from 'better-sqlite3';
import type { SqliteConnection } from './sqlite-dialect';

/** The device database in Node, for tests, simulations and benchmarks. */
export function openNodeSqlite(path = ':memory:'): SqliteConnection {
  const db = new Database(path);
  db.pragma('journal_mode = wal');
  return {
    all: (sql, parameters) =>
      new Promise((resolve) => {
        const statement = db.prepare(sql);
        if (statement.reader) return resolve(statement.all(parameters));
        statement.run(parameters);
        resolve([]);
      }),
    close: () => Promise.resolve(void db.close()),
  };
}
