import type { ReportReason, TutorQuestion } from '@flashcard-quiz/core/api/routes/tutor';
import type { TutorMessage } from '@flashcard-quiz/core/records/records';
import { fold } from '@flashcard-quiz/core/text/fold';
import { sql } from 'kysely';
import type { Device } from '../device';
import { readReply, type Listener } from './read-reply';

/** Asking again with the same ids never costs a second use. */
export type Question = TutorQuestion & Required<Pick<TutorQuestion, 'ids'>>;
export type ChatMessage = Pick<TutorMessage, 'id' | 'role' | 'text'>;

export function createTutor({ store, api }: Device, sync: { syncNow(): Promise<void> }) {
  const cardsOf = (deckId: string) =>
    store.db
      .selectFrom('card')
      .select(['id', 'front', 'rating'])
      .where((row) => row.and({ deckId }))
      .where('deletedAt', 'is', null);

  /** Stands in for the server's rows, which have the same ids and replace these when they sync. */
  function keep({ deckId, ids, message }: Question, reply: string) {
    return store.write(async (writer) => {
      const history = writer.db.selectFrom('tutorMessage').where('deckId', '=', deckId);
      if (await history.select('id').where('id', '=', ids.reply).executeTakeFirst()) return;
      const last = await history
        .select('createdAt')
        .orderBy('createdAt', 'desc')
        .limit(1)
        .executeTakeFirst();
      const at = Math.max(writer.now, (last?.createdAt ?? 0) + 1);
      const row = (id: string, role: string, text: string, createdAt: number) => ({
        id,
        fields: { deckId, role, text, createdAt },
        stamps: { '*': 0 },
      });
      await writer.save('tutorMessage', [
        row(ids.question, 'user', message, at),
        row(ids.reply, 'assistant', reply, at + 1),
      ]);
    });
  }

  return {
    /** The newest `count` messages, oldest first. */
    async messages(deckId: string, count: number): Promise<ChatMessage[]> {
      const newest = await store.db
        .selectFrom('tutorMessage')
        .select(['id', 'role', 'text'])
        .where('deckId', '=', deckId)
        .orderBy('createdAt', 'desc')
        .limit(count)
        .execute();
      return newest.reverse();
    },

    card: async (deckId: string, id: string) =>
      (await cardsOf(deckId).where('id', '=', id).executeTakeFirst()) ?? null,

    /** Cards to ask about, in review order. */
    cardsToAsk: (deckId: string, search: string, count: number) =>
      cardsOf(deckId)
        .where(sql`instr(search, ${fold(search)})`, '>', 0)
        .orderBy(sql`case rating when 'hard' then 0 when 'none' then 1 else 2 end`)
        .orderBy('position')
        .limit(count)
        .execute(),

    /** Gives the reply, which is empty if the student stopped it before it began. */
    async ask(question: Question, listener: Listener): Promise<string> {
      // The tutor reads the server's copy of the deck.
      const stopped = new Promise((resolve) => listener.signal.addEventListener('abort', resolve));
      await Promise.race([sync.syncNow(), stopped]);
      const reply = await readReply(api, question, listener);
      if (reply) await keep(question, reply);
      return reply;
    },

    report: (messageId: string, reason: ReportReason) =>
      api.call('reportTutorReply', { messageId, reason }),
  };
}
