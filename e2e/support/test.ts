import { startTestServer, type TestServer } from '@flashcard-quiz/server/testing/test-server';
import { ScriptedModel } from '@flashcard-quiz/server/text-model/testing/scripted-model';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

export const LAPTOP = { width: 1280, height: 800 };

interface Fixtures {
  /** Opens another browser, with storage of its own, at a laptop's size. */
  secondBrowser: () => Promise<Page>;
  failOnPageErrors: void;
}

/** Each worker has a real server with the built website. Only the model is scripted. */
export const test = base.extend<Fixtures, { server: TestServer; model: ScriptedModel }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  model: [({}, use) => use(new ScriptedModel()), { scope: 'worker' }],
  server: [
    async ({ model }, use) => {
      const server = await startTestServer({ model, automaticJobs: true });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  secondBrowser: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext({ viewport: LAPTOP });
      contexts.push(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
  failOnPageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (error) => errors.push(error.error()));
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
