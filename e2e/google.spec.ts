import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { button } from './support/decks';
import { expect, test as base } from './support/test';

const GOOGLE_SCRIPT = 'https://accounts.google.com/gsi/client*';

// A stand-in for Google's script. It shows what the screen does, not that Google accepts our calls.
const STAND_IN = `{
  let finish;
  window.google = { accounts: { id: {
    initialize: ({ callback }) => (finish = callback),
    renderButton(parent) {
      parent.innerHTML = '<button>Continue with Google</button>';
      parent.firstChild.onclick = () => finish({ credential: 'id-token' });
    },
  } } };
}`;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  baseURL: async ({}, use) => {
    const server = await startTestServer({ env: { GOOGLE_CLIENT_IDS: 'web-client' } });
    await use(server.url);
    await server.close();
  },
});

test('a failed Google sign-in is retried with the same token', async ({ page }) => {
  const tokens: string[] = [];
  await page.route(GOOGLE_SCRIPT, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: STAND_IN }),
  );
  await page.route('/auth/google', (route) => {
    tokens.push(route.request().postDataJSON().idToken);
    return route.abort();
  });
  await page.goto('/sign-in');
  await button(page, 'Continue with Google').click();
  await expect(page.getByText("Google sign-in didn't work.")).toBeVisible();
  await expect(button(page, 'Create an account')).toHaveCount(0);
  await button(page, 'Try again').press('Enter');
  await expect.poll(() => tokens).toEqual(['id-token', 'id-token']);
});

test.describe('inside Messenger', () => {
  test.use({
    userAgent:
      'Mozilla/5.0 (Linux; Android 13; wv) Chrome/120.0 Mobile [FB_IAB/Orca-Android;FBAV/440.0]',
  });

  test('says how to open the page in a browser', async ({ page }) => {
    await page.route(GOOGLE_SCRIPT, (route) => route.abort());
    await page.goto('/sign-in');
    await expect(page.getByText('Open in browser')).toBeVisible();
  });
});
