import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { startServer } from '../../main';
import { connectInMemory, TEST_DATABASE_URL } from '../../testing/test-database';
import { startTestServer } from '../../testing/test-server';
import { ScriptedModel } from '../../text-model/testing/scripted-model';
import { LECTURE_NOTES, pauseAfter, writeLectureCards } from './testing/lecture';

// Students talk to this server, which leaves the jobs to the other until it is told to run them.
const connection = TEST_DATABASE_URL ? undefined : await connectInMemory();
const server = await startTestServer({ model: new ScriptedModel(writeLectureCards), connection });
afterAll(() => server.close());

/** The embedded database has one connection, which the other server must leave open. */
const borrowed = connection && {
  ...connection,
  dialect: Object.assign(Object.create(connection.dialect), {
    createDriver: () => Object.assign(connection.dialect.createDriver(), { async destroy() {} }),
  }),
};

async function startElsewhere() {
  const user = await server.register();
  const requestId = randomUUID();
  await user.call('startGeneration', { source: 'notes', text: LECTURE_NOTES, count: 8, requestId });
  const model = new ScriptedModel(pauseAfter(3).script);
  const other = await startServer(server.services.config, { model, connection: borrowed });
  const { cards } = await vi.waitFor(async () => {
    const progress = await user.call('followGeneration', { requestId });
    expect([progress.cards.length, model.calls.length]).toEqual([3, 4]);
    return progress;
  }, 30_000);
  return { user, requestId, model, other, cards };
}

test('a job is followed and stopped through another server than the one that runs it', async () => {
  const { user, requestId, model, other } = await startElsewhere();
  await user.call('stopGeneration', { requestId });
  await vi.waitFor(() => expect(model.calls[3].signal!.aborted).toBe(true), 20_000);
  await other.close();
});

test('a server that shuts down hands its job over with the cards made so far', async () => {
  const { user, requestId, other, cards: before } = await startElsewhere();
  await other.close();
  await server.services.jobs.runWaiting();

  const { status, cards } = await user.call('followGeneration', { requestId });
  expect([status, cards.length]).toEqual(['done', 8]);
  expect(cards.slice(0, 3)).toEqual(before);
});
