import { seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { streakOf } from '@flashcard-quiz/core/streak/streak';
import { DAY, MINUTE } from '@flashcard-quiz/core/time';
import { describe, expect, test } from 'vitest';
import { contentOf, edit, rate, rowOf, rowsOf, syncInTurn, trash, useSyncServer } from './devices';

const world = useSyncServer();
const sides = (count) => Array.from({ length: count }, (_, index) => [`Q${index}`, `A${index}`]);

async function sharedDeck(count = 2) {
  const account = await world.account();
  const deck = await seedDeck(account.web, sides(count));
  await syncInTurn(account.web, account.phone);
  return { ...account, ...deck, id: deck.cardIds[0] };
}

describe.each(['web', 'phone'])('when the %s syncs first', (first) => {
  const syncBoth = ({ web, phone }) =>
    first === 'web' ? syncInTurn(web, phone, web) : syncInTurn(phone, web, phone);

  test('a fixed back and a later rating of the stale card both survive', async () => {
    const { web, phone, id } = await sharedDeck();
    await edit(web, 'card', { id, back: 'Fixed' });
    world.pass(5 * MINUTE);
    await rate(phone, [id], 'hard');
    await syncBoth({ web, phone });
    expect(await rowOf(phone, 'card', id)).toMatchObject({ back: 'Fixed', rating: 'hard' });
    expect(await contentOf(web)).toEqual(await contentOf(phone));
  });

  test('different fields merge, and the later edit of one field wins', async () => {
    const { web, phone, id } = await sharedDeck();
    await edit(web, 'card', { id, front: 'Web front', back: 'Earlier' });
    world.pass(MINUTE);
    await edit(phone, 'card', { id, back: 'Later' });
    await syncBoth({ web, phone });
    expect(await rowOf(web, 'card', id)).toMatchObject({ front: 'Web front', back: 'Later' });
    expect(await contentOf(web)).toEqual(await contentOf(phone));
  });

  test('a later text edit revives a deck as private; rating and starring do not', async () => {
    const { web, phone, id, deckId } = await sharedDeck();
    await edit(web, 'deck', { id: deckId, visibility: 'shared' });
    await trash(web, 'deck', deckId);
    world.pass(MINUTE);
    await rate(phone, [id]);
    await edit(phone, 'deck', { id: deckId, starred: true });
    await syncBoth({ web, phone });
    expect((await rowOf(phone, 'deck', deckId)).deletedAt).not.toBeNull();

    await edit(phone, 'card', { id, back: 'Still wanted' });
    await syncBoth({ web, phone });
    const revived = { deletedAt: null, visibility: 'private' };
    expect(await rowOf(web, 'deck', deckId)).toMatchObject(revived);
  });
});

test('a deck made before signing in joins the four of the account', async () => {
  const { user, web } = await world.account();
  for (const title of 'ABCD') await seedDeck(web, sides(1), title);
  await syncInTurn(web);
  const guest = await world.device(undefined);
  const { cardIds } = await seedDeck(guest, sides(3), 'E');
  await rate(guest, cardIds);
  expect(guest.sync.status()).toMatchObject({ state: 'local', waiting: 0 });

  const phone = await world.device(user);
  await phone.sync.adopt(guest);
  await phone.sync.adopt(guest);
  await syncInTurn(phone, web);
  expect(await rowsOf(web, 'deck')).toHaveLength(5);
  expect(await rowsOf(web, 'review')).toHaveLength(3);
  expect(await contentOf(phone)).toEqual(await contentOf(web));
});

test('a deck restored on day 6 has its cards and history', async () => {
  const { web, phone, deckId, cardIds } = await sharedDeck(12);
  await rate(phone, cardIds);
  await syncInTurn(phone, web);
  const before = await contentOf(web);
  await trash(phone, 'deck', deckId);
  await syncInTurn(phone, web);
  world.pass(6 * DAY);
  await world.purge();
  await edit(web, 'deck', { id: deckId, deletedAt: null });
  await syncInTurn(web, phone);
  expect(await contentOf(phone)).toEqual(before);
});

test('an edit after a pull beats a phone that is two days fast, and so does a rating', async () => {
  const { user, web } = await world.account();
  const phone = await world.device(user, { skew: 2 * DAY });
  const [id] = (await seedDeck(phone, sides(1))).cardIds;
  await edit(phone, 'card', { id, back: 'Phone' });
  for (const result of ['easy', 'easy', 'hard']) await rate(phone, [id], result);
  await syncInTurn(phone, web);
  expect(await rowOf(web, 'card', id)).toMatchObject({ back: 'Phone', rating: 'hard' });

  await edit(web, 'card', { id, back: 'Web' });
  await rate(web, [id], 'easy');
  await syncInTurn(web, phone);
  expect(await rowOf(phone, 'card', id)).toMatchObject({ back: 'Web', rating: 'easy' });
  expect(await contentOf(web)).toEqual(await contentOf(phone));
  expect(Math.abs(phone.store.now() - world.clock())).toBeLessThan(MINUTE);
});

test('three days on two devices make a streak of three, with no doubled reviews', async () => {
  const { web, phone, cardIds } = await sharedDeck(5);
  const dates = ['2027-01-04', '2027-01-05', '2027-01-06'];
  for (const [day, device] of [web, phone, web].entries()) {
    await rate(device, cardIds);
    const studyDay = { id: device.newId(), date: dates[day] };
    await device.store.write((writer) => writer.create('studyDay', [studyDay]));
    await syncInTurn(web);
    world.pass(DAY);
  }
  phone.link.dropReplies = 1;
  await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'unreachable' });
  await syncInTurn(phone, phone, web);

  for (const device of [web, phone]) {
    const studied = (await rowsOf(device, 'studyDay')).map(({ date }) => date);
    expect(streakOf(studied, '2027-01-06').current).toBe(3);
    expect(await rowsOf(device, 'review')).toHaveLength(15);
  }
});

test('a retried push from a fast clock does not win a second time', async () => {
  const { user, web } = await world.account();
  const phone = await world.device(user, { skew: 2 * DAY });
  const [id] = (await seedDeck(phone, sides(1))).cardIds;
  phone.link.dropReplies = 1;
  await expect(phone.sync.syncNow()).rejects.toThrow();
  await syncInTurn(web);
  await edit(web, 'card', { id, back: 'Web' });
  await edit(phone, 'card', { id, front: 'Phone' });
  await syncInTurn(web, phone);
  expect(await rowOf(phone, 'card', id)).toMatchObject({ front: 'Phone', back: 'Web' });
});
