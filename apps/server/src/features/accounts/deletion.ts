import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { clearExpiredRateLimits, forgetRateLimits } from '../../http/rate-limit';
import type { Services } from '../../services';
import { writeSynced } from '../sync/synced-writer';
import { endSessions } from './sessions';

const NO_IDENTITY = {
  username: null,
  passwordHash: null,
  recoveryCodeHash: null,
  googleSubject: null,
  displayName: '',
};

export function createDeletion({ config, db, jobs, clock }: Services) {
  // One empty file per deleted id. It lies outside the database, so no restore can undo it.
  const ledger = join(config.dataDir, 'deleted-accounts');
  const uploadsOf = (userId: string) => join(config.uploadsDir, userId);

  // The job names no user, so nothing of theirs stays in the queue's history.
  const tidying = jobs.define('tidy-accounts', tidy, { schedule: '17 * * * *' });

  async function record(userId: string) {
    await mkdir(ledger, { recursive: true });
    await writeFile(join(ledger, userId), '', { flush: true });
  }

  const readLedger = async () => (existsSync(ledger) ? readdir(ledger) : []);

  /** Takes effect at once: nobody can sign in or see what was shared, and the username is free. */
  async function begin(userId: string) {
    // Holding the user's counter waits for a push that is under way.
    await writeSynced(db, userId, async ({ db: transaction }) => {
      const user = await transaction
        .selectFrom('users')
        .select('username')
        .where('id', '=', userId)
        .executeTakeFirst();
      if (user?.username) await forgetRateLimits(transaction, user.username);
      await transaction
        .updateTable('users')
        .set({ ...NO_IDENTITY, deletedAt: clock() })
        .where('id', '=', userId)
        .execute();
      await transaction
        .updateTable('deck')
        .set({ visibility: 'private' })
        .where('userId', '=', userId)
        .execute();
      await endSessions(transaction, userId);
      await tidying.send({}, { transaction });
    });
    await record(userId);
    tidying.wake();
  }

  async function erase(userId: string) {
    await record(userId);
    await rm(uploadsOf(userId), { recursive: true, force: true });
    await forgetRateLimits(db, userId);
    await sql`delete from pgboss.job where data->>'userId' = ${userId}`.execute(db);
    await sql`delete from pgboss.archive where data->>'userId' = ${userId}`.execute(db);
    // Last, so that a failure above is tried again. Every table cascades from this row.
    await db.deleteFrom('users').where('id', '=', userId).execute();
  }

  async function tidy() {
    const due = await db
      .selectFrom('users')
      .select('id')
      .where('deletedAt', 'is not', null)
      .execute();
    for (const { id } of due) await erase(id);

    // An upload that was under way may have finished after its owner was erased.
    for (const id of await readLedger()) await rm(uploadsOf(id), { recursive: true, force: true });

    await db.deleteFrom('signIns').where('expiresAt', '<=', clock()).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock()).execute();
    await clearExpiredRateLimits(db);
  }

  /** Deletes again whoever a restored database brought back. */
  async function resume() {
    const returned = await db
      .selectFrom('users')
      .select('id')
      .where(sql<boolean>`id::text in (select unnest(${await readLedger()}::text[]))`)
      .execute();
    for (const { id } of returned) await begin(id);
  }

  return { begin, resume };
}

export type Deletion = ReturnType<typeof createDeletion>;
