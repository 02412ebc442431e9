import { expect, test } from 'vitest';
import { openTestClient, seedDeck } from '../testing/test-client';

async function twoCards() {
  const client = await openTestClient({ userId: 'student' });
  const deck = await seedDeck(client, [
    ['Las Piñas', 'City'],
    ['Taal', 'Volcano'],
  ]);
  const { store } = client;
  const counts = () => store.db.selectFrom('deckCount').selectAll().executeTakeFirst();
  const queued = async () =>
    (await store.db.selectFrom('outbox').selectAll().execute()).map((row) =>
      JSON.parse(row.change),
    );
  const review = async (fields) => {
    const id = client.newId();
    const blank = { sessionId: id, questionType: null, answer: null, undoes: null };
    await store.write((writer) =>
      writer.create('review', [{ id, cardId: deck.cardIds[0], ...blank, ...fields }]),
    );
    return id;
  };
  return { store, counts, queued, review, ...deck };
}

test('an edit queues only the fields that it changed', async () => {
  const { store, cardIds, queued } = await twoCards();
  await store.write((writer) =>
    writer.update('card', [{ id: cardIds[1], front: 'Taal', back: 'Lake' }]),
  );
  expect((await queued()).at(-1).fields).toEqual({ back: 'Lake' });
});

test('an invalid change rolls its whole transaction back', async () => {
  const { store, cardIds, queued, counts } = await twoCards();
  const write = store.write(async (writer) => {
    await writer.update('card', [{ id: cardIds[0], deletedAt: writer.now }]);
    await writer.update('card', [{ id: cardIds[1], back: 'a\u0000b' }]);
  });
  await expect(write).rejects.toThrow('badCharacter');
  expect(await queued()).toHaveLength(3);
  expect(await counts()).toMatchObject({ cards: 2 });
});

test('counts follow ratings, undoing and deleting', async () => {
  const { store, cardIds, counts, review } = await twoCards();
  const hard = await review({ result: 'hard', at: 1 });
  const easy = await review({ result: 'easy', at: 2 });
  expect(await counts()).toMatchObject({ cards: 2, easy: 1, hard: 0 });
  await review({ result: 'undo', at: 3, undoes: easy });
  expect(await counts()).toMatchObject({ cards: 2, easy: 0, hard: 1 });
  await review({ result: 'undo', at: 4, undoes: hard });
  expect(await counts()).toMatchObject({ cards: 2, easy: 0, hard: 0 });
  await store.write((writer) => writer.update('card', [{ id: cardIds[0], deletedAt: writer.now }]));
  expect(await counts()).toMatchObject({ cards: 1 });
});

test('a failing transaction does not take an overlapping one with it', async () => {
  const { store, cardIds } = await twoCards();
  const failing = store.write(async (writer) => {
    await writer.update('card', [{ id: cardIds[0], back: 'Lost' }]);
    throw new Error('stopped');
  });
  const working = store.write((writer) =>
    writer.update('card', [{ id: cardIds[1], back: 'Kept' }]),
  );
  await Promise.allSettled([failing, working]);
  const cards = await store.db.selectFrom('card').select('search').orderBy('position').execute();
  expect(cards).toEqual([{ search: 'las pinas\ncity' }, { search: 'taal\nkept' }]);
});
