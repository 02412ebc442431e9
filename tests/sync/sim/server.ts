import { syncRoutes } from '@flashcard-quiz/core/api/routes/sync';
import { TABLE_NAMES } from '@flashcard-quiz/core/records/tables';
import { purgeTrash } from '@flashcard-quiz/server/features/sync/purge';
import { syncHandlers } from '@flashcard-quiz/server/features/sync/routes';
import { gunzipSync } from 'node:zlib';

const BACKED_UP = [...TABLE_NAMES, 'syncCounters', 'syncHistory', 'syncReceipts'];

/** The real sync handlers on a database that holds one account, called without a socket. */
export async function openServer(db, userId: string, clock: () => number) {
  const handlers = syncHandlers({ db, clock, jobs: { define() {} } } as any);
  await db
    .insertInto('users')
    .values({ id: userId, displayName: 'Student', timeZone: 'Asia/Manila', createdAt: 0 })
    .execute();

  return {
    answer(url: string, { body }) {
      const name = body ? 'syncPush' : 'syncPull';
      const input = body
        ? JSON.parse(typeof body === 'string' ? body : gunzipSync(body).toString())
        : Object.fromEntries(new URLSearchParams(url.split('?')[1]));
      return handlers[name](syncRoutes[name].input.parse(input), { caller: { userId } });
    },

    /** Gives the ids of all that is purged so far. */
    async purge(): Promise<string[]> {
      await purgeTrash(db, clock());
      return (await db.selectFrom('tombstone').select('id').execute()).map(({ id }) => id);
    },

    /** Gives the function that restores the backup. Nothing tells the server that it was. */
    async backUp() {
      const backup = new Map();
      for (const table of BACKED_UP) {
        backup.set(table, await db.selectFrom(table).selectAll().execute());
      }
      return async () => {
        for (const [table, rows] of backup) {
          await db.deleteFrom(table).execute();
          if (rows.length > 0) await db.insertInto(table).values(rows).execute();
        }
      };
    },

    close: () => db.deleteFrom('users').execute(),
  };
}
