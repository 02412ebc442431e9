import { openTestClient, seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { fileForm } from '@flashcard-quiz/server/features/files/testing/file-form';
import {
  lecturePdf,
  writeLectureCards,
} from '@flashcard-quiz/server/features/generate/testing/lecture';
import { startTestServer, type TestServer } from '@flashcard-quiz/server/testing/test-server';
import { ScriptedModel } from '@flashcard-quiz/server/text-model/testing/scripted-model';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { edit, rate } from '../sync/devices';

export function startStudyServer(options = {}) {
  const model = new ScriptedModel((request) =>
    request.purpose === 'tutor' ? 'A reply.' : writeLectureCards(request),
  );
  return startTestServer({ model, ...options });
}

/** A student who has used every feature. Her cards and chat hold `secret`. */
export async function busyStudent(server: TestServer, username: string) {
  const user = await server.register(username);
  const secret = `secret-of-${username}`;
  const { token, userId } = user;
  const client = await openTestClient({ baseUrl: server.url, fetch, token, userId });
  const { deckId, cardIds } = await seedDeck(client, [['Front', secret]]);
  await edit(client, 'deck', { id: deckId, visibility: 'shared' });
  await rate(client, cardIds);
  await client.sync.syncNow();
  await client.close();

  const { id: fileId } = await user.call('uploadFile', fileForm(await lecturePdf()));
  const requestId = randomUUID();
  await user.call('startGeneration', { source: 'file', fileId, count: 5, requestId });
  await server.services.jobs.runWaiting();
  const ids = { question: randomUUID(), reply: randomUUID() };
  await (await user.request('askTutor', { deckId, message: secret, ids })).text();
  await user.call('reportTutorReply', { messageId: ids.reply, reason: 'wrong' });
  await user.call('activateSubscription', {});
  await user.request('login', { username, password: 'a typo' });
  await user.call('exportAccount');
  const [device] = (await user.call('devices')).devices;

  return {
    ...user,
    secret,
    deckId,
    cardId: cardIds[0],
    fileId,
    requestId,
    ids,
    deviceId: device.id,
  };
}

/** Every row of every table, the job queue's included, that mentions one of the words. */
export async function rowsMentioning(server: TestServer, words: string[]) {
  const { db } = server.services;
  const tables = await sql<{ schema: string; name: string }>`
    select table_schema as schema, table_name as name from information_schema.tables
    where table_schema not in ('pg_catalog', 'information_schema')`.execute(db);

  const found: string[] = [];
  for (const { schema, name } of tables.rows) {
    const query = sql<{ row: string }>`select t::text as row from ${sql.id(schema, name)} t`;
    for (const { row } of (await query.execute(db)).rows) {
      if (words.some((word) => row.includes(word))) found.push(`${name} ${row}`);
    }
  }
  return found.sort();
}
