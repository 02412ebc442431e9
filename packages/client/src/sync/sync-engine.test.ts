import { HOUR, MINUTE, SECOND } from '@flashcard-quiz/core/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openTestClient, seedDeck } from '../testing/test-client';

const reply = (status, body) => ({ ok: status === 200, status, json: async () => body });
const answers = () => reply(200, { now: Date.now() });
const fails = () => reply(500, { error: 'server_error' });
const signsOut = () => reply(401, { error: 'signed_out' });
const isUnreachable = () => Promise.reject(new TypeError('offline'));
const pass = (time) => vi.advanceTimersByTimeAsync(time);

let client;
let server;
let requestTimes;

const secondsBetweenRequests = () =>
  requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / SECOND);

beforeEach(async () => {
  vi.useFakeTimers();
  server = answers;
  requestTimes = [];
  client = await openTestClient({
    userId: 'ana',
    clock: () => Date.now(),
    async fetch() {
      requestTimes.push(Date.now());
      return server();
    },
  });
});

afterEach(async () => {
  await client.close();
  vi.useRealTimers();
});

test.for([
  ['an unreachable', isUnreachable, 'offline'],
  ['a failing', fails, 'waiting'],
])('retries with %s server double from 2 seconds to 5 minutes', async ([, failure, state]) => {
  server = failure;
  await seedDeck(client, [['Q', 'A']]);
  client.sync.start();
  await pass(20 * MINUTE);
  expect(secondsBetweenRequests()).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(client.sync.status()).toMatchObject({ state, waiting: 2 });
});

test('new work does not cut a backoff short, and a success resets it', async () => {
  server = fails;
  client.sync.start();
  await pass(7 * SECOND);
  server = answers;
  await seedDeck(client, [['Q', 'A']]);
  await pass(7 * SECOND);
  expect(secondsBetweenRequests()).toEqual([2, 4, 8]);
  expect(client.sync.status()).toMatchObject({ state: 'synced', waiting: 0 });

  server = fails;
  requestTimes = [];
  await seedDeck(client, [['Q', 'A']]);
  await pass(7 * SECOND);
  expect(secondsBetweenRequests()).toEqual([2, 4]);
});

test('polls that bring nothing slow down to one in 2 minutes', async () => {
  client.sync.start();
  await pass(6 * MINUTE);
  expect(secondsBetweenRequests()).toEqual([30, 60, 120, 120]);
});

test.for(['setVisible', 'setOnline'])('%s stops the polls and resumes them', async (setter) => {
  client.sync.start();
  await pass(SECOND);
  client.sync[setter](false);
  await pass(HOUR);
  expect(requestTimes).toHaveLength(1);

  client.sync[setter](true);
  await pass(0);
  expect(requestTimes).toHaveLength(2);
  await pass(MINUTE);
  expect(requestTimes).toHaveLength(3);
});

test('hiding sends waiting work at once, and nothing after it', async () => {
  client.sync.start();
  await pass(SECOND);
  await seedDeck(client, [['Q', 'A']]);
  await pass(0);
  client.sync.setVisible(false);
  await pass(0);
  expect(client.sync.status().waiting).toBe(0);
  await pass(HOUR);
  expect(requestTimes).toHaveLength(2);
});

test('a 401 stops the retries and wipes nothing', async () => {
  const held = () =>
    Promise.all(
      ['deck', 'card', 'outbox'].map((table) =>
        client.store.db.selectFrom(table).selectAll().execute(),
      ),
    );
  await seedDeck(client, [['Sent', 'A']]);
  await client.sync.syncNow();
  await seedDeck(client, [['Unsent', 'A']]);
  const before = await held();
  expect(before.map((rows) => rows.length)).toEqual([2, 2, 2]);

  server = signsOut;
  requestTimes = [];
  client.sync.start();
  await pass(HOUR);
  expect(requestTimes).toHaveLength(1);
  expect(client.sync.status()).toMatchObject({ state: 'signedOut', waiting: 2 });
  expect(await held()).toEqual(before);

  server = answers;
  await client.sync.syncNow();
  expect(client.sync.status()).toMatchObject({ state: 'synced', waiting: 0 });
});
