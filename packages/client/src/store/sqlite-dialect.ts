import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

/** All that the client needs from expo-sqlite or better-sqlite3. */
export interface SqliteConnection {
  all(sql: string, parameters: readonly unknown[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/**
 * Lends the one connection to one caller at a time: on a shared connection, an overlapping
 * transaction would silently roll back unrelated writes.
 */
function exclusiveDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async <Result>({ sql, parameters }: CompiledQuery) => ({
      rows: (await sqlite.all(sql, parameters)) as Result[],
    }),
    streamQuery() {
      throw new Error('The device database does not stream');
    },
  };
  const run = async (sql: string) => void (await connection.executeQuery(CompiledQuery.raw(sql)));
  let lastInLine = Promise.resolve();
  let release = () => {};

  async function acquireConnection() {
    const previous = lastInLine;
    let done = () => {};
    lastInLine = new Promise((resolve) => (done = resolve));
    await previous;
    release = done;
    return connection;
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection,
    releaseConnection: () => Promise.resolve(release()),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already, and its complaint would hide the real error.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    async destroy() {
      await acquireConnection();
      await sqlite.close().finally(release);
    },
  };
}

export function sqliteDialect(sqlite: SqliteConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => exclusiveDriver(sqlite),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
