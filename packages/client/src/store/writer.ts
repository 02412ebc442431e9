import type { NewRecord, RecordEdit, TableName } from '@flashcard-quiz/core/records/tables';
import { changeSchema, type Change } from '@flashcard-quiz/core/sync/change';
import { applyChange, winningStamp } from '@flashcard-quiz/core/sync/merge';
import type { Fields, Row } from '@flashcard-quiz/core/sync/row';
import { RowSet } from '@flashcard-quiz/core/sync/row-set';
import { sql } from 'kysely';
import { writeLocal } from './local-values';
import { readRows, saveRows } from './rows';
import type { DeviceDatabase, DeviceTable } from './schema';

/** The row was erased for good while the student still had it on screen. */
export class MissingRowError extends Error {}

/** One transaction: a change is validated, applied and queued together, or not at all. */
export class Writer {
  constructor(
    readonly db: DeviceDatabase,
    readonly now: number,
    private readonly queuesChanges: boolean,
    private readonly touched: Set<DeviceTable>,
  ) {}

  async create<Name extends TableName>(table: Name, records: NewRecord<Name>[]): Promise<void> {
    await this.edit(table, 'create', records);
  }

  /** Fields that already have the given value are left out, so they overwrite nobody's edit. */
  async update<Name extends TableName>(table: Name, edits: RecordEdit<Name>[]): Promise<void> {
    await this.edit(table, 'update', edits);
  }

  async setLocal(key: string, value: unknown): Promise<void> {
    await writeLocal(this.db, key, value);
    this.touch('local');
  }

  /** Applies and queues changes that were stamped elsewhere. */
  async merge(changes: Change[]): Promise<void> {
    await this.mergeInto(await this.rowsOf(changes), changes);
  }

  /** Stores rows as they are, without queueing them. */
  async save(table: TableName, rows: Row[]): Promise<void> {
    await saveRows(this.db, table, rows);
    this.touch(table);
    if (table === 'review') this.touch('card');
  }

  /** Announces a table that was written through `db` directly. */
  touch(table: DeviceTable): void {
    this.touched.add(table);
  }

  private rowsOf(changes: Change[]): Promise<RowSet> {
    return RowSet.load(changes, (table, ids) => readRows(this.db, table, ids));
  }

  private async edit(table: TableName, op: Change['op'], records: { id: string }[]) {
    const stamps = { '*': this.now };
    const drafts = records.map(({ id, ...fields }): Change => ({ table, op, id, fields, stamps }));
    const rows = await this.rowsOf(drafts);

    // All stamps are chosen before any change is applied, so a large batch does not run ahead of the clock.
    const changes = drafts
      .map((draft) => ({ ...draft, fields: differing(draft.fields, rows.get(table, draft.id)) }))
      .filter(({ fields }) => Object.keys(fields).length > 0)
      .map((draft) =>
        changeSchema.parse({
          ...draft,
          stamps: { '*': Math.max(this.now, winningStamp(rows, draft)) },
        }),
      );
    await this.mergeInto(rows, changes);
  }

  private async mergeInto(rows: RowSet, changes: Change[]): Promise<void> {
    for (const change of changes) {
      if (applyChange(rows, change) !== 'merged')
        throw new MissingRowError(`${change.table} ${change.id}`);
    }
    for (const [name, changed] of rows.changed()) await this.save(name, changed);
    await this.queue(changes);
  }

  /** Queues changes that the rows already show. */
  async queue(changes: Change[]): Promise<void> {
    if (!this.queuesChanges || changes.length === 0) return;
    await sql`
      insert into outbox (tableName, rowId, change)
      select value ->> 'table', value ->> 'id', value from json_each(${JSON.stringify(changes)})
      order by key`.execute(this.db);
    this.touch('outbox');
  }
}

function differing(fields: Partial<Fields>, row: Row | undefined): Fields {
  const kept: Fields = {};
  for (const [field, value] of Object.entries(fields)) {
    if (value !== undefined && value !== row?.fields[field]) kept[field] = value;
  }
  return kept;
}
