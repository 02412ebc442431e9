import type { Clock } from '@flashcard-quiz/core/time';
import { Kysely } from 'kysely';
import { readLocal, writeLocal } from './local-values';
import { migrate } from './migrations';
import type { DeviceDatabase, DeviceSchema, DeviceTable } from './schema';
import { sqliteDialect, type SqliteConnection } from './sqlite-dialect';
import { Writer } from './writer';

export type ChangeListener = (tables: ReadonlySet<DeviceTable>) => void;

const SERVER_OFFSET = 'serverOffset';

/** The device's database. Reads use `db`; every write goes through `write`. */
export class Store {
  private readonly listeners = new Set<ChangeListener>();

  private constructor(
    readonly db: DeviceDatabase,
    private readonly clock: Clock,
    private readonly queuesChanges: boolean,
    private serverOffset: number,
  ) {}

  static async open(sqlite: SqliteConnection, clock: Clock, queuesChanges: boolean) {
    const db = new Kysely<DeviceSchema>({ dialect: sqliteDialect(sqlite) });
    await migrate(db);
    return new Store(db, clock, queuesChanges, (await readLocal<number>(db, SERVER_OFFSET)) ?? 0);
  }

  /** The device's time, corrected by the last known distance to the server's. */
  now(): number {
    return Math.round(this.clock() + this.serverOffset);
  }

  async learnServerTime(writer: Writer, serverTime: number): Promise<void> {
    this.serverOffset = serverTime - this.clock();
    await writeLocal(writer.db, SERVER_OFFSET, this.serverOffset);
  }

  /**
   * Runs `work` in one transaction, then tells listeners which tables changed. Inside it, read
   * through `writer.db`: the store's own `db` waits for the transaction to end.
   */
  async write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result> {
    const touched = new Set<DeviceTable>();
    const result = await this.db
      .transaction()
      .execute((db) => work(new Writer(db, this.now(), this.queuesChanges, touched)));
    if (touched.size > 0) for (const listener of this.listeners) listener(touched);
    return result;
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.db.destroy();
  }
}
