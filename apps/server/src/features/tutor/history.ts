import type { Db } from '../../db/schema';
import { writeSynced } from '../sync/synced-writer';

export function newestMessages(db: Db, userId: string, deckId: string) {
  return db
    .selectFrom('tutorMessage')
    .select(['role', 'text', 'createdAt'])
    .where((row) => row.and({ userId, deckId }))
    .orderBy('createdAt', 'desc');
}

export function findReply(db: Db, userId: string, id: string) {
  return db
    .selectFrom('tutorMessage')
    .select(['deckId', 'text', 'createdAt'])
    .where((row) => row.and({ userId, id, role: 'assistant' }))
    .executeTakeFirst();
}

interface Exchange {
  deckId: string;
  ids: { question: string; reply: string };
  question: string;
  reply: string;
}

/** A question is saved only with its reply, so history is whole pairs, even when two overlap. */
export function saveExchange(db: Db, userId: string, exchange: Exchange, now: number) {
  const { deckId, ids, question, reply } = exchange;
  return writeSynced(db, userId, async (writer) => {
    const last = await newestMessages(writer.db, userId, deckId).limit(1).executeTakeFirst();
    const at = Math.max(now, (last?.createdAt ?? 0) + 1);
    await writer.create(
      'tutorMessage',
      [
        { id: ids.question, deckId, role: 'user', text: question, createdAt: at },
        { id: ids.reply, deckId, role: 'assistant', text: reply, createdAt: at + 1 },
      ],
      now,
    );
  });
}
