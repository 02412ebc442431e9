import { openTestClient } from '@flashcard-quiz/client/testing/test-client';
import { PURGE_JOB } from '@flashcard-quiz/server/features/sync/routes';
import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { afterAll, beforeAll } from 'vitest';

/** One server for a test file, with a clock that the tests move. */
export function useSyncServer() {
  let now = Date.UTC(2027, 0, 4, 1);
  const clock = () => ++now;
  const clients = [];
  const world = {
    server: undefined,
    clock,
    pass: (time) => void (now += time),
    purge: () => world.server.services.jobs.runNow(PURGE_JOB),

    async device(user, { skew = 0, ...options } = {}) {
      const link = { dropReplies: 0, down: false, requests: [] };
      const client = await openTestClient({
        baseUrl: world.server.url,
        token: user?.token,
        userId: user?.userId,
        clock: () => clock() + skew,
        async fetch(url, init) {
          if (link.down) throw new TypeError('offline');
          const response = await fetch(url, init);
          link.requests.push({ url, reply: await response.clone().json() });
          if (link.dropReplies-- > 0) throw new TypeError('dropped');
          return response;
        },
        ...options,
      });
      clients.push(client);
      return { ...client, link };
    },

    async account() {
      const user = await world.server.register();
      return { user, phone: await world.device(user), web: await world.device(user) };
    },
  };

  beforeAll(async () => void (world.server = await startTestServer({ clock })));
  afterAll(async () => {
    for (const client of clients) await client.close();
    await world.server.close();
  });
  return world;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync.syncNow();
}

export function edit(device, table, fields) {
  return device.store.write((writer) => writer.update(table, [fields]));
}

export function trash(device, table, id) {
  return edit(device, table, { id, deletedAt: device.store.now() });
}

export function rate(device, cardIds, result = 'easy') {
  const blank = { sessionId: device.newId(), questionType: null, answer: null, undoes: null };
  const reviews = cardIds.map((cardId) => ({
    ...blank,
    id: device.newId(),
    cardId,
    result,
    at: device.store.now(),
  }));
  return device.store.write((writer) => writer.create('review', reviews));
}

export { contentOf, rowOf, rowsOf } from './content';
