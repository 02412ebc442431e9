import { TEST_PASSWORD } from '@flashcard-quiz/server/testing/test-server';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button, createDeck, field, openLibrary } from './support/decks';
import { continueAsGuest } from './support/getting-in';
import { expect, test } from './support/test';

const RECOVERY_CODE = /^(\w{4}-){4}\w{4}$/;
const openProfile = (page: Page) => page.getByRole('link', { name: 'Profile' }).click();
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

async function signIn(page: Page, username: string, { shared = false } = {}) {
  await page.goto('/sign-in?step=password');
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(TEST_PASSWORD);
  if (shared) await page.getByRole('checkbox', { name: /shared computer/ }).click();
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/');
}

test('a guest creates an account, keeps her deck, and later recovers it', async ({ page }) => {
  await continueAsGuest(page);
  await createDeck(page);
  await page.goto('/profile');
  await button(page, 'Create an account').click();
  await field(page, 'Username').fill('Maria.Clara');
  await field(page, 'Password').fill('short');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  const code = await shown(page, RECOVERY_CODE).innerText();
  await button(page, "I've saved it").click();
  await button(page, 'Add to my account').click();
  await expect(page).toHaveURL('/');

  await openProfile(page);
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my data/ }).click();
  const data = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(data.tables.card).toHaveLength(4);
  await button(page, 'Sign out').click();

  await button(page, 'Sign in').click();
  await button(page, 'Forgot password').click();
  await field(page, 'Username').fill('maria.clara');
  await field(page, 'Recovery code').fill(code);
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Set new password').click();
  await expect(shown(page, RECOVERY_CODE)).not.toHaveText(code);
  await button(page, "I've saved it").click();
  await openLibrary(page);
  await expect(shown(page, 'Islands')).toBeVisible();
});

test('signing out with unsent work warns, and keeps it for next time', async ({ page, server }) => {
  const { username, call } = await server.register();
  await signIn(page, username);
  await page.route('**/sync/**', (route) => route.abort());
  await createDeck(page);
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(shown(page, /changes have not been sent/)).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/sign-in');

  await page.unrouteAll();
  await signIn(page, username);
  await openProfile(page);
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  expect((await call('exportAccount')).tables.card).toHaveLength(4);
});

test('a shared computer signs in by code, stores nothing, and can be signed out from afar', async ({
  page,
  server,
  secondBrowser,
}) => {
  const { username, userId } = await server.register();
  await signIn(page, username);
  await createDeck(page);
  await page.goto('/profile');

  const computer = await secondBrowser();
  await computer.goto('/sign-in?step=code');
  await page.getByRole('button', { name: /Sign in on another device/ }).click();
  await field(page, 'Code').fill(await shown(computer, /^\w{3}-\w{3}$/).innerText());
  await button(page, 'Continue').click();
  await expect(shown(page, 'Shared computer · On the same network as you')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(computer).toHaveURL('/');
  await computer.reload();
  await expect(shown(computer, 'Islands')).toBeVisible();

  const onDisk = await computer.evaluate(async () => {
    const read = async (handle) =>
      handle.kind === 'file'
        ? (await handle.getFile()).text()
        : (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join();
    return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
  });
  expect(onDisk).toContain('guest.db');
  expect(onDisk).not.toMatch(new RegExp(`Luzon|${userId}`));
  expect(await computer.context().cookies()).toMatchObject([{ httpOnly: true, expires: -1 }]);

  await page.getByRole('button', { name: /^Sign out Chrome/ }).click();
  await expect(shown(page, /was signed out/)).toBeVisible();
  await computer.reload();
  await expect(computer).toHaveURL('/sign-in');
  expect(await computer.evaluate(() => sessionStorage.getItem('session'))).toBeNull();
});

test('a device that was signed out keeps its work and signs in again', async ({ page, server }) => {
  const { username, call } = await server.register();
  await signIn(page, username);
  await call('signOutDevice', (await call('devices')).devices[1]);
  await createDeck(page);
  await page.goto('/profile');
  await button(page, 'Sign in again').click();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await expect.poll(async () => (await call('syncPull', {})).rows?.length).toBeGreaterThan(0);
});

test('Profile changes the name and password, and deletes the account', async ({ page, server }) => {
  const { username } = await server.register();
  await signIn(page, username);
  await openProfile(page);
  await button(page, 'Change name').click();
  await field(page, 'Name').fill('Gabriela Silang');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Gabriela Silang' })).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL('/sign-in');
  expect((await server.request('login', { username, password: 'a brand new one' })).status).toBe(
    401,
  );
});
