import { DAY, HOUR } from '@flashcard-quiz/core/time';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { extendSubscription } from '../billing/subscriptions';
import { readAllowance } from './allowance';
import { createQuota, LEASE, type Use } from './quota';

let now = Date.parse('2027-03-01T10:00:00+08:00');
const server = await startTestServer({ clock: () => now });
afterAll(() => server.close());
const { db } = server.services;
const quota = createQuota(server.services);

async function newStudent() {
  const { userId } = await server.register();
  const use = (key: unknown, kind: Use['kind'] = 'tutor') => ({ userId, kind, key: String(key) });
  async function left() {
    const { quota } = await readAllowance(db, { id: userId, timeZone: 'Asia/Manila' }, now);
    return quota.tutor.left;
  }
  async function spend(...keys: unknown[]) {
    for (const key of keys) {
      await quota.reserve(use(key));
      await quota.settle(use(key));
    }
  }
  return { userId, use, left, spend };
}

const outcomes = (uses: Use[]) =>
  Promise.all(uses.map((use) => quota.reserve(use).catch((error) => error.code)));
const twenty = <T>(make: (index: number) => T) => Array.from({ length: 20 }, (_, i) => make(i));

test('20 parallel requests are granted exactly 3 uses of each kind', async () => {
  const { use } = await newStudent();
  for (const kind of ['tutor', 'generate'] as const) {
    const results = await outcomes(twenty((key) => use(key, kind)));
    expect(results.sort()).toEqual([...Array(3).fill('granted'), ...Array(17).fill('quota')]);
  }
});

test('a key is granted once, charged once and cannot be given back after that', async () => {
  const { use, left } = await newStudent();
  const results = await outcomes(twenty(() => use('same')));
  expect(results.sort()).toEqual(['granted', ...Array(19).fill('running')]);

  await quota.settle(use('same'));
  await quota.release(use('same'));
  expect(await left()).toBe(2);
  now += DAY;
  expect(await quota.reserve(use('same'))).toBe('charged');
});

test('a released use, a lapsed lease and a rolled-back transaction cost nothing', async () => {
  const { use, left } = await newStudent();
  await outcomes([use('failed'), use('crashed')]);
  await quota.release(use('failed'));
  const rolledBack = db.transaction().execute(async (transaction) => {
    await quota.reserve(use('undone'), transaction);
    throw new Error('No job');
  });
  await expect(rolledBack).rejects.toThrow('No job');
  expect(await left()).toBe(2);
  now += LEASE;
  expect(await left()).toBe(3);
});

test('a lapsed use competes for the quota again', async () => {
  const { use, spend } = await newStudent();
  await quota.reserve(use('crashed'));
  now += LEASE;
  await spend(1, 2, 3);
  expect(await outcomes([use('crashed')])).toEqual(['quota']);
});

test('work that outlasts its lease keeps the use reserved', async () => {
  const { use, left } = await newStudent();
  await quota.reserve(use('long'));
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  await quota.hold(use('long'), async () => {
    now += LEASE / 2;
    vi.advanceTimersByTime(LEASE / 2);
    now += LEASE / 2;
    await vi.waitFor(async () => expect(await left()).toBe(2));
  });
  vi.useRealTimers();
});

test('uses come back at local midnight, not on a change of zone', async () => {
  now = Date.parse('2027-04-01T23:00:00+08:00');
  const { userId, use, spend } = await newStudent();
  await spend(1, 2, 3);
  await db.updateTable('users').set({ timeZone: 'Asia/Tokyo' }).where('id', '=', userId).execute();
  expect(await outcomes([use(4)])).toEqual(['quota']);
  now += HOUR;
  expect(await outcomes([use(4)])).toEqual(['granted']);
});

test('a subscriber is limited only in calls at once, until the subscription ends', async () => {
  const { userId, use, spend } = await newStudent();
  await extendSubscription(db, userId, 30, now);
  await spend(...twenty((key) => `done ${key}`));
  const results = await outcomes(twenty(use));
  expect(results.filter((result) => result === 'too_many_at_once')).toHaveLength(17);

  now += 30 * DAY;
  await spend('a', 'b', 'c');
  expect(await outcomes([use('d')])).toEqual(['quota']);
});
