import type { Page } from '@playwright/test';
import { button, createDeck, field, ISLANDS } from './support/decks';
import { continueAsGuest } from './support/getting-in';
import { signInLike, startRegistered } from './support/registered';
import { expect, test } from './support/test';

const FRONTS = ISLANDS.map(([front]) => front);
const FIVE_ISLANDS = [...ISLANDS, ['Island of Bacolod', 'Negros']];

// Screens further down the stack stay in the page, hidden.
const text = (page: Page, wanted: string | RegExp) =>
  page.getByText(wanted, { exact: true }).filter({ visible: true });
const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name });
const see = (page: Page, wanted: string) => expect(text(page, wanted)).toBeVisible();

/** The card on screen, wherever chance put it in the order. */
async function shownCard(page: Page, cards = ISLANDS) {
  const fronts = new RegExp(`^(${cards.map(([front]) => front).join('|')})$`);
  const shown = await text(page, fronts).innerText();
  return cards.find(([front]) => front === shown);
}

async function rate(page: Page, ...ratings: string[]) {
  for (const rating of ratings) {
    await button(page, 'Show answer').click();
    await button(page, rating).click();
  }
}

async function editFront(page: Page, front: string) {
  await page.keyboard.press('e');
  await field(page, 'Front').fill(front);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function startQuizOf(page: Page, type: string) {
  await button(page, 'Quiz').click();
  for (const name of ['Multiple choice', 'True or false', 'Fill in the blank']) {
    await checkbox(page, name).setChecked(name === type);
  }
  await button(page, 'Start quiz').click();
  await button(page, "I don't know").waitFor();
}

test.describe('without an account', () => {
  test.beforeEach(({ page }) => continueAsGuest(page));

  test('acceptance 3: "Hard only" shows just the card rated Hard', async ({ page }) => {
    await createDeck(page);
    await button(page, 'Flashcards').click();
    await rate(page, 'Easy', 'Hard', 'Easy', 'Easy');
    await button(page, 'Back to deck').click();

    await button(page, 'Flashcards').click();
    await see(page, '4 left');
    await page.getByRole('radio', { name: 'Hard only' }).click();
    await see(page, '1 of 1');
    await see(page, FRONTS[1]);
    await rate(page, 'Easy');
    await see(page, 'Round complete');
  });

  test('acceptance 4: a wrong choice is marked, with the right answer', async ({ page }) => {
    await createDeck(page);
    await startQuizOf(page, 'Multiple choice');
    const [, right] = await shownCard(page);
    const choices = page.getByRole('group', { name: 'Your answer' }).getByRole('button');
    await expect(choices).toHaveCount(4);
    await choices.filter({ hasNotText: right }).first().click();

    const feedback = page.getByRole('alert').filter({ hasText: 'Wrong' });
    await expect(feedback).toContainText(`Right answer${right}`);
    await expect(choices).toHaveCount(0);
  });

  test('acceptance 5: with 3 cards, multiple choice is off and says why', async ({ page }) => {
    await createDeck(page, 'Islands', ISLANDS.slice(0, 3));
    await button(page, 'Quiz').click();
    await expect(checkbox(page, 'Multiple choice')).toBeDisabled();
    await expect(checkbox(page, 'Multiple choice')).not.toBeChecked();
    await see(page, 'Needs at least 4 cards. This deck has 3.');
    await expect(button(page, 'Start quiz')).toBeEnabled();
  });

  test('acceptance 9: five ratings take a streak of 4 to 5', async ({ page }) => {
    const deckId = await createDeck(page, 'Islands', FIVE_ISLANDS);
    const nextYear = new Date().getFullYear() + 1;

    for (const day of [1, 2, 3, 4, 5]) {
      await page.clock.setSystemTime(`${nextYear}-03-0${day}T12:00:00+08:00`);
      await page.goto('/');
      await see(page, `${day - 1} day streak`);
      await page.goto(`/decks/${deckId}/flashcards`);
      for (const left of [5, 4, 3, 2, 1]) {
        await see(page, `${left} left`);
        await expect(page.getByText(/\d-day streak/)).toHaveCount(0);
        await page.keyboard.type(' 2');
      }
      await see(page, `${day}-day streak`);
    }
    await page.goto('/');
    await see(page, '5 day streak');
  });

  test('a reload resumes back first, then keys, undo, edit and shuffle work', async ({ page }) => {
    await createDeck(page);
    await button(page, 'Flashcards').click();
    await checkbox(page, 'Back first').click();
    await see(page, 'Luzon');
    await rate(page, 'Hard');
    // The address names the session once it is saved.
    await expect(page).toHaveURL(/session=/);
    await page.reload();
    await see(page, 'Panay');

    // The first key is ignored, since the answer is unseen.
    await page.keyboard.type('2 ');
    await see(page, FRONTS[1]);
    await page.keyboard.press('2');
    await see(page, 'Leyte');
    await page.keyboard.press('u');
    await see(page, 'Panay');

    await editFront(page, 'Island of Roxas');
    await button(page, 'Show answer').click();
    await see(page, 'Island of Roxas');
    await checkbox(page, 'Shuffle').click();
    await expect(checkbox(page, 'Shuffle')).toBeChecked();
    await see(page, '2 of 4');
  });

  test('an "Almost" claimed as right stays out of "Review wrong"', async ({ page }) => {
    const cards = [
      ['Makes ATP', 'mitochondria'],
      ['Holds chlorophyll', 'chloroplast'],
    ];
    await createDeck(page, 'Cells', cards);
    await startQuizOf(page, 'Fill in the blank');
    const [claimed, spelling] = await shownCard(page, cards);
    await field(page, 'Your answer').fill(spelling.replace('ch', 'c'));
    await page.keyboard.press('Enter');
    await see(page, 'Almost');
    await button(page, 'I was right').click();
    await see(page, 'Counted as correct');
    await button(page, 'Continue').click();

    await field(page, 'Your answer').fill('nucleus');
    const [missed, right] = await shownCard(page, cards);
    await button(page, 'Check').click();
    await see(page, 'Wrong');
    await expect(button(page, 'I was right')).toBeHidden();
    await button(page, 'Continue').click();
    await see(page, '1 of 2 correct');

    await button(page, 'Review wrong').click();
    await expect(page.getByRole('listitem')).toHaveText([
      `${missed}You answerednucleusRight answer${right}`,
    ]);
    await expect(text(page, claimed)).toBeHidden();
    await button(page, 'Try it again').click();
    await see(page, '1 of 1');
    await see(page, missed);
  });
});

test('Home in another browser offers a half-done run at the same card', async ({
  page,
  secondBrowser,
}) => {
  await startRegistered(page);
  await page.goto('/');
  await createDeck(page);
  await button(page, 'Flashcards').click();
  await rate(page, 'Hard', 'Easy');
  await see(page, FRONTS[2]);

  const laptop = await signInLike(page, await secondBrowser());
  const offer = text(laptop, 'Flashcards · 2 of 4 done');
  await expect(async () => {
    await laptop.goto('/');
    await expect(offer).toBeVisible({ timeout: 8000 });
  }).toPass({ timeout: 40_000 });
  await offer.click();
  await see(laptop, '3 of 4');
  await see(laptop, FRONTS[2]);
});
