import { TABLE_NAMES, type TableName } from '../records/tables';
import type { Change } from './change';
import type { Row } from './row';

export type FetchRows = (table: TableName, ids: string[]) => Promise<Row[]>;

type Target = Pick<Change, 'table' | 'id'> & Partial<Pick<Change, 'fields'>>;

/** The rows that a batch of changes can touch, merged in memory and then saved table by table. */
export class RowSet {
  private readonly rows = new Map<string, Row>();
  private readonly changedRows = new Map<TableName, Map<string, Row>>();

  static async load(changes: readonly Target[], fetchRows: FetchRows): Promise<RowSet> {
    const set = new RowSet();
    const deckIds: string[] = [];
    // Children first, because a card tells which deck its edit may revive.
    for (const table of [...TABLE_NAMES].reverse()) {
      const own = changes.filter((change) => change.table === table);
      const ids = new Set([...own.map(({ id }) => id), ...(table === 'deck' ? deckIds : [])]);
      if (ids.size === 0) continue;
      const found = await fetchRows(table, [...ids]);
      for (const row of found) set.rows.set(table + row.id, row);
      if (table !== 'card') continue;
      for (const { fields } of [...found, ...own]) {
        if (typeof fields?.deckId === 'string') deckIds.push(fields.deckId);
      }
    }
    return set;
  }

  get(table: TableName, id: string): Row | undefined {
    return this.rows.get(table + id);
  }

  set(table: TableName, row: Row): void {
    this.rows.set(table + row.id, row);
    const changed = this.changedRows.get(table) ?? new Map<string, Row>();
    this.changedRows.set(table, changed.set(row.id, row));
  }

  /** Parents before their children. */
  changed(): [TableName, Row[]][] {
    return TABLE_NAMES.flatMap((table) => {
      const changed = this.changedRows.get(table);
      return changed ? [[table, [...changed.values()]]] : [];
    });
  }
}
