import type { Clock } from '@flashcard-quiz/core/time';
import type { Api } from './api/api-client';
import type { Store } from './store/store';

/** What each part of the client is built from. */
export interface Device {
  store: Store;
  api: Api;
  /** The device's own clock. Stored times use the store's corrected one. */
  clock: Clock;
  newId: () => string;
  /** Null for work without an account, which stays on the device. */
  userId: string | null;
}
