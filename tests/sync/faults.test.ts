import { seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { TABLE_NAMES } from '@flashcard-quiz/core/records/tables';
import { DAY, MINUTE } from '@flashcard-quiz/core/time';
import { startNewEpoch } from '@flashcard-quiz/server/features/sync/cursor';
import { expect, test } from 'vitest';
import { contentOf, edit, rate, rowOf, rowsOf, syncInTurn, trash, useSyncServer } from './devices';

const world = useSyncServer();
const sides = (count) => Array.from({ length: count }, (_, index) => [`Q${index}`, `A${index}`]);

async function sharedDeck(count = 3) {
  const account = await world.account();
  const deck = await seedDeck(account.web, sides(count));
  await syncInTurn(account.web, account.phone);
  return { ...account, ...deck, id: deck.cardIds[0] };
}

async function purgeDeck(device, deckId) {
  await trash(device, 'deck', deckId);
  await syncInTurn(device);
  world.pass(31 * DAY);
  await world.purge();
}

test('late work on a purged deck lands in Recovered, and the rest stays erased', async () => {
  const { web, phone, id, deckId, cardIds } = await sharedDeck();
  await purgeDeck(web, deckId);
  await edit(phone, 'card', { id, back: 'Late' });
  await rate(phone, cardIds);
  await syncInTurn(phone, web);
  expect(await contentOf(web)).toMatchObject({
    deck: [{ title: 'Recovered' }],
    card: [{ front: 'Q0', back: 'Late' }],
    review: [],
  });
  expect(await contentOf(phone)).toEqual(await contentOf(web));
  expect(phone.sync.status()).toMatchObject({ state: 'synced', refused: 0 });
});

test('a deck restored offline keeps all its cards through a purge', async () => {
  const { web, phone, deckId } = await sharedDeck();
  await trash(web, 'deck', deckId);
  await syncInTurn(web, phone);
  await edit(phone, 'deck', { id: deckId, deletedAt: null });
  world.pass(31 * DAY);
  await world.purge();
  await syncInTurn(phone, web);
  expect(await rowsOf(web, 'deck')).toMatchObject([{ title: 'Recovered' }]);
  expect(await rowsOf(web, 'card')).toHaveLength(3);
});

test('a deletion made offline long ago still gets its days in the Trash', async () => {
  const { web, phone, deckId } = await sharedDeck();
  await trash(phone, 'deck', deckId);
  world.pass(40 * DAY);
  await syncInTurn(phone);
  await world.purge();
  await syncInTurn(web);
  expect(world.clock() - (await rowOf(web, 'deck', deckId)).deletedAt).toBeLessThan(MINUTE);
});

test('a refusal survives a dropped reply, rolls back and blocks nothing', async () => {
  const { web, phone, id, cardIds } = await sharedDeck();
  const back = 'x'.repeat(1001);
  const change = { table: 'card', op: 'update', id, fields: { back }, stamps: { '*': 1 } };
  await phone.store.write(async (writer) => {
    await writer.db.updateTable('card').set({ back }).where('id', '=', id).execute();
    await writer.queue([change]);
  });
  await edit(phone, 'card', { id: cardIds[1], back: 'Kept' });
  phone.link.dropReplies = 1;
  await expect(phone.sync.syncNow()).rejects.toThrow();
  await syncInTurn(phone, web);
  expect(await phone.sync.refusals()).toMatchObject([{ reason: 'invalid', text: { back } }]);
  expect(await rowOf(web, 'card', cardIds[1])).toMatchObject({ back: 'Kept' });
  expect(await contentOf(phone)).toEqual(await contentOf(web));
});

test('a restore is noticed even after the counter has caught up', async () => {
  const { user, web, phone, id, cardIds } = await sharedDeck();
  const { db } = world.server.services;
  const backup = new Map();
  for (const table of [...TABLE_NAMES, 'syncCounters', 'syncHistory', 'syncReceipts']) {
    const rows = db.selectFrom(table).selectAll().where('userId', '=', user.userId);
    backup.set(table, await rows.execute());
  }
  await edit(phone, 'card', { id, back: 'After the backup' });
  await syncInTurn(phone);

  for (const [table, rows] of backup) {
    await db.deleteFrom(table).where('userId', '=', user.userId).execute();
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  await edit(web, 'card', { id: cardIds[1], back: 'After the restore' });
  await syncInTurn(web, phone, web);
  const backs = (await rowsOf(web, 'card')).map(({ back }) => back);
  expect(backs).toEqual(['After the backup', 'After the restore', 'A2']);
  expect(await contentOf(phone)).toEqual(await contentOf(web));
});

test('after a new epoch a stale device resurrects nothing', async () => {
  const { web, phone, deckId } = await sharedDeck();
  await purgeDeck(web, deckId);
  await startNewEpoch(world.server.services.db);
  await syncInTurn(phone, web);
  expect(await contentOf(phone)).toMatchObject({ deck: [], card: [] });
  expect(await contentOf(web)).toMatchObject({ deck: [], card: [] });
});

test('a first sync is paged, shows decks and progress at once, and resumes', async () => {
  const { user, web, phone } = await world.account();
  await seedDeck(web, sides(4500));
  await syncInTurn(web);
  const stopListening = phone.sync.subscribe(() => {
    phone.link.down = phone.sync.status().progress !== undefined;
  });
  await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await rowsOf(phone, 'deck')).toHaveLength(1);
  expect(phone.sync.status().progress).toBeCloseTo(400 / 4501);

  stopListening();
  phone.link.down = false;
  await syncInTurn(phone);
  expect(await contentOf(phone)).toEqual(await contentOf(web));
  expect(phone.link.requests).toHaveLength(3);
  expect((await user.call('syncPull')).total).toBe(4501);
});

test('a hundred ratings take one round trip and are not echoed', async () => {
  const { phone, cardIds } = await sharedDeck(100);
  await rate(phone, cardIds);
  phone.link.requests.length = 0;
  await syncInTurn(phone);
  expect(phone.link.requests.map(({ reply }) => Object.keys(reply))).toEqual([['cursor', 'now']]);
});

test('devices that push and pull at the same time miss nothing', async () => {
  const { user, cardIds } = await sharedDeck(6);
  const devices = await Promise.all(cardIds.map(() => world.device(user)));
  await Promise.all(
    devices.map(async (device, index) => {
      for (let round = 0; round < 10; round++) {
        await device.sync.syncNow();
        await rate(device, [cardIds[index]]);
        await edit(device, 'card', { id: cardIds[index], back: `Round ${round}` });
      }
    }),
  );
  await syncInTurn(...devices, ...devices);
  expect(await rowsOf(devices[0], 'review')).toHaveLength(60);
  for (const device of devices)
    expect(await contentOf(device)).toEqual(await contentOf(devices[0]));
});
