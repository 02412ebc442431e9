import { button, createDeck, field, ISLANDS, openLibrary, typeCards } from './support/decks';
import { continueAsGuest } from './support/getting-in';
import { expect, test } from './support/test';

const deckRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title} \\d`) });

test.describe('without an account', () => {
  test.beforeEach(({ page }) => continueAsGuest(page));

  test('30 cards are typed by keyboard alone, and a reload loses nothing', async ({ page }) => {
    await button(page, 'New deck').click();
    await expect(field(page, 'Title')).toBeFocused();
    const cards = Array.from({ length: 30 }, (_, index) => `q${index + 1}\na${index + 1}\n`);
    await page.keyboard.type(`Drugs\n${cards.join('')}Q7\nhalf`);
    await page.keyboard.press('Shift+Enter');
    await page.keyboard.type('typed');
    await expect(page.getByRole('button', { name: '30 q30 a30' })).toBeInViewport();
    await expect(page.getByText('Already in this deck, with the back “a7”')).toBeVisible();

    await page.reload();
    await expect(field(page, 'Title')).toHaveValue('Drugs');
    await expect(field(page, 'Back')).toHaveValue('half\ntyped');
    await expect(page.getByRole('button', { name: '1 q1 a1' })).toBeVisible();
    await button(page, 'Done').click();
    await expect(page.getByText('31 unrated')).toBeVisible();

    await page.goto('/decks/new');
    await expect(field(page, 'Title')).toHaveValue('');
    await expect(field(page, 'Front')).toHaveValue('');
  });

  test('cards are moved, deleted together, and restored', async ({ page }) => {
    await createDeck(page);
    await button(page, 'Edit').click();
    await button(page, 'Options for card 4').click();
    await button(page, 'Move').click();
    await field(page, 'Move to number').fill('2');
    await page.keyboard.press('Enter');
    await expect(button(page, `2 ${ISLANDS[3].join(' ')}`)).toBeVisible();

    await button(page, 'Select').click();
    await page.getByRole('checkbox', { name: /Luzon/ }).click();
    await page.getByRole('checkbox', { name: /Samar/ }).click();
    await button(page, 'Delete').click();
    await expect(page.getByRole('heading', { name: '2 cards' })).toBeVisible();

    await page.goto('/trash');
    await button(page, 'Restore Largest island').click();
    await expect(page.getByText('30 days left')).toHaveCount(1);
    await page.goto('/search?q=LUZÓN');
    await page.getByRole('button', { name: /Largest island/ }).click();
    await expect(field(page, 'Back')).toHaveValue('Luzon');
  });

  test('decks are filed, starred, filtered and deleted with Undo', async ({ page }) => {
    await createDeck(page, 'Verbs', [['ir', 'go']], 'Español');
    await createDeck(page, 'Nouns', [['casa', 'house']], 'espanol');
    await button(page, 'Star').click();
    await expect(button(page, 'Unstar')).toBeVisible();
    await page.goto('/library');
    await expect(page.getByRole('checkbox', { name: /espa.ol/i })).toHaveCount(1);
    await page.getByRole('checkbox', { name: 'Starred' }).click();
    await expect(deckRow(page, 'Verbs')).toBeHidden();

    await deckRow(page, 'Nouns').click({ delay: 800 });
    await button(page, 'Move').click();
    await page.getByRole('dialog').getByRole('button', { name: 'New folder' }).click();
    await field(page, 'Folder name').fill('Finals');
    await page.keyboard.press('Enter');
    await page.getByRole('radio', { name: 'Finals' }).click();
    await expect(deckRow(page, 'Nouns')).toBeVisible();
    await expect(deckRow(page, 'Verbs')).toBeHidden();

    await button(page, 'Options for Nouns').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('Nothing here yet')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(deckRow(page, 'Nouns')).toBeVisible();

    await button(page, 'Options for Finals').click();
    await button(page, 'Delete folder').click();
    await expect(page.getByRole('heading', { name: '2 decks' })).toBeVisible();
  });
});
