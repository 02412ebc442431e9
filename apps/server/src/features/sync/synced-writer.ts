import { rulesOf, type FieldsOf, type TableName } from '@flashcard-quiz/core/records/tables';
import type { Fields, Row } from '@flashcard-quiz/core/sync/row';
import type { Db } from '../../db/schema';
import { EMPTY_HEAD, newMark, type Head } from './cursor';
import { readRows, upsertRows } from './rows';

const ROWS_PER_STATEMENT = 5000;

/** Writes one user's synced rows while holding that user's counter. */
export class SyncedWriter {
  constructor(
    /** The transaction. */
    readonly db: Db,
    readonly userId: string,
    public head: Head,
  ) {}

  /** Validates new rows and stamps them with `now`. Server-owned fields are given too. */
  async create<Name extends TableName>(
    table: Name,
    records: ({ id: string } & FieldsOf<Name>)[],
    now: number,
  ): Promise<void> {
    const rows = records.map(({ id, ...fields }) => ({
      id,
      fields: rulesOf(table).schema.parse(fields) as Fields,
      stamps: { '*': now },
    }));
    await this.save(table, rows);
  }

  read(table: TableName, ids: string[], key?: 'deckId') {
    return readRows(this.db, this.userId, table, ids, key);
  }

  /** Stores rows as they are, and so sends them to every device. */
  async save(table: TableName, rows: Row[]): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
      await upsertRows(this.db, this.userId, table, batch, this.head.sequence);
      this.head = { sequence: this.head.sequence + batch.length, mark: newMark() };
    }
  }
}

/**
 * The one way to write synced rows. It joins `db` if that is a transaction, else starts one. The
 * counter stays locked until the commit, so a user's sequence numbers become visible in order.
 */
export async function writeSynced<Result>(
  db: Db,
  userId: string,
  work: (writer: SyncedWriter) => Promise<Result>,
): Promise<Result> {
  if (!db.isTransaction) {
    return db.transaction().execute((transaction) => writeSynced(transaction, userId, work));
  }

  const before = await db
    .insertInto('syncCounters')
    .values({ userId, ...EMPTY_HEAD })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning(['sequence', 'mark'])
    .executeTakeFirstOrThrow();
  const writer = new SyncedWriter(db, userId, before);
  const result = await work(writer);
  if (writer.head === before) return result;

  await db
    .with('remembered', (query) => query.insertInto('syncHistory').values({ userId, ...before }))
    .updateTable('syncCounters')
    .set(writer.head)
    .where('userId', '=', userId)
    .execute();
  return result;
}
