import { rulesOf } from '../records/tables';
import type { Change } from './change';
import { stampOf, type Row, type Value } from './row';
import type { RowSet } from './row-set';

// Invariant: the same changes give the same rows in any order and however often they are applied,
// provided that a row's create comes before its updates.

export type MergeResult = 'merged' | 'missing_row' | 'missing_deck';

interface FieldWrite {
  table: Change['table'];
  id: string;
  field: string;
  value: Value;
  stamp: number;
}

export function applyChange(rows: RowSet, change: Change): MergeResult {
  const { table, id } = change;
  const exists = rows.get(table, id) !== undefined;
  if (!exists && change.op === 'update') return 'missing_row';

  const deckId = deckOfCard(rows, change);
  if (deckId && !rows.get('deck', deckId)) return 'missing_deck';

  if (!exists) {
    const fields = { ...rulesOf(table).serverOwned, ...change.fields } as Row['fields'];
    rows.set(table, { id, fields, stamps: change.stamps });
  }
  for (const write of fieldWrites(rows, change)) applyWrite(rows, write);
  noteRestoring(rows, change);
  return 'merged';
}

/** The lowest stamp with which the change beats everything that it would overwrite. */
export function winningStamp(rows: RowSet, change: Change): number {
  let stamp = 0;
  for (const { table, id, field } of fieldWrites(rows, change)) {
    const row = rows.get(table, id);
    if (row) stamp = Math.max(stamp, stampOf(row.stamps, field) + 1);
  }
  return stamp;
}

/** The change's own fields, and what they imply: work revives, and deleting unshares. */
function fieldWrites(rows: RowSet, change: Change): FieldWrite[] {
  const { table, id, fields, stamps } = change;
  const { editable } = rulesOf(table);
  const writes: FieldWrite[] = [];
  for (const field of editable) {
    const value = fields[field];
    if (value !== undefined)
      writes.push({ table, id, field, value, stamp: stampOf(stamps, field) });
  }

  const workStamp = textStamp(table, change);
  if (workStamp !== undefined) {
    const revival = { field: 'deletedAt', value: null, stamp: workStamp };
    if (!('deletedAt' in fields)) writes.push({ table, id, ...revival });
    const deckId = deckOfCard(rows, change);
    if (deckId) writes.push({ table: 'deck', id: deckId, ...revival });
  }

  if (table === 'deck' && typeof fields.deletedAt === 'number') {
    const stamp = stampOf(stamps, 'deletedAt');
    writes.push({ table, id, field: 'visibility', value: 'private', stamp });
  }
  return writes;
}

function applyWrite(rows: RowSet, { table, id, field, value, stamp }: FieldWrite): void {
  const row = rows.get(table, id);
  if (!row) return;
  const current = stampOf(row.stamps, field);
  if (stamp < current) return;
  if (stamp === current && !winsTie(value, row.fields[field] ?? null)) return;
  rows.set(table, {
    id,
    fields: { ...row.fields, [field]: value },
    stamps: { ...row.stamps, [field]: stamp },
  });
}

/** Restoring a deck asks for all its cards back, even after a purge. Reviving it by an edit does not. */
function noteRestoring(rows: RowSet, { table, op, id, fields, stamps }: Change): void {
  const row = rows.get(table, id);
  const restores = op === 'update' && fields.deletedAt === null;
  const restored = restores ? stampOf(stamps, 'deletedAt') : stamps.restored;
  if (row && restored !== undefined && restored > (row.stamps.restored ?? 0)) {
    rows.set(table, { ...row, stamps: { ...row.stamps, restored } });
  }
}

/** Any fixed order would converge. In this one "not deleted" and "private" win. */
function winsTie(incoming: Value, current: Value): boolean {
  if (current === null) return false;
  return incoming === null || String(incoming) < String(current);
}

/** When text was last written, if the row or change holds any. */
export function textStamp(table: Change['table'], { fields, stamps }: Row): number | undefined {
  const text = (rulesOf(table).revivedBy ?? []).filter((field) => field in fields);
  return text.length > 0 ? Math.max(...text.map((field) => stampOf(stamps, field))) : undefined;
}

export function deckOfCard(rows: RowSet, change: Change): string | undefined {
  if (change.table !== 'card') return undefined;
  const { deckId } = (rows.get('card', change.id) ?? change).fields;
  return typeof deckId === 'string' ? deckId : undefined;
}
