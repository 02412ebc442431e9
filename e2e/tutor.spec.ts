import { issueCodes } from '@flashcard-quiz/server/features/billing/prepaid-codes';
import { listReports } from '@flashcard-quiz/server/features/reports/reports';
import type { Page } from '@playwright/test';
import { button, field } from './support/decks';
import { expect, test } from './support/test';
import { signInWithDeck } from './support/tutor';

const conversation = (page: Page) => page.getByRole('log', { name: 'Conversation' });
const replies = (page: Page) => button(page, 'Report this reply');

async function send(page: Page, message: string) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

async function chat(page: Page, messages: number) {
  for (let sent = 1; sent <= messages; sent++) {
    await send(page, `Question ${sent}`);
    await expect(replies(page)).toHaveCount(sent);
  }
}

test.beforeEach(({ model }) => {
  model.script = () => 'Legazpi lies under Mayon.';
  model.calls.length = 0;
});
test.afterEach(({ model }) => {
  model.failure = undefined;
});

test('acceptance 12: a subscriber gets replies to 5 tutor messages', async ({ page, server }) => {
  const { address } = await signInWithDeck(page, server);
  await page.goto('/paywall');
  await expect(page.getByText('This is a trial server')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('You have unlimited AI')).toBeVisible();

  await page.goto(address);
  await chat(page, 5);
  await expect(page.getByText('Legazpi lies under Mayon.')).toHaveCount(5);
  await expect(page.getByText(/\d\/3|used today|free/i)).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the fourth message opens the paywall, where a code lifts the limit', async ({
  page,
  server,
  model,
}) => {
  const { address } = await signInWithDeck(page, server);
  await page.setExtraHTTPHeaders({ via: '1.1 proxy' });
  await page.goto(address);
  await chat(page, 3);
  await expect(page.getByText('0/3 left')).toBeVisible();
  await send(page, 'One more');
  await expect(page.getByText("You've used today's 3 free tutor messages.")).toBeVisible();
  await expect(page.getByText('₱99')).toBeVisible();
  expect(model.calls).toHaveLength(3);

  await button(page, 'Restore').click();
  await expect(page.getByText('no subscription to restore')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('Enter a prepaid code')).toBeVisible();
  const batch = { batch: 'e2e', count: 1, days: 30, expiresAt: Number.MAX_SAFE_INTEGER };
  const [code] = await issueCodes(server.services.db, batch);
  await field(page, 'Prepaid code').fill(code.toLowerCase());
  await page.keyboard.press('Enter');
  await button(page, 'Continue').click();

  await expect(field(page, 'Message')).toHaveValue('One more');
  await field(page, 'Message').press('Enter');
  await expect(replies(page)).toHaveCount(4);
});

test('a busy tutor keeps the input and the use, and history reads offline', async ({
  page,
  server,
  model,
}) => {
  await page.goto((await signInWithDeck(page, server)).address);
  model.failure = 'busy';
  await send(page, 'Where is Albay?');
  await expect(page.getByRole('alert')).toContainText('The tutor is busy, try again');
  await expect(field(page, 'Message')).toHaveValue('Where is Albay?');
  await expect(page.getByText('3/3 left')).toBeVisible();

  model.failure = undefined;
  await button(page, 'Try again').click();
  await expect(page.getByText('2/3 left')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await field(page, 'Message').fill('Later');
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(conversation(page)).toContainText('Legazpi lies under Mayon.');
});

test('a stopped reply stays as text, syncs and can be reported', async ({
  page,
  server,
  model,
}) => {
  const begun = 'See ![map](/map.png) <img src="/map.png">';
  model.script = ({ onText }) => new Promise(() => onText(begun));
  await page.goto((await signInWithDeck(page, server)).address);
  await button(page, 'Summary').click();
  await expect(page.getByText(begun)).toBeVisible();
  await button(page, 'Stop').click();
  await expect(page.getByText('2/3 left')).toBeVisible();

  await page.reload();
  await expect(page.getByText(begun)).toHaveCount(1);
  await expect(conversation(page).locator('img, a')).toHaveCount(0);
  await replies(page).click();
  await button(page, "It's wrong").click();
  await expect(page.getByText('Your report was sent')).toBeVisible();
  expect(await listReports(server.services.db)).toMatchObject([{ text: begun }]);
});

test('"Explain this" waits for a tap, and a hint hides the answer', async ({
  page,
  server,
  model,
}) => {
  const { address, cardIds } = await signInWithDeck(page, server);
  await page.goto(`${address}?card=${cardIds[1]}&answer=Vigan`);
  await expect(page.getByText('You answered: Vigan')).toBeVisible();
  await page.reload();
  await button(page, 'Explain this').click();
  await expect(replies(page)).toHaveCount(1);
  expect(model.calls).toHaveLength(1);
  expect(model.calls[0].messages.at(-1).text).toMatch(/Laoag[^]*Vigan/);

  await page.getByRole('button', { name: /Change the card/ }).click();
  await field(page, 'Search this deck').fill('albay');
  await button(page, 'What is the capital of Albay?').click();
  await button(page, 'Hint').click();
  await expect(page.getByText('____ lies under Mayon.')).toBeVisible();
});
