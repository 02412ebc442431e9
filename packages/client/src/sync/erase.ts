import type { TableName } from '@flashcard-quiz/core/records/tables';
import { idsOf } from '@flashcard-quiz/core/sync/row';
import { PURGED_KINDS, purgeCutoff } from '@flashcard-quiz/core/sync/tombstone';
import { jsonList } from '../store/json-list';
import { refreshRatings } from '../store/ratings';
import type { Writer } from '../store/writer';

/** Removes rows for good, with all that hangs on them. Study days stay. */
export async function erase(writer: Writer, table: TableName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const { db } = writer;
  const listed = jsonList(ids);

  if (table === 'deck') {
    await erase(writer, 'card', await cardsOfDecks(writer, ids));
    for (const child of ['studySession', 'tutorMessage', 'deckCount'] as const) {
      await db.deleteFrom(child).where('deckId', 'in', listed).execute();
      writer.touch(child);
    }
  }
  if (table === 'card') {
    await db.deleteFrom('review').where('cardId', 'in', listed).execute();
    writer.touch('review');
  }
  if (table === 'review') {
    const reviews = db.deleteFrom('review').where('id', 'in', listed).returning('cardId');
    const cardIds = (await reviews.execute()).map(({ cardId }) => cardId);
    await refreshRatings(db, cardIds);
    writer.touch('card');
  } else {
    await db.deleteFrom(table).where('id', 'in', listed).execute();
  }
  writer.touch(table);
}

export async function cardsOfDecks({ db }: Writer, deckIds: string[]): Promise<string[]> {
  const cards = db.selectFrom('card').select('id').where('deckId', 'in', jsonList(deckIds));
  return idsOf(await cards.execute());
}

/** Without an account there is no server to do it. */
export async function purgeOwnTrash(writer: Writer): Promise<void> {
  for (const kind of PURGED_KINDS) {
    const expired = await writer.db
      .selectFrom(kind)
      .select('id')
      .where('deletedAt', '<', purgeCutoff(writer.now))
      .execute();
    await erase(writer, kind, idsOf(expired));
  }
}
