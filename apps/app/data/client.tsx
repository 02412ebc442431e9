import type { Client } from '@flashcard-quiz/client/create-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { watchOtherTabs } from '@/platform/database';
import { openClient } from './open-client';
import { createQueryClient, refreshOnChange } from './query-client';
import { useSession, type Session } from './session';
import { keepInSync } from './sync-triggers';

const ClientContext = createContext<Client | null>(null);

type Opened = { session: Session | null } & ({ client: Client } | { error: unknown });

// A database is opened only after the one before it has closed: they may be the same file.
let lastClosed: Promise<unknown> = Promise.resolve();

/** Opens the session's database. A failure is thrown to the root layout's error boundary. */
export function ClientProvider({ loading, children }: { loading: ReactNode; children: ReactNode }) {
  const { session } = useSession();
  const [opened, setOpened] = useState<Opened>();

  useEffect(() => {
    const opening = lastClosed.then(() => openClient(session));
    opening.then(
      (client) => setOpened({ session, client }),
      (error: unknown) => setOpened({ session, error }),
    );
    return () => {
      lastClosed = opening.then((client) => client.close()).catch(() => {});
    };
  }, [session]);

  if (opened?.session !== session) return loading;
  if ('error' in opened) throw opened.error;
  return <OpenClient client={opened.client}>{children}</OpenClient>;
}

function OpenClient({ client, children }: { client: Client; children: ReactNode }) {
  const queries = useMemo(() => createQueryClient(), []);
  useEffect(() => refreshOnChange(queries, client.store), [queries, client]);
  useEffect(() => watchOtherTabs(() => void queries.invalidateQueries()), [queries]);
  useEffect(() => keepInSync(client), [client]);
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient needs a ClientProvider');
  return client;
}
