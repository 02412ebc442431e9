import type { syncRoutes } from '@flashcard-quiz/core/api/routes/sync';
import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { pull } from './pull';
import { purgeTrash } from './purge';
import { push } from './push';

export const PURGE_JOB = 'purge-trash';
// Three in the morning in Manila.
const DAILY = '0 19 * * *';

export function syncHandlers(services: Services): Handlers<typeof syncRoutes> {
  const { db, clock, jobs } = services;
  jobs.define(PURGE_JOB, (_, { stopping }) => purgeTrash(db, clock(), stopping), {
    schedule: DAILY,
  });

  return {
    syncPush: async (input, { caller }) => ({
      ...(await push(services, caller.userId, input)),
      now: clock(),
    }),
    syncPull: async ({ since }, { caller }) => ({
      ...(await pull(db, caller.userId, since)),
      now: clock(),
    }),
  };
}
