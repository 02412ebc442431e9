import { DAY, HOUR } from '@flashcard-quiz/core/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, type TestUser } from '../../testing/test-server';
import { issueCodes, listBatches, revokeBatch } from './prepaid-codes';
import { isTrial } from './trial';

let now = Date.parse('2027-03-01T10:00:00+08:00');
const server = await startTestServer({ clock: () => now });
afterAll(() => server.close());
const { db } = server.services;

const issue = (count = 1, batch = 'test') =>
  issueCodes(db, { batch, count, days: 30, expiresAt: now + DAY });
const redeem = (user: TestUser, code: string) =>
  user.call('activateSubscription', { code }).then(
    (plan) => plan.subscribedUntil,
    (error) => error.code,
  );

test('a new account is free, and restoring grants nothing', async () => {
  const user = await server.register();
  expect(await user.call('restoreSubscription')).toMatchObject({ isSubscriber: false });
  expect(await user.call('account')).toMatchObject({
    isSubscriber: false,
    quota: { generate: { left: 3 }, tutor: { left: 3 } },
  });
});

test('a trial activates without a code, but not through a proxy', async () => {
  const user = await server.register();
  const headers = { 'x-forwarded-for': '127.0.0.1' };
  const refused = await user.request('activateSubscription', {}, { headers });
  expect(await refused.json()).toMatchObject({ error: 'prepaid_code_needed' });

  const plan = await user.call('activateSubscription');
  expect(plan.isSubscriber).toBe(true);
  expect(await user.call('activateSubscription')).toEqual(plan);
  expect(await user.call('restoreSubscription')).toEqual(plan);
});

test.each([
  [true, {}, '::ffff:127.0.0.1', {}],
  [true, {}, '::1', {}],
  [false, {}, '192.168.1.20', {}],
  [false, {}, '::1234', {}],
  [false, { publicUrl: 'https://quiz.example' }, '127.0.0.1', {}],
  [false, { trustedProxies: 1 }, '127.0.0.1', {}],
  [false, {}, '127.0.0.1', { forwarded: 'for=unknown' }],
  [false, {}, '127.0.0.1', { 'x-real-ip': '127.0.0.1' }],
  [false, {}, '127.0.0.1', { via: '1.1 proxy' }],
])('trial is %s with %o from %s with %o', (expected, settings, remoteAddress, headers) => {
  const config = { publicUrl: undefined, trustedProxies: 0, ...settings };
  expect(isTrial(config, { socket: { remoteAddress }, headers })).toBe(expected);
});

test('a code forgives typing, survives a retry and adds to a running subscription', async () => {
  const user = await server.register();
  const [first, second] = await issue(2);
  const typed = ` ${first.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}\n`;
  const start = now;
  expect(await redeem(user, typed)).toBe(start + 30 * DAY);
  expect(await redeem(user, first)).toBe(start + 30 * DAY);

  now += HOUR;
  expect(await redeem(user, first)).toBe('prepaid_code_used');
  expect(await redeem(user, second)).toBe(start + 60 * DAY);
});

test('of several students who send one code at once, one gets it for good', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => server.register()));
  const [code] = await issue();
  const results = await Promise.all(users.map((user) => redeem(user, code)));
  expect(results.filter((result) => result === 'prepaid_code_used')).toHaveLength(3);

  const [winner] = users.splice(results.indexOf(now + 30 * DAY), 1);
  await db.deleteFrom('users').where('id', '=', winner.userId).execute();
  expect(await redeem(users[0], code)).toBe('prepaid_code_used');
});

test('expired and revoked codes are refused', async () => {
  const user = await server.register();
  const [used, revoked] = await issue(2, 'lost');
  const [expired] = await issue();
  await redeem(user, used);
  expect(await revokeBatch(db, 'lost')).toBe(1);
  expect((await listBatches(db))[0]).toMatchObject({ batch: 'lost', issued: 1, used: 1 });
  expect(await redeem(user, revoked)).toBe('prepaid_code_unknown');
  now += DAY;
  expect(await redeem(user, expired)).toBe('prepaid_code_expired');
});

test('codes are not stored, and guessing them is limited', async () => {
  const user = await server.register();
  const [code] = await issue();
  const stored = JSON.stringify(await db.selectFrom('prepaidCodes').selectAll().execute());
  expect(stored.replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));

  for (let guess = 0; guess < 10; guess++) await redeem(user, `wrong ${guess}`);
  expect(await redeem(user, code)).toBe('rate_limited');
});
