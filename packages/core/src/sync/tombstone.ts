import { LIMITS } from '../limits';
import type { FieldsOf } from '../records/tables';
import { DAY } from '../time';
import { textStamp } from './merge';
import { stampOf, type Row } from './row';

// Invariant: the tombstones of a deck's cards come before the deck's own, on every path. So a card
// that is still there when its deck's tombstone arrives is one that the purge never saw.

export type Tombstone = Row & { fields: FieldsOf<'tombstone'> };
export type PurgedKind = Tombstone['fields']['kind'];

/** Children before their parents. */
export const PURGED_KINDS = ['card', 'deck', 'folder'] as const satisfies PurgedKind[];

/** Rows deleted before this have had their time in the Trash. */
export function purgeCutoff(now: number): number {
  return now - LIMITS.trashDays * DAY;
}

/** `deck` is given for a card that is purged with it. */
export function tombstoneOf(kind: PurgedKind, row: Row, deck?: Row): Tombstone {
  const deleted = deck && row.fields.deletedAt === null ? deck : row;
  const removedAt = stampOf(deleted.stamps, 'deletedAt');
  const editedAt = textStamp(kind, row) ?? 0;
  const deckId = kind === 'card' ? String(row.fields.deckId) : null;
  return {
    id: row.id,
    fields: { kind, deckId, editedAt, removedAt, withDeck: deleted !== row },
    stamps: { '*': removedAt },
  };
}

/** For a card that reached the server only after its deck was purged. */
export function unseenCardTombstone(id: string, deckTombstone: Tombstone): Tombstone {
  const { id: deckId, fields, stamps } = deckTombstone;
  return { id, fields: { ...fields, kind: 'card', deckId, editedAt: 0, withDeck: true }, stamps };
}

/** Whether the row holds text, or a wish to restore it, that the purge knew nothing of. */
export function outlives(row: Row, { fields: purge }: Tombstone, deck?: Row): boolean {
  if (row.fields.deletedAt !== null) return false;
  const editedAt = textStamp(purge.kind, row) ?? 0;
  const restoredAt = Math.max(
    row.stamps.restored ?? 0,
    (purge.withDeck ? deck?.stamps.restored : undefined) ?? 0,
  );
  const deckDeletedSince =
    deck !== undefined &&
    deck.fields.deletedAt !== null &&
    stampOf(deck.stamps, 'deletedAt') > Math.max(editedAt, restoredAt, purge.removedAt);
  return !deckDeletedSince && (editedAt > purge.editedAt || restoredAt > purge.removedAt);
}
