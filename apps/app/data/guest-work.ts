import type { Client } from '@flashcard-quiz/client/create-client';
import { eraseClient, openClient } from './open-client';
import type { Session } from './session';

const GUEST: Session = { user: null };

/** How many decks were made on this device without an account. */
export async function countGuestDecks(current: Client): Promise<number> {
  if (current.userId === null) return current.account.countDecks();
  const guest = await openClient(GUEST);
  return guest.account.countDecks().finally(guest.close);
}

/** The guest's copy goes last, once the work is safe on this device's disk or on the server. */
export async function adoptGuestWork(account: Client, session: Session | null): Promise<void> {
  const guest = await openClient(GUEST);
  try {
    await account.sync.adopt(guest);
    if (session?.sharedComputer) await account.sync.syncNow();
  } catch (error) {
    await guest.close();
    throw error;
  }
  await eraseClient(guest, GUEST);
}
