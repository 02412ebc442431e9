import type { Page } from '@playwright/test';
import config from '../playwright.config';
import { button, createDeck, field, openLibrary, typeCards } from './support/decks';
import { continueAsGuest } from './support/getting-in';
import { startRegistered } from './support/registered';
import { expect, test } from './support/test';

test.use({
  serviceWorkers: 'allow',
  launchOptions: {
    ...config.use.launchOptions,
    ignoreDefaultArgs: ['--disable-back-forward-cache'],
    args: ['--host-resolver-rules=MAP plain.test 127.0.0.1'],
  },
});

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

async function returnTo(page: Page) {
  await page.bringToFront();
  // Under Playwright every tab believes that it has the focus all along.
  await page.evaluate(() => dispatchEvent(new Event('focus')));
}

async function fillDeck(page: Page, title: string) {
  await field(page, 'Title').fill(title);
  await field(page, 'Front').focus();
  await typeCards(page, [['Largest island', 'Luzon']]);
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('starts with no network on a deep route', async ({ page, context }) => {
  await continueAsGuest(page);
  const deckId = await createDeck(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto('/privacy');
  await expect(page.locator('#root')).toHaveCount(0);
  await page.close();

  await context.setOffline(true);
  const later = await context.newPage();
  await later.goto(`/decks/${deckId}`);
  await expect(later.getByRole('heading', { name: 'Islands' })).toBeVisible();
  await createDeck(later, 'Made offline');
});

test('two tabs write in turn and see each other’s work', async ({ page, context }) => {
  await continueAsGuest(page);
  await openLibrary(page);
  const tabs = [await context.newPage(), await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/decks/new');
    await expect(field(tab, 'Title')).toBeVisible();
  }
  for (const [index, tab] of tabs.entries()) {
    await returnTo(tab);
    await fillDeck(tab, `Deck ${index}`);
    await returnTo(page);
    await expect(shown(page, `Deck ${index}`)).toBeVisible();
  }
});

test('a shared computer keeps unsent work while another tab has a turn', async ({
  page,
  context,
}) => {
  await startRegistered(page);
  await page.evaluate(() => {
    const session = { ...JSON.parse(localStorage.getItem('session')), sharedComputer: true };
    sessionStorage.setItem('session', JSON.stringify(session));
    localStorage.clear();
  });
  await context.route('**/sync**', (route) => route.abort());
  await page.goto('/decks/new');
  await fillDeck(page, 'Only in memory');
  const other = await context.newPage();
  await other.goto('/');
  await expect(button(other, 'Continue without an account')).toBeVisible();
  await returnTo(page);
  await button(page, 'Back').click();
  await openLibrary(page);
  await expect(shown(page, 'Only in memory')).toBeVisible();
});

test('back and forward work with the page cache on', async ({ page }) => {
  await continueAsGuest(page);
  await openLibrary(page);
  await page.evaluate(() => Object.assign(window, { wasCached: true }));
  await createDeck(page);
  await page.evaluate(() => history.back());
  // Playwright loses track of a page that the cache restores, so the browser is asked directly.
  const browser = await page.context().newCDPSession(page);
  const read = (expression: string) =>
    browser.send('Runtime.evaluate', { expression }).then(
      ({ result }) => result.value,
      () => undefined,
    );
  await expect.poll(() => read('window.wasCached')).toBe(true);
  await expect.poll(() => read('document.body.innerText')).toContain('Islands');
  await read('history.forward()');
  await expect.poll(() => read('document.body.innerText')).toContain('Luzon');
});

test('plain HTTP gets a message', async ({ page, server }) => {
  await page.goto(`http://plain.test:${new URL(server.url).port}/`);
  await expect(shown(page, /Open the https:\/\/ address/)).toBeVisible();
});

test('blocked storage gets a message', async ({ page }) => {
  await page.addInitScript(() => {
    const get = () => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
    for (const name of ['localStorage', 'sessionStorage'])
      Object.defineProperty(window, name, { get });
  });
  await page.goto('/');
  await expect(shown(page, /not letting the site save/)).toBeVisible();
});

test('a full disk gets a message', async ({ page, context, server }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 40_000 });
  await page.goto('/');
  await expect(shown(page, /out of storage/)).toBeVisible();
});
