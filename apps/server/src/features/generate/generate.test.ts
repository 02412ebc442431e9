import { DAY } from '@flashcard-quiz/core/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { ScriptedModel } from '../../text-model/testing/scripted-model';
import { fileForm } from '../files/testing/file-form';
import { readAllowance } from '../quota/allowance';
import { MOST_CRASHES } from './generations';
import { JOBS_AT_ONCE } from './routes';
import { TURN } from './run-generation';
import { LECTURE_NOTES, lecturePdf, pauseAfter, writeLectureCards } from './testing/lecture';

let now = Date.parse('2027-03-01T08:00:00+08:00');
const clock = () => now;
const model = new ScriptedModel();
const server = await startTestServer({ model, clock, automaticJobs: true });
afterAll(() => server.close());
const { db, jobs } = server.services;

beforeEach(() => {
  Object.assign(model, { script: writeLectureCards, state: 'ready', failure: undefined });
  model.calls.length = 0;
});

const TOPIC = { source: 'topic', text: 'Provincial capitals', count: 5 } as const;
const NOTES = { source: 'notes', text: LECTURE_NOTES, count: 8 } as const;

async function newStudent() {
  const user = await server.register();
  async function left() {
    const { quota } = await readAllowance(db, { id: user.userId, timeZone: 'Asia/Manila' }, now);
    return quota.generate.left;
  }
  async function start(request: object = TOPIC) {
    const requestId = randomUUID();
    await user.call('startGeneration', { ...request, requestId });
    return requestId;
  }
  /** Collects cards as the app does, until there are `enough` or the job ends. */
  async function follow(requestId: string, enough = Infinity) {
    const cards = [];
    for (;;) {
      const news = await user.call('followGeneration', { requestId, after: cards.length });
      cards.push(...news.cards);
      const hasEnded = !['waiting', 'running'].includes(news.status);
      if (hasEnded || cards.length >= enough) return { ...news, cards };
    }
  }
  return { ...user, left, start, follow };
}

describe.each([
  ['a plain call', () => ({})],
  ['a plain call with a request id', () => ({ requestId: randomUUID() })],
])('%s', (_, id) => {
  test('20 at once are granted exactly 3', async () => {
    const user = await newStudent();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => user.request('generate', { ...TOPIC, ...id() })),
    );
    const statuses = replies.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(3).fill(200), ...Array(17).fill(402)]);
    expect(await replies.find(({ ok }) => !ok)!.json()).toMatchObject({ error: 'quota' });
    expect((await replies.find(({ ok }) => ok)!.json()).cards).toHaveLength(5);
  });

  test('a failure, a timeout and too few cards cost nothing', async () => {
    const user = await newStudent();
    const refusal = () => user.call('generate', { ...TOPIC, ...id() }).catch(({ code }) => code);
    model.failure = 'timeout';
    expect(await refusal()).toBe('model_busy');
    model.failure = 'unavailable';
    expect(await refusal()).toBe('model_unavailable');
    model.failure = undefined;
    model.calls.length = 0;
    model.script = (request, call) => (call < 2 ? writeLectureCards(request) : 'Sorry.');
    expect(await refusal()).toBe('too_few_cards');
    model.state = 'loading';
    expect(await refusal()).toBe('model_loading');
    expect(await user.left()).toBe(3);
  });
});

test('with pages 9 to 12 chosen, every card cites 9 to 12', async () => {
  const [user, other] = [await newStudent(), await newStudent()];
  const { id: fileId } = await user.call('uploadFile', fileForm(lecturePdf()));
  const request = { source: 'file', fileId, pages: { from: 9, to: 12 } } as const;

  const { cards } = await user.call('generate', request);
  expect(new Set(cards.map(({ source }) => source?.page))).toEqual(new Set([9, 10, 11, 12]));
  for (const { back, source } of cards) expect(source?.quote).toContain(back);
  expect((await other.request('generate', request)).status).toBe(404);
});

test('the count is 20 unless given, and bad input is refused before the model is asked', async () => {
  const user = await newStudent();
  const file = { source: 'file', fileId: randomUUID() };
  for (const bad of [
    { ...TOPIC, count: 4 },
    { ...TOPIC, count: 51 },
    { ...TOPIC, text: ' a\0b ' },
    { ...NOTES, text: 'a'.repeat(20_001) },
    { ...file, pages: { from: 3, to: 2 } },
    { source: 'web' },
  ]) {
    expect((await user.request('generate', bad)).status).toBe(400);
  }
  expect(model.calls).toEqual([]);
  expect((await user.call('generate', { ...NOTES, count: undefined })).cards).toHaveLength(20);
});

test('a retry gets the same deck and is charged once, and a failed try can be repeated', async () => {
  const user = await newStudent();
  const request = { ...TOPIC, requestId: randomUUID() };
  model.failure = 'busy';
  await expect(user.call('generate', request)).rejects.toThrow('busy');

  model.failure = undefined;
  const decks = await Promise.all([1, 2, 3].map(() => user.call('generate', request)));
  model.state = 'unavailable';
  decks.push(await user.call('generate', request));
  for (const deck of decks) expect(deck).toEqual(decks[0]);
  expect(await user.left()).toBe(2);
});

test('a plain call that is abandoned costs nothing', async () => {
  const user = await newStudent();
  model.script = pauseAfter(4).script;
  const leaving = new AbortController();
  const call = user.request('generate', TOPIC, { signal: leaving.signal });
  await vi.waitFor(() => expect(model.calls).toHaveLength(5), 10_000);
  leaving.abort();
  await expect(call).rejects.toThrow();
  await vi.waitFor(async () => expect(await user.left()).toBe(3), 10_000);
});

test('cards can be read as they are made, from any card on, by their owner only', async () => {
  const [user, other] = [await newStudent(), await newStudent()];
  const { script, resume } = pauseAfter(2);
  model.script = script;
  const requestId = await user.start(NOTES);
  expect(await user.follow(requestId, 2)).toMatchObject({ status: 'running', cards: [{}, {}] });
  expect((await other.request('followGeneration', { requestId })).status).toBe(404);
  expect((await other.request('stopGeneration', { requestId })).status).toBe(404);

  resume();
  const { status, cards } = await user.follow(requestId);
  expect([status, cards.length]).toEqual(['done', 8]);
  const rest = await user.call('followGeneration', { requestId, after: 6 });
  expect(rest.cards).toEqual(cards.slice(6));
});

test.each([
  [2, 3],
  [3, 2],
])('stopping after %i cards leaves %i uses, and the model alone', async (made, left) => {
  const user = await newStudent();
  model.script = pauseAfter(made).script;
  const requestId = await user.start();
  await user.follow(requestId, made);
  await vi.waitFor(() => expect(model.calls).toHaveLength(made + 1), 10_000);

  const { status, cards } = await user.call('stopGeneration', { requestId });
  expect([status, cards.length, await user.left()]).toEqual(['stopped', made, left]);
  await vi.waitFor(() => expect(model.calls.at(-1)!.signal!.aborted).toBe(true), 10_000);
});

describe('after a crash', () => {
  /** Leaves the row as a dead process would: running, under a lease that nobody renews. */
  async function crash(crashes: number) {
    const user = await newStudent();
    model.script = pauseAfter(3).script;
    const requestId = await user.start(NOTES);
    const { cards } = await user.follow(requestId, 3);
    await vi.waitFor(() => expect(model.calls).toHaveLength(4), 10_000);
    model.script = writeLectureCards;
    await db
      .updateTable('generations')
      .set({ runId: randomUUID(), leaseEndsAt: now, crashes })
      .where('id', '=', requestId)
      .execute();
    return { user, requestId, cards };
  }

  test('the job carries on from its last card and is charged once', async () => {
    const { user, requestId, cards: before } = await crash(0);
    const { status, cards } = await user.follow(requestId);
    expect(cards.slice(0, 3)).toEqual(before);
    expect([status, new Set(cards.map(({ front }) => front)).size]).toEqual(['done', 8]);
    expect(await user.left()).toBe(2);
  });

  test('a job that keeps crashing fails for free, also when nobody follows it', async () => {
    const { user, requestId } = await crash(MOST_CRASHES - 1);
    await jobs.runNow('revive-generations');
    expect(await user.left()).toBe(3);
    expect(await user.follow(requestId)).toMatchObject({ status: 'failed' });
  });
});

test('a job that has had its turn makes way for one that waits', async () => {
  const { script, resume } = pauseAfter(0);
  const never = new Promise<string>(() => {});
  model.script = (request, call) => (call === 0 ? script(request) : never);
  const long = [];
  for (let started = 1; started <= JOBS_AT_ONCE; started++) {
    const user = await newStudent();
    long.push({ user, requestId: await user.start(NOTES) });
    await vi.waitFor(() => expect(model.calls).toHaveLength(started), 10_000);
  }
  const late = await newStudent();
  const requestId = await late.start();

  model.calls.length = 1;
  model.script = writeLectureCards;
  now += TURN;
  await db
    .updateTable('generations')
    .set({ leaseEndsAt: now + TURN })
    .where('status', '=', 'running')
    .execute();
  resume();
  expect((await late.follow(requestId)).status).toBe('done');
  expect(JSON.stringify(model.calls[1].messages)).toContain(TOPIC.text);
  expect((await long[0].user.follow(long[0].requestId)).cards).toHaveLength(8);
  for (const { user, requestId } of long) await user.call('stopGeneration', { requestId });
});

test('the notes are never in the queue, and are erased when the job ends', async () => {
  const user = await newStudent();
  const requestId = await user.start(NOTES);
  await user.follow(requestId);
  const queued = await sql`select data, output from pgboss.job`.execute(db);
  expect(JSON.stringify(queued.rows)).not.toContain('capital');
  const row = db.selectFrom('generations').select('request').where('id', '=', requestId);
  expect(await row.execute()).toEqual([{ request: null }]);

  now += 7 * DAY;
  await jobs.runNow('remove-expired-generations');
  expect(await row.execute()).toEqual([]);
});
