import { button, createDeck, field, ISLANDS, openLibrary } from './support/decks';
import { continueAsGuest } from './support/getting-in';
import { signInLike, startRegistered } from './support/registered';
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

test.describe('with an account', () => {
  test.beforeEach(async ({ page }) => {
    await startRegistered(page);
    await page.goto('/');
  });

  async function expectAfterSync(other, path, target) {
    await expect(async () => {
      await other.goto(path);
      await expect(target).toBeVisible({ timeout: 8000 });
    }).toPass({ timeout: 40_000 });
  }

  test('acceptance 1: a new Library says "No decks yet" and offers to create', async ({ page }) => {
    await openLibrary(page);
    await expect(page.getByText('No decks yet')).toBeVisible();
    await expect(button(page, 'New deck')).toBeEnabled();
    await expect(button(page, 'Make with AI')).toBeEnabled();
  });

  test('acceptance 2: a typed deck is in Library and on the website', async ({
    page,
    secondBrowser,
  }) => {
    await createDeck(page);
    await page.goto('/library');
    await expect(button(page, 'Islands 4 cards')).toBeVisible();

    const laptop = await signInLike(page, await secondBrowser());
    await expectAfterSync(laptop, '/library', button(laptop, 'Islands 4 cards'));
  });

  test('acceptance 10: an offline edit is kept and synced, and AI is off meanwhile', async ({
    page,
    context,
    secondBrowser,
  }) => {
    const deckId = await createDeck(page);
    await context.setOffline(true);
    await expect(button(page, 'Tutor')).toBeDisabled();
    await expect(page.getByText("You're offline. AI needs").last()).toBeVisible();
    await page.getByRole('button', { name: /Largest island/ }).click();
    await field(page, 'Back').fill('Luzon, in the north');
    await button(page, 'Save').click();
    await expect(button(page, 'Largest island Luzon, in the north')).toBeVisible();

    await context.setOffline(false);
    await expect(button(page, 'Tutor')).toBeEnabled();
    const laptop = await signInLike(page, await secondBrowser());
    await expectAfterSync(laptop, `/decks/${deckId}`, laptop.getByText('Luzon, in the north'));
  });
});
