import { digest } from '@flashcard-quiz/server/digest';
import { createDeletion } from '@flashcard-quiz/server/features/accounts/deletion';
import { TEST_PASSWORD } from '@flashcard-quiz/server/testing/test-server';
import { sql } from 'kysely';
import { readdir } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { busyStudent, rowsMentioning, startStudyServer } from './busy-student';

const server = await startStudyServer();
afterAll(() => server.close());
const { db, jobs, config } = server.services;
const CONFIRMED = { confirmation: 'DELETE' } as const;

test('the download has all her work, and no secret or stranger in it', async () => {
  const [ana, ben] = [await busyStudent(server, 'ana'), await busyStudent(server, 'ben')];
  const data = await ana.call('exportAccount');
  expect(data.tables.card).toMatchObject([{ back: ana.secret }]);
  expect(data.tables.tutorMessage).toHaveLength(2);
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`${ben.secret}|${ben.userId}|argon2|Hash`));
});

test('deleting hides everything at once, then leaves no row or file', async () => {
  const [leaver, stayer] = [
    await busyStudent(server, 'leaver'),
    await busyStudent(server, 'stayer'),
  ];
  const { userId, username, deckId, fileId, requestId } = leaver;
  const traces = [userId, username, deckId, fileId, requestId, digest(userId), digest(username)];
  const kept = await rowsMentioning(server, [stayer.userId]);
  expect((await rowsMentioning(server, traces)).length).toBeGreaterThan(12);
  expect(await readdir(config.uploadsDir)).toContain(userId);
  expect((await leaver.request('deleteAccount', { confirmation: 'delete' })).status).toBe(400);

  await leaver.call('deleteAccount', CONFIRMED);
  expect((await leaver.request('account')).status).toBe(401);
  const decks = db.selectFrom('deck').select('visibility').where('userId', '=', userId);
  expect(await decks.execute()).toEqual([{ visibility: 'private' }]);

  await jobs.runWaiting();
  expect(await rowsMentioning(server, traces)).toEqual([]);
  expect(await readdir(config.uploadsDir)).not.toContain(userId);
  expect(await rowsMentioning(server, [stayer.userId])).toEqual(kept);
  expect((await server.request('login', { username, password: TEST_PASSWORD })).status).toBe(401);
});

test("every table with a user's id lets go of it with the user", async () => {
  const loose = await sql`
    select table_name from information_schema.columns
    where column_name = 'userId' and table_schema = 'public' and not exists (
      select from pg_constraint
      where conrelid = quote_ident(table_name)::regclass
        and confrelid = 'users'::regclass and confdeltype in ('c', 'n'))`.execute(db);
  expect(loose.rows).toEqual([]);
});

test('an account that a restored database brings back is deleted again', async () => {
  const { userId, call, request } = await server.register('restored');
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).execute();
  const sessions = await db
    .selectFrom('signIns')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  await call('deleteAccount', CONFIRMED);
  await jobs.runWaiting();
  await db.insertInto('users').values(user).execute();
  await db.insertInto('signIns').values(sessions).execute();

  await createDeletion(server.services).resume();
  expect((await request('account')).status).toBe(401);
  await jobs.runWaiting();
  expect(await rowsMentioning(server, [userId])).toEqual([]);
});
