import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openDatabase } from '../db/database';
import { connectPostgres } from '../db/postgres';
import {
  connectInMemory,
  createPostgresDatabase,
  TEST_DATABASE_URL,
} from '../testing/test-database';
import { Jobs } from './jobs';

const log = pino({ level: 'silent' });
const done: string[] = [];
let postgres, db, jobs, queue;

beforeAll(async () => {
  postgres = TEST_DATABASE_URL && (await createPostgresDatabase());
  const connection = await (postgres ? connectPostgres(postgres.url, log) : connectInMemory());
  db = await openDatabase(connection);
  jobs = new Jobs(connection, log, true);
  const work = async ({ word }) => done.push(word);
  queue = jobs.define('words', work, { schedule: '0 0 1 1 *' });
  await jobs.start();
});

afterAll(async () => {
  await jobs.stop();
  await db.destroy();
  if (postgres) await postgres.drop();
});

test('a job belongs to the transaction that sent it, and to no other', async () => {
  let outside;
  const failing = db.transaction().execute(async (transaction) => {
    outside = queue.send({ word: 'outside' });
    await queue.send({ word: 'inside' }, { transaction });
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  await outside;
  await db.transaction().execute((transaction) => queue.send({ word: 'kept' }, { transaction }));

  await vi.waitFor(() => expect(done).toEqual(['outside', 'kept']), 20_000);
});

test('counts, sums and days read the same on both databases', async () => {
  const query = sql`select count(*), sum(2::bigint), '2027-01-06'::date as day`;
  expect((await query.execute(db)).rows).toEqual([{ count: 1, sum: 2, day: '2027-01-06' }]);
});
