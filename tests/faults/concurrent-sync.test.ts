import { openTestClient } from '@flashcard-quiz/client/testing/test-client';
import { TEST_DATABASE_URL } from '@flashcard-quiz/server/testing/test-database';
import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { missingFrom, openAuthor } from './author';

const AUTHORS = 6;
const READERS = 3;
const PUSHES_EACH = 25;

// PGlite runs one transaction at a time, so only Postgres can commit them out of order.
test.runIf(TEST_DATABASE_URL)('pulls among concurrent pushes miss no row', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { token, userId } = await server.register();
  const open = (length, openOne) =>
    Promise.all(
      Array.from({ length }, () => openOne({ baseUrl: server.url, token, userId, fetch })),
    );
  const authors = await open(AUTHORS, openAuthor);
  const readers = await open(READERS, openTestClient);

  let pushing = true;
  const pushes = authors.map(async (author) => {
    for (let count = 0; count < PUSHES_EACH; count++) await author.work();
  });
  const pulls = readers.map(async (reader) => {
    while (pushing) await reader.sync.syncNow();
  });
  await Promise.all([Promise.all(pushes).finally(() => (pushing = false)), ...pulls]);

  for (const device of [...readers, ...authors.map(({ client }) => client)]) {
    // This pull starts at the device's cursor, so a row that was skipped stays missing.
    await device.sync.syncNow();
    expect(await missingFrom(device, authors)).toEqual([]);
    await device.close();
  }
});
