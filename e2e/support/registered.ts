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

/** Gives the other browser the session and none of the data. */
export async function signInLike(page: Page, other: Page) {
  await other.context().addCookies(await page.context().cookies());
  await other.goto('/health');
  const session = await page.evaluate(() => localStorage.getItem('session'));
  await other.evaluate((stored) => localStorage.setItem('session', stored), session);
  return other;
}
