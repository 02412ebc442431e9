import '@/platform/random-values';
import { createClient, type Client } from '@flashcard-quiz/client/create-client';
import { deleteDatabase, openDatabase } from '@/platform/database';
import { serverFetch, serverUrl } from '@/platform/server';
import type { Session } from './session';

/** Each user has a database of their own, and so has work without an account. */
const fileOf = (session: Session | null) => `${session?.user?.id ?? 'guest'}.db`;

export async function openClient(session: Session | null): Promise<Client> {
  const userId = session?.user?.id;
  return createClient({
    db: await openDatabase(session?.sharedComputer ? ':memory:' : fileOf(session)),
    fetch: serverFetch,
    baseUrl: serverUrl,
    token: session?.token,
    clock: () => Date.now(),
    userId,
  });
}

/** Closes a session's client and removes its database from the device. */
export async function eraseClient(client: Client, session: Session | null): Promise<void> {
  await client.close();
  if (!session?.sharedComputer) await deleteDatabase(fileOf(session));
}
