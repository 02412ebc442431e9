import { expect, type Page } from '@playwright/test';

export const ISLANDS = [
  ['Largest island', 'Luzon'],
  ['Island of Iloilo', 'Panay'],
  ['Island of Tacloban', 'Leyte'],
  ['Island of Catbalogan', 'Samar'],
];

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export async function openLibrary(page: Page) {
  await page.getByRole('link', { name: 'Library' }).click();
  await expect(page).toHaveURL('/library');
}

/** Types cards with the keyboard alone, from the Front field. */
export async function typeCards(page: Page, cards: string[][]) {
  for (const side of cards.flat()) {
    await page.keyboard.insertText(side);
    await page.keyboard.press('Enter');
  }
}

/** Makes a deck in the editor and ends on its screen. Gives the deck's id. */
export async function createDeck(page: Page, title = 'Islands', cards = ISLANDS, topic = '') {
  await page.goto('/decks/new');
  await field(page, 'Title').fill(title);
  await field(page, 'Topic').fill(topic);
  await field(page, 'Front').focus();
  await typeCards(page, cards);
  await button(page, 'Done').click();
  await expect(page).toHaveURL(/\/decks\/[0-9a-f-]{36}$/);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  return page.url().split('/').pop();
}
