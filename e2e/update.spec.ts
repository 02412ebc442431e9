import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { appendFile, cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { button, field } from './support/decks';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('a new version is offered, and taking it keeps a half-typed card', async ({ page }, info) => {
  const websiteFolder = info.outputPath('website');
  await cp('apps/app/dist', websiteFolder, { recursive: true });
  const worker = join(websiteFolder, 'sw.js');
  for (const packed of ['br', 'gz']) await rm(`${worker}.${packed}`, { force: true });
  const server = await startTestServer({ websiteFolder });

  try {
    await page.goto(server.url);
    await button(page, 'Continue without an account').click();
    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.goto(`${server.url}/decks/new`);
    await field(page, 'Title').fill('Islands');
    await field(page, 'Front').fill('Largest isl');

    await appendFile(worker, '\n// The next version');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(page.getByText('A new version is ready.')).toBeVisible();
    const reloaded = page.waitForEvent('load');
    await button(page, 'Update').click();
    await reloaded;
    await expect(field(page, 'Front')).toHaveValue('Largest isl');
    await expect(field(page, 'Title')).toHaveValue('Islands');
  } finally {
    await page.close();
    await server.close();
  }
});
