import type { TableName } from '@flashcard-quiz/core/records/tables';
import { byId, idsOf, stampOf, type Row } from '@flashcard-quiz/core/sync/row';
import {
  outlives,
  PURGED_KINDS,
  purgeCutoff,
  tombstoneOf,
  type PurgedKind,
  type Tombstone,
} from '@flashcard-quiz/core/sync/tombstone';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { writeSynced, type SyncedWriter } from './synced-writer';

/** Erases what has had its days in the Trash, one account at a time. */
export async function purgeTrash(db: Db, now: number, stopping?: AbortSignal): Promise<void> {
  const expired = (from: Db, kind: PurgedKind) =>
    from.selectFrom(kind).where('deletedAt', '<', purgeCutoff(now));

  for (const kind of PURGED_KINDS) {
    for (const { userId } of await expired(db, kind).select('userId').distinct().execute()) {
      stopping?.throwIfAborted();
      await writeSynced(db, userId, async (writer) => {
        // Asked again under the lock, because a push may have restored some.
        const own = await expired(writer.db, kind)
          .where('userId', '=', userId)
          .select('id')
          .execute();
        const rows = await writer.read(kind, idsOf(own));
        const tombstones = rows.map((row) => tombstoneOf(kind, row));
        await erase(writer, kind, tombstones);
      });
    }
  }
}

/**
 * Repeats the purges that a restored database has forgotten, from the tombstones that a device
 * kept. A row that was worked on since stays, and the device gets it back.
 */
export async function takeTombstones(writer: SyncedWriter, sent: Row[]): Promise<void> {
  const known = byId(await writer.read('tombstone', idsOf(sent)));
  const forgotten = [...byId(sent as Tombstone[]).values()].filter(({ id }) => !known.has(id));

  for (const kind of PURGED_KINDS) {
    const tombstones = forgotten.filter(({ fields }) => fields.kind === kind);
    const rows = byId(await writer.read(kind, idsOf(tombstones)));
    const deckIds = tombstones.flatMap(({ fields }) => fields.deckId ?? []);
    const decks = byId(await writer.read('deck', deckIds));
    const cards = kind === 'deck' ? await writer.read('card', [...rows.keys()], 'deckId') : [];
    const liveCards = cards.filter(({ fields }) => fields.deletedAt === null);
    const decksWithWork = new Set(liveCards.map(({ fields }) => fields.deckId));

    const stays = (tombstone: Tombstone) => {
      const row = rows.get(tombstone.id);
      if (!row) return false;
      // Deleted anew, so it has new days in the Trash.
      if (stampOf(row.stamps, 'deletedAt') > tombstone.fields.removedAt) return true;
      if (row.fields.deletedAt === null && decksWithWork.has(row.id)) return true;
      return outlives(row, tombstone, decks.get(String(row.fields.deckId)));
    };
    const doomed = tombstones.filter((tombstone) => !stays(tombstone));
    await erase(writer, kind, doomed);
  }
}

/** Study days stay, so the streak does. */
async function erase(writer: SyncedWriter, kind: PurgedKind, tombstones: Tombstone[]) {
  if (tombstones.length === 0) return;
  const ids = idsOf(tombstones);
  const remove = (table: TableName, key: string) =>
    sql`
      delete from ${sql.table(table)}
      where "userId" = ${writer.userId} and ${sql.ref(key)} = any(${ids}::uuid[])`.execute(
      writer.db,
    );

  if (kind === 'deck') {
    const decks = byId(await writer.read('deck', ids));
    const cards = (await writer.read('card', ids, 'deckId')).map((card) =>
      tombstoneOf('card', card, decks.get(String(card.fields.deckId))),
    );
    await erase(writer, 'card', cards);
    await remove('studySession', 'deckId');
    await remove('tutorMessage', 'deckId');
  }
  if (kind === 'card') await remove('review', 'cardId');
  await remove(kind, 'id');
  await writer.save('tombstone', tombstones);
}
