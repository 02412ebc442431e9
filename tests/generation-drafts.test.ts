import { keptCards } from '@flashcard-quiz/client/generation/deck-draft';
import { isUnfinished } from '@flashcard-quiz/client/generation/generation';
import { openTestClient, seedDeck } from '@flashcard-quiz/client/testing/test-client';
import {
  LECTURE_NOTES,
  pauseAfter,
  writeLectureCards,
} from '@flashcard-quiz/server/features/generate/testing/lecture';
import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { ScriptedModel } from '@flashcard-quiz/server/text-model/testing/scripted-model';
import { afterAll, beforeEach, expect, test } from 'vitest';

const model = new ScriptedModel();
const server = await startTestServer({ model, automaticJobs: true });
afterAll(() => server.close());
beforeEach(() => void (model.script = writeLectureCards));

const NOTES = { source: 'notes', text: LECTURE_NOTES, count: 6 } as const;

async function newDevice() {
  const { token, userId } = await server.register();
  const link = { loses: undefined as 'requests' | 'replies' | undefined };
  async function lossyFetch(url, init) {
    if (link.loses === 'requests') throw new TypeError('offline');
    const reply = await fetch(url, init);
    if (link.loses === 'replies') throw new TypeError('offline');
    return reply;
  }
  const client = await openTestClient({ fetch: lossyFetch, baseUrl: server.url, token, userId });
  async function follow(id: string, enough = Infinity) {
    for (;;) {
      const draft = (await client.generation.draft(id))!;
      if (!isUnfinished(draft) || draft.received >= enough) return draft;
      // Two screens may follow one draft at once.
      await Promise.all([client.generation.fetchNews(id), client.generation.fetchNews(id)]);
    }
  }
  return { ...client, link, follow };
}

test('a start whose reply was lost is found again and charged once', async () => {
  const { generation, plan, link, follow } = await newDevice();
  link.loses = 'replies';
  await expect(generation.start(NOTES, 'Capitals')).rejects.toMatchObject({ code: 'unreachable' });
  link.loses = undefined;

  const draft = await follow(await generation.start(NOTES, 'Capitals'));
  expect(draft.cards).toHaveLength(6);
  expect(await generation.drafts()).toHaveLength(1);
  expect((await plan.refresh()).quota.generate.left).toBe(2);
});

test('a start that never arrived ends as a failure', async () => {
  const { generation, link, follow } = await newDevice();
  link.loses = 'requests';
  await expect(generation.start(NOTES, 'Capitals')).rejects.toThrow();
  link.loses = undefined;
  const [{ id }] = await generation.drafts();
  expect(await follow(id)).toMatchObject({ status: 'failed', error: 'unreachable' });
});

test('edits made while cards arrive stay, and the draft is saved once', async () => {
  const device = await newDevice();
  const { generation, library, follow } = device;
  const { script, resume } = pauseAfter(2);
  model.script = script;
  const id = await generation.start(NOTES, 'Capitals');
  await follow(id, 2);
  await generation.editCard(id, 0, { removed: true });
  await generation.editCard(id, 1, { back: 'Edited' });
  await generation.addCard(id, { front: 'Mine', back: 'Too' });
  resume();
  expect(keptCards(await follow(id))).toHaveLength(6);

  const { deckId } = await seedDeck(device, [['Old', 'Card']]);
  await Promise.allSettled([generation.save(id, { deckId }), generation.save(id, { deckId })]);
  const cards = await library.cards(deckId);
  expect(cards.slice(0, 3).map(({ back }) => back)).toEqual(['Card', 'Edited', 'Too']);
  expect(cards).toHaveLength(7);
  expect(LECTURE_NOTES).toContain(cards[6].sourceQuote);
  expect(await generation.drafts()).toEqual([]);
});
