import { topicsOf } from '@flashcard-quiz/core/library/topics';
import { DAY } from '@flashcard-quiz/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openTestClient } from '../testing/test-client';

const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ front: `Q${index}`, back: `A${index}` }));

async function openDeck(cards = numbered(4), options = {}) {
  const client = await openTestClient(options);
  const deckId = await client.library.createDeck({ title: 'Islands' }, cards);
  const fronts = async (page?) =>
    (await client.library.cards(deckId, page)).map(({ front }) => front);
  return { ...client, deckId, fronts, ids: await client.library.cardIds(deckId) };
}

describe('decks and cards', () => {
  test('keeps cards in the order added, with their source, and reads them by page', async () => {
    const { library, deckId, fronts } = await openDeck();
    await library.addCards(deckId, [
      { front: ' Mayon ', back: 'Albay', source: { page: 9, quote: 'Mayon, Albay' } },
    ]);
    expect(await fronts({ offset: 3, limit: 5 })).toEqual(['Q3', 'Mayon']);
    expect((await library.cards(deckId))[4]).toMatchObject({ sourcePage: 9, rating: 'none' });
    expect((await library.deck(deckId)).counts).toEqual({ cards: 5, easy: 0, hard: 0, unrated: 5 });
  });

  test('saves nothing of a deck that has a bad card', async () => {
    const { library } = await openTestClient();
    await expect(library.createDeck({ title: 'A' }, [{ front: 'a', back: ' ' }])).rejects.toThrow();
    expect(await library.decks()).toEqual([]);
  });

  test('lists the deck that was last added to first', async () => {
    let now = 1000;
    const { library, deckId } = await openDeck(numbered(1), { clock: () => (now += 1000) });
    await library.createDeck({ title: 'Rivers' });
    expect((await library.decks())[0].title).toBe('Rivers');
    await library.addCards(deckId, numbered(1));
    expect((await library.decks())[0].title).toBe('Islands');
  });

  test('finds repeated fronts among the live cards of one deck', async () => {
    const fronts = ['Las Piñas', 'las  PINAS', 'Las', 'Cebu'];
    const { library, deckId, ids } = await openDeck(fronts.map((front) => ({ front, back: 'x' })));
    await library.createDeck({ title: 'Other' }, [{ front: 'Cebu', back: 'x' }]);
    expect(await library.repeatedFronts(deckId, fronts)).toEqual(fronts.slice(0, 2));
    expect((await library.cardWithFront(deckId, 'LAS PIÑAS ')).id).toBe(ids[0]);
    await library.remove('card', [ids[2]]);
    expect(await library.cardWithFront(deckId, 'Las')).toBeNull();
  });

  test('counts topics that differ in case or accents as one', () => {
    const topics = ['Biology', 'espanol', 'Español', '', 'Español', 'biology'];
    expect(topicsOf(topics.map((topic) => ({ topic })))).toEqual(['Español', 'Biology']);
  });
});

describe('reordering', () => {
  test('any moves give the order of a plain list, even from tied positions', async () => {
    const place = fc.nat(5);
    const ties = fc.array(fc.nat(2), { minLength: 6, maxLength: 6 });
    const property = fc.asyncProperty(
      ties,
      fc.array(fc.tuple(place, place)),
      async (tied, moves) => {
        const { library, store, deckId, ids } = await openDeck(numbered(6));
        const edits = ids.map((id, index) => ({ id, position: tied[index] }));
        await store.write((writer) => writer.update('card', edits));
        const expected = await library.cardIds(deckId);
        for (const [from, to] of moves) {
          await library.moveCard(expected[from], to);
          expected.splice(to, 0, ...expected.splice(from, 1));
        }
        expect(await library.cardIds(deckId)).toEqual(expected);
      },
    );
    await fc.assert(property, { numRuns: 30 });
  });

  test('survives halving one gap until no number fits, and changes few rows', async () => {
    const { library, store, deckId, ids } = await openDeck(numbered(200), { userId: 'student' });
    for (let move = 0; move < 150; move++) {
      const last = ids.pop();
      await library.moveCard(last, 2);
      ids.splice(2, 0, last);
    }
    expect(await library.cardIds(deckId)).toEqual(ids);
    const queued = await store.db.selectFrom('outbox').select('number').execute();
    expect(queued.length - 201).toBeLessThan(600);
  });
});

describe('deleting', () => {
  test("a deleted folder's decks are unfiled until it is undone", async () => {
    const { library, deckId } = await openDeck();
    const folderId = await library.createFolder('Finals');
    await library.moveDecks([deckId], folderId);
    const undo = await library.remove('folder', [folderId]);
    expect(await library.deck(deckId)).toMatchObject({ folderId: null, folderName: null });
    await undo();
    expect(await library.deck(deckId)).toMatchObject({ folderId, folderName: 'Finals' });
  });

  test('Undo shares a deck again, and a restore leaves it private', async () => {
    const { library, deckId } = await openDeck();
    await library.editDeck(deckId, { visibility: 'shared' });
    const undo = await library.remove('deck', [deckId]);
    expect(await library.deck(deckId)).toBeNull();
    await undo();
    expect((await library.deck(deckId)).visibility).toBe('shared');
    await library.remove('deck', [deckId]);
    await library.restore('deck', [deckId]);
    expect((await library.deck(deckId)).visibility).toBe('private');
  });

  test('the Trash counts down 30 days, and a deck returns with its cards', async () => {
    let now = 100 * DAY;
    const { library, deckId, ids, fronts } = await openDeck(numbered(3), { clock: () => now });
    await library.remove('card', [ids[0]]);
    await library.remove('deck', [deckId]);
    now += 6.5 * DAY;
    expect(await library.trash(9)).toMatchObject({
      decks: [{ cards: 2, daysLeft: 24 }],
      cards: [],
    });
    await library.restore('deck', [deckId]);
    expect(await fronts()).toEqual(['Q1', 'Q2']);
    expect((await library.trash(9)).cards).toMatchObject([{ front: 'Q0', deckTitle: 'Islands' }]);
    now += 24 * DAY;
    expect(await library.trash(9)).toEqual({ decks: [], cards: [] });
  });
});

describe('search', () => {
  const cards = [
    { front: 'City', back: 'Las Piñas' },
    { front: 'Saline', back: '0.9% NaCl' },
    { front: 'snake_case', back: "it's a \\ style" },
  ];

  test.each([
    ['PINAS', ['City']],
    ['piñas city', ['City']],
    ['%', ['Saline']],
    ['_', ['snake_case']],
    ["it's \\", ['snake_case']],
    ['c_ty', []],
    ['  ', []],
    ['city '.repeat(5000), ['City']],
  ])('query %#', async (text, expected) => {
    const { library } = await openDeck(cards);
    expect((await library.search(text, 9)).cards.map(({ front }) => front)).toEqual(expected);
  });

  test('finds decks by title, and nothing that is in the Trash', async () => {
    const { library, deckId, ids } = await openDeck(cards);
    await library.remove('card', [ids[0]]);
    expect(await library.search('city', 9)).toEqual({ decks: [], cards: [] });
    expect((await library.search('ÍSLAND', 9)).decks).toHaveLength(1);
    await library.remove('deck', [deckId]);
    expect(await library.search('s', 9)).toEqual({ decks: [], cards: [] });
  });
});
