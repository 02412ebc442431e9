import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { tutorRoutes } from '@flashcard-quiz/core/api/routes/tutor';
import type { Response } from 'express';
import { randomUUID } from 'node:crypto';
import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { createQuota, type Use } from '../quota/quota';
import { fileReport } from '../reports/reports';
import { readContext } from './context';
import { findReply, newestMessages, saveExchange } from './history';
import { writeReply } from './write-reply';

/** Headers wait for the first piece, so that an earlier failure is an ordinary error reply. */
function writeText(response: Response, text: string) {
  if (!response.headersSent) response.type('text/plain').set('x-content-type-options', 'nosniff');
  response.write(text);
}

export function tutorHandlers(services: Services): Handlers<typeof tutorRoutes> {
  const { db, model, clock } = services;
  const quota = createQuota(services);

  async function readReply(userId: string, id: string) {
    const reply = await findReply(db, userId, id);
    if (!reply) throw new ApiError('not_found');
    return reply;
  }

  return {
    async askTutor(question, { caller: { userId }, response }) {
      const stop = new AbortController();
      response.on('close', () => stop.abort());
      if (response.closed) stop.abort();

      const { deckId, message, ids = { question: randomUUID(), reply: randomUUID() } } = question;
      const use: Use = { userId, kind: 'tutor', key: ids.question };
      const reservation = await quota.reserve(use);
      if (reservation === 'running') throw new ApiError('tutor_busy');
      if (reservation === 'charged') {
        writeText(response, (await readReply(userId, ids.reply)).text);
        return void response.end();
      }

      try {
        const reply = await quota.hold(use, async () =>
          writeReply(model, {
            ...(await readContext(db, userId, question)),
            signal: stop.signal,
            onText: (piece) => writeText(response, piece),
          }),
        );
        if (reply) {
          await db.transaction().execute(async (transaction) => {
            const exchange = { deckId, ids, question: message, reply };
            await saveExchange(transaction, userId, exchange, clock());
            await quota.settle(use, transaction);
          });
        }
      } finally {
        await quota.release(use);
      }
      // Only now, so that a reply that ends cleanly is known to be saved.
      response.end();
    },

    async reportTutorReply({ messageId, reason }, { caller: { userId } }) {
      const reply = await readReply(userId, messageId);
      const asked = await newestMessages(db, userId, reply.deckId)
        .where('createdAt', '<', reply.createdAt)
        .limit(1)
        .executeTakeFirst();
      await fileReport(db, {
        userId,
        subjectKind: 'tutorReply',
        subjectId: messageId,
        reason,
        text: reply.text,
        context: asked?.text ?? '',
        createdAt: clock(),
      });
      return {};
    },
  };
}
