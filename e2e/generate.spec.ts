import { buildPdf } from '@flashcard-quiz/server/documents/testing/build-pdf';
import {
  LECTURE_NOTES,
  lecturePdf,
  pauseAfter,
  writeLectureCards,
} from '@flashcard-quiz/server/features/generate/testing/lecture';
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { corpusPath, hasCorpus } from '../tests/support/corpus';
import { continueAsGuest } from './support/getting-in';
import { startRegistered } from './support/registered';
import { expect, test } from './support/test';

const TOPIC = 'What do you want to study?';
const DRAFT = /\/drafts\//;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const sources = (page: Page) => page.getByRole('button', { name: /^Source of/ });

async function chooseFile(page: Page, name: string, buffer: Buffer, opener = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function openForm(page: Page, source: 'Topic' | 'Notes' | 'File') {
  await page.goto('/generate');
  await page.getByRole('radio', { name: source }).click();
}

test.beforeEach(({ model }) => {
  Object.assign(model, { script: writeLectureCards, state: 'ready', failure: undefined });
});
test.afterEach(({ model }) => {
  Object.assign(model, { state: 'ready', failure: undefined, downloaded: undefined });
});

test('acceptance 6: a fourth generation shows the paywall and makes no call', async ({ page }) => {
  await startRegistered(page);
  for (const used of [1, 2, 3]) {
    await openForm(page, 'Topic');
    await page.getByLabel(TOPIC).fill(`Provincial capitals ${used}`);
    await button(page, 'Make cards').click();
    await expect(page.getByText('not checked against a source')).toBeVisible();
    await button(page, 'Save deck').click();
    await expect(page).toHaveURL(/\/decks\//);
  }

  const calls: string[] = [];
  page.on('request', (request) => request.url().includes('/ai/') && calls.push(request.url()));
  await openForm(page, 'Topic');
  await expect(page.getByText("You've used today's free AI decks")).toBeVisible();
  await expect(page.getByLabel(TOPIC)).toHaveValue('');
  await page.getByLabel(TOPIC).fill('One more');
  await button(page, 'Make cards').click();
  await expect(page).toHaveURL('/paywall');
  expect(calls).toEqual([]);
});

test('acceptance 7: a failed generation keeps the input and is free', async ({ page, model }) => {
  await startRegistered(page);
  await openForm(page, 'Topic');
  await page.getByLabel(TOPIC).fill('Provincial capitals');
  model.failure = 'unavailable';
  await button(page, 'Make cards').click();
  await expect(page.getByRole('alert')).toContainText("The AI isn't available right now");
  await expect(page.getByLabel(TOPIC)).toHaveValue('Provincial capitals');

  Object.assign(model, { state: 'loading', downloaded: 0.42 });
  await page.reload();
  await expect(page.getByText('downloading its AI: 42%')).toBeVisible();
  await expect(page.getByLabel(TOPIC)).toHaveValue('Provincial capitals');
  await expect(page.getByRole('button', { name: /left: 3\/3/ })).toBeVisible();
});

test('acceptance 8: a 2 MB PDF opens as a draft of up to 10 cards', async ({ page }) => {
  // PDF readers skip what follows the end of the file.
  const pdf = hasCorpus
    ? readFileSync(corpusPath('pdf/biology-lecture-slides-2mb.pdf'))
    : Buffer.concat([
        lecturePdf(),
        Buffer.alloc(2 * 1024 * 1024, '\n'),
        lecturePdf().subarray(-40),
      ]);
  await startRegistered(page);
  await page.setViewportSize({ width: 360, height: 2400 });
  await openForm(page, 'File');
  await chooseFile(page, 'week_3_lecture.pdf', pdf);
  await expect(page.getByLabel('From page')).toBeVisible({ timeout: 60_000 });
  await page.getByLabel('Number of cards').fill('10');
  await button(page, 'Make cards').click();

  await expect(page).toHaveURL(DRAFT);
  await expect(button(page, 'Save deck')).toBeEnabled();
  await expect(page.getByLabel('Deck title')).toHaveValue('Week 3 lecture');
  await expect(page.getByRole('heading', { name: /^([3-9]|10) cards$/ })).toBeVisible();
  await sources(page).first().click();
  await expect(page.getByRole('dialog')).toContainText(/Page or slide \d+/);
});

test('a bad file and a broken upload are explained, and pages can be chosen', async ({ page }) => {
  await startRegistered(page);
  await openForm(page, 'File');
  await chooseFile(page, 'scan.pdf', buildPdf(['']));
  await expect(page.getByRole('alert')).toHaveText("Couldn't read text from this file");

  await page.route('/files', (route) => route.abort(), { times: 1 });
  await chooseFile(page, 'received_8841', lecturePdf(), 'Choose another');
  await button(page, 'Try again').click();
  await page.getByLabel('From page').fill('11');
  await button(page, 'Make cards').click();

  await expect(page.getByText(/You asked for 20 cards and got \d\./)).toBeVisible();
  const cited = async () => [...new Set(await sources(page).allTextContents())].sort();
  await expect.poll(cited).toEqual(['p. 11', 'p. 12']);
});

test('a draft survives a reload and a lost signal, and joins a deck', async ({ page, model }) => {
  await startRegistered(page);
  const { script, resume } = pauseAfter(2);
  model.script = script;
  await openForm(page, 'Notes');
  await page.getByLabel('Paste your notes').fill(LECTURE_NOTES);
  await page.getByLabel('Number of cards').fill('5');
  await button(page, 'Make cards').click();
  await expect(page.getByText('Making cards: 2 of 5')).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: /My notes/ }).click();
  await expect(sources(page)).toHaveCount(2);
  await page.context().setOffline(true);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  resume();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: '5 cards' })).toBeVisible();

  await page
    .getByRole('button', { name: /^(?!Source).*\?/ })
    .first()
    .click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: '4 cards' })).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: '5 cards' })).toBeVisible();
  await button(page, 'Save deck').click();
  await expect(page).toHaveURL(/\/decks\//);
  const deck = page.url();

  model.script = pauseAfter(3).script;
  await openForm(page, 'Topic');
  await page.getByLabel(TOPIC).fill('Provincial capitals');
  await page.getByLabel(TOPIC).press('Enter');
  await expect(page.getByText('Making cards: 3 of 20')).toBeVisible();
  await button(page, 'Stop').click();
  await button(page, 'Add to a deck').click();
  await page.getByRole('button', { name: /My notes/ }).click();
  await expect(page).toHaveURL(deck);
  await expect(page.getByText('8 cards').first()).toBeVisible();
});

test('a guest is told about accounts, and makes Quick cards offline', async ({ page }) => {
  await continueAsGuest(page);
  await openForm(page, 'Notes');
  await expect(page.getByText('AI needs a free account')).toBeVisible();
  await page.getByLabel('Paste your notes').fill('Osmosis – the movement of water into a cell');
  await button(page, 'Quick cards, without AI').click();
  await expect(page).toHaveURL(DRAFT);
  await expect(page.getByText('made by rule without AI')).toBeVisible();
  await button(page, 'Back').click();

  await expect(page.getByText('Unsaved drafts')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Quick cards from notes').click();
  await expect(page.getByText("You're offline. Quick")).toBeVisible();
  await expect(button(page, 'Make cards')).toBeDisabled();
  await page.getByLabel('Paste your notes').fill('Ang pandiwa ay salitang nagsasaad ng kilos.');
  await button(page, 'Quick cards, without AI').click();
  await expect(page.getByRole('heading', { name: '1 card' })).toBeVisible();
});
