import { streakOf } from '@flashcard-quiz/core/streak/streak';
import { afterEach, expect, it, vi } from 'vitest';
import { openNodeSqlite } from '../store/node-sqlite';
import { openTestClient, seedDeck } from '../testing/test-client';

async function deckOf(size: number, options = {}) {
  const client = await openTestClient(options);
  const sides = Array.from({ length: size }, (_, index) => [`${index + 1}`, `back ${index + 1}`]);
  const { deckId, cardIds } = await seedDeck(client, sides);
  const open = (request = {}) => client.study.openFlashcards({ deckId, ...request });
  return { client, deckId, cardIds, open };
}

const fronts = (run) => run.state().upcoming.map((card) => card.front);
const rowsOf = (client, table) => client.store.db.selectFrom(table).selectAll().execute();
const datesOf = async (client) => (await rowsOf(client, 'studyDay')).map(({ date }) => date);

async function rate(run, ratings: string) {
  for (const letter of ratings) await run.rate(letter === 'h' ? 'hard' : 'easy');
  await run.settled();
}

afterEach(() => vi.unstubAllEnvs());

it('goes Hard, unrated, Easy, or Hard only', async () => {
  const { open } = await deckOf(6);
  await rate(await open(), 'eheh');
  expect(fronts(await open())).toEqual(['2', '4', '5', '6', '1', '3']);
  const hardOnly = await open({ hardOnly: true });
  await rate(hardOnly, 'h');
  const resumed = await open({ sessionId: hardOnly.session.id });
  expect(resumed.state()).toMatchObject({ left: 1, hard: 1, upcoming: [{ front: '4' }] });
});

it('makes no record until a card is rated', async () => {
  const { client, open } = await deckOf(3);
  await (await open()).setOptions({ backFirst: true });
  expect(await rowsOf(client, 'studySession')).toEqual([]);
});

it('shuffles within groups, and keeps the order as cards are rated', async () => {
  const { open } = await deckOf(30);
  await rate(await open(), 'hhh');
  const run = await open({ shuffleSeed: 1 });
  const order = fronts(run);
  expect(order.slice(0, 3).sort()).toEqual(['1', '2', '3']);
  expect(order).not.toEqual(fronts(await open({ shuffleSeed: 2 })));
  await rate(run, 'ehehe');
  expect(fronts(await open({ sessionId: run.session.id }))).toEqual(order.slice(5));
});

it('shows each card of a large deck once, and undoes all the way back', async () => {
  const { client, open } = await deckOf(150);
  const run = await open({ shuffleSeed: 5 });
  const seen = [];
  while (run.state().left > 0) {
    seen.push(fronts(run)[0]);
    await rate(run, 'h');
  }
  expect(new Set(seen).size).toBe(150);
  const [session] = await rowsOf(client, 'studySession');
  expect(session.plan.length).toBeLessThan(80);
  expect(session.endedAt).not.toBeNull();

  for (let step = 0; step < 150; step++) await run.undo().then(() => run.settled());
  expect(run.state()).toMatchObject({ left: 150, hard: 0 });
});

it('leaves eight cards and no net reviews after four ratings that are undone', async () => {
  const { client, open } = await deckOf(8);
  const run = await open();
  await Promise.all([1, 2, 3, 4].flatMap(() => [run.rate('easy'), run.undo()]));
  expect(run.state().left).toBe(8);
  expect(await rowsOf(client, 'standingReview')).toEqual([]);
  expect(await datesOf(client)).toEqual([]);
  expect(await client.study.unfinished({ limit: 5 })).toEqual([]);
});

it('keeps six reviews and the day when the app is killed, and offers the rest', async () => {
  const db = openNodeSqlite();
  const { open } = await deckOf(20, { db });
  await rate(await open(), 'eeeeee');

  const restarted = await openTestClient({ db });
  expect(await rowsOf(restarted, 'review')).toHaveLength(6);
  expect(await datesOf(restarted)).toHaveLength(1);
  const [offer] = await restarted.study.unfinished({ limit: 5 });
  expect(offer).toMatchObject({ done: 6, left: 14 });
  await restarted.study.dismiss(offer.id);
  expect(await restarted.study.unfinished({ limit: 5 })).toEqual([]);
});

it("counts the student's calendar days, once each, and keeps them after a move", async () => {
  vi.stubEnv('TZ', 'Asia/Manila');
  let now = Date.parse('2027-01-01');
  const { client, open } = await deckOf(5, { clock: () => now });
  const streaks = [];
  for (const time of ['03T23:00', '04T00:30', '05T07:30', '05T08:30']) {
    now = Date.parse(`2027-01-${time}+08:00`);
    const run = await open();
    await rate(run, 'eeeee');
    streaks.push(run.state().earnedStreak);
  }
  expect(streaks).toEqual([1, 2, 3, null]);

  vi.stubEnv('TZ', 'Asia/Dubai');
  const dates = await datesOf(client);
  expect(dates).toEqual(['2027-01-03', '2027-01-04', '2027-01-05']);
  expect(streakOf(dates, '2027-01-07')).toMatchObject({ current: 0, best: 3 });
});

it('replaces a rating that was made with a clock running ahead', async () => {
  let now = Date.parse('2027-01-09');
  const { client, open } = await deckOf(1, { clock: () => now });
  await rate(await open(), 'e');
  now = Date.parse('2027-01-06');
  await rate(await open(), 'h');
  expect(await rowsOf(client, 'card')).toMatchObject([{ rating: 'hard' }]);
});

it('follows cards that are edited or deleted meanwhile', async () => {
  const { client, cardIds, open } = await deckOf(4);
  const run = await open();
  run.subscribe(() => {});
  await rate(run, 'e');
  await client.library.editCard(cardIds[1], { front: 'two' });
  await client.store.write((writer) => writer.update('card', [{ id: cardIds[2], deletedAt: 1 }]));
  await run.settled();
  expect(fronts(run)).toEqual(['two', '4']);
  expect(run.state().left).toBe(2);
});

it('moves on at once, and back when the rating cannot be saved', async () => {
  const db = openNodeSqlite();
  const { client, open } = await deckOf(3, { db });
  const run = await open();
  await db.all(
    `create trigger full before insert on review begin select raise(abort, 'disk full'); end`,
    [],
  );
  const saving = run.rate('easy');
  expect(fronts(run)).toEqual(['2', '3']);
  await expect(saving).rejects.toThrow('disk full');
  await run.settled();
  expect(run.state()).toMatchObject({ left: 3, easy: 0, isSaved: false });
  expect(await rowsOf(client, 'studySession')).toEqual([]);
});
