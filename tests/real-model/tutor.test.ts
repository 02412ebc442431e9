import { openTestClient, seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { TEST_THREADS, testModelPath } from './support/test-model';

it('answers from the deck piece by piece, and keeps the answer out of a hint', async () => {
  const env = { MODEL: testModelPath(), MODEL_THREADS: String(TEST_THREADS) };
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const client = await openTestClient({ fetch, baseUrl: server.url, ...(await server.register()) });
  onTestFinished(() => client.close());
  const { deckId, cardIds } = await seedDeck(client, [
    ['What is the capital of Albay?', 'Legazpi'],
    ['What is the capital of Ilocos Norte?', 'Laoag'],
  ]);
  await vi.waitUntil(() => server.services.model.status().state === 'ready', 60_000);

  const onText = vi.fn();
  function ask(message: string, more = {}) {
    const ids = { question: client.newId(), reply: client.newId() };
    const { signal } = new AbortController();
    return client.tutor.ask({ deckId, message, ids, ...more }, { signal, onText });
  }

  expect(await ask('Which city is the capital of Ilocos Norte?')).toContain('Laoag');
  expect(onText.mock.calls.length).toBeGreaterThan(1);

  const hint = await ask('Give me a hint.', { intent: 'hint', cardId: cardIds[0] });
  expect(hint).not.toBe('');
  expect(hint).not.toMatch(/legazpi/i);
  expect((await client.plan.refresh()).quota.tutor.left).toBe(1);
});
