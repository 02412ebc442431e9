import { TEST_PASSWORD } from '@flashcard-quiz/server/testing/test-server';
import type { Page } from '@playwright/test';

/** Gives the browser a new account's session without going through the sign-in screens. */
export async function startRegistered(page: Page) {
  await page.goto('/health');
  await page.evaluate(async (password) => {
    const username = `student${crypto.randomUUID().slice(0, 8)}`;
    const body = JSON.stringify({ username, password, useCookie: true });
    const { user } = await (await fetch('/auth/register', { method: 'POST', body })).json();
    localStorage.setItem('session', JSON.stringify({ user }));
  }, TEST_PASSWORD);
}
