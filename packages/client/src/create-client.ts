import type { Clock } from '@flashcard-quiz/core/time';
import { v7 as uuid } from 'uuid';
import { createAccount } from './account/account';
import { createApi, type ApiOptions } from './api/api-client';
import { createPlan } from './billing/plan';
import type { Device } from './device';
import { createDrafts } from './drafts/drafts';
import { createGeneration } from './generation/generation';
import { createLibrary } from './library/library';
import type { SqliteConnection } from './store/sqlite-dialect';
import { Store } from './store/store';
import { createStudy } from './study/study';
import { createSync } from './sync/create-sync';
import { createTutor } from './tutor/tutor';

export interface ClientOptions extends ApiOptions {
  db: SqliteConnection;
  clock: Clock;
  /** Whose database this is. Without one nothing is queued or synced. */
  userId?: string;
  newId?: () => string;
}

/** Everything that the app can do, without a screen. */
export async function createClient(options: ClientOptions) {
  const { db, clock, userId = null, newId = () => uuid() } = options;
  const store = await Store.open(db, clock, userId !== null);
  const device: Device = { store, api: createApi(options), clock, newId, userId };
  const sync = await createSync(device);

  return {
    ...device,
    sync,
    account: createAccount(device),
    drafts: createDrafts(device),
    generation: createGeneration(device),
    study: createStudy(device),
    plan: createPlan(device),
    tutor: createTutor(device, sync),
    library: createLibrary(device),

    close: () => sync.stop().then(() => store.close()),
  };
}

export type Client = Awaited<ReturnType<typeof createClient>>;
