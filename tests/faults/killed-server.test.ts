import { openTestClient } from '@flashcard-quiz/client/testing/test-client';
import {
  createPostgresDatabase,
  TEST_DATABASE_URL,
} from '@flashcard-quiz/server/testing/test-database';
import { createCaller, TEST_PASSWORD } from '@flashcard-quiz/server/testing/test-server';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { test } from 'vitest';
import { contentOf } from '../sync/devices';
import { missingFrom, openAuthor } from './author';
import { startServerProcess } from './server-process';

const KILLS = 20;
const DEVICES = 3;

test.concurrent.for(['PGlite', 'Postgres'])(
  `${KILLS} kills during pushes lose no acknowledged change on %s`,
  async (database, { expect, skip, onTestFinished, annotate }) => {
    skip(database === 'Postgres' && !TEST_DATABASE_URL, 'TEST_DATABASE_URL is not set');
    const postgres = database === 'Postgres' ? await createPostgresDatabase() : undefined;
    const dataDir = await mkdtemp(join(tmpdir(), 'killed-server-'));
    const settings = { DATA_DIR: dataDir, DATABASE_URL: postgres?.url };
    const authors = [];
    let server;
    onTestFinished(async () => {
      await server?.kill();
      for (const { client } of authors) await client.close();
      await postgres?.drop();
      await rm(dataDir, { recursive: true, force: true });
    });

    server = await startServerProcess(settings);
    const account = { username: 'ana', password: TEST_PASSWORD };
    const { token, user } = await createCaller(server.url).call('register', account);
    let pushesUnderWay = 0;
    const options = {
      token,
      userId: user.id,
      async fetch(path, init) {
        const pushes = path === '/sync/push' ? 1 : 0;
        pushesUnderWay += pushes;
        return fetch(server.url + path, init).finally(() => (pushesUnderWay -= pushes));
      },
    };
    while (authors.length < DEVICES) authors.push(await openAuthor(options));

    /** Kills the server `delay` ms after an acknowledgement, once every device has had one. */
    async function workUntilKilled(delay: number) {
      const served = new Set();
      let killing;
      async function kill() {
        if (delay > 0) await sleep(delay);
        while (pushesUnderWay === 0) await sleep(1);
        return server.kill();
      }
      async function keepWorking(author) {
        for (;;) {
          await author.work();
          if (served.add(author).size === DEVICES) killing ??= kill();
        }
      }
      const endings = authors.map((author) => keepWorking(author).catch((error) => error.code));
      expect(await Promise.all(endings)).toEqual(authors.map(() => 'unreachable'));
      expect(await killing).toBe('SIGKILL');
    }

    /** A new device has nothing to send again, so it shows what the database itself has kept. */
    async function checkOnNewDevice() {
      const witness = await openTestClient(options);
      await witness.sync.syncNow();
      expect(await missingFrom(witness, authors)).toEqual([]);
      return contentOf(witness).finally(() => witness.close());
    }

    for (let kills = 0; kills < KILLS; kills++) {
      await workUntilKilled(kills % 2 === 0 ? 0 : kills * 3);
      server = await startServerProcess(settings);
      await checkOnNewDevice();
    }

    for (const author of [...authors, ...authors]) await author.sync();
    const content = await checkOnNewDevice();
    for (const { client } of authors) {
      expect(await contentOf(client)).toEqual(content);
      expect(client.sync.status()).toMatchObject({ state: 'synced', waiting: 0, refused: 0 });
    }
    await annotate(`${authors.flatMap(({ acknowledged }) => acknowledged).length} changes kept`);
  },
);
