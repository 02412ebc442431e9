import { openTestClient, seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { TEST_PASSWORD, type TestServer } from '@flashcard-quiz/server/testing/test-server';
import type { Page } from '@playwright/test';

const CAPITALS = [
  ['What is the capital of Albay?', 'Legazpi'],
  ['What is the capital of Ilocos Norte?', 'Laoag'],
];

/** Signs the browser in to a new account that made a deck on another device. */
export async function signInWithDeck(page: Page, server: TestServer) {
  const student = await server.register();
  const phone = await openTestClient({ fetch, baseUrl: server.url, ...student });
  const deck = await seedDeck(phone, CAPITALS, 'Provincial capitals');
  await phone.sync.syncNow();
  await phone.close();

  const data = { username: student.username, password: TEST_PASSWORD, useCookie: true };
  await page.goto('/sign-in');
  await page.evaluate(async (body) => {
    const reply = await fetch('/auth/login', { method: 'POST', body });
    localStorage.setItem('session', await reply.text());
  }, JSON.stringify(data));
  return { ...deck, student, address: `/decks/${deck.deckId}/tutor` };
}
