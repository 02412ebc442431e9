import '@/platform/random-values';
import { createClient, type Client } from '@flashcard-quiz/client/create-client';
import { openDatabase } from '@/platform/database';
import { serverFetch, serverUrl } from '@/platform/server';
import type { Session } from './session';

/** Each user has a database of their own, and so has work without an account. */
export async function openClient(session: Session | null): Promise<Client> {
  const userId = session?.user?.id;
  return createClient({
    db: await openDatabase(`${userId ?? 'guest'}.db`),
    fetch: serverFetch,
    baseUrl: serverUrl,
    token: session?.token,
    clock: () => Date.now(),
    userId,
  });
}
