import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { readStoredSession, writeStoredSession } from '@/platform/session-storage';

/** Who is using the app. No user means "without an account". */
export interface Session {
  user: { id: string; displayName: string } | null;
  token?: string;
}

interface SessionState {
  /** Null until the student has chosen a way in. */
  session: Session | null;
  setSession: (session: Session | null) => Promise<void>;
}

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const [session, setSession] = useState<Session | null>();
  useEffect(() => {
    void readStoredSession().then((stored) =>
      setSession(stored ? (JSON.parse(stored) as Session) : null),
    );
  }, []);

  const state = useMemo(
    () => ({
      session: session ?? null,
      async setSession(next: Session | null) {
        await writeStoredSession(next && JSON.stringify(next));
        setSession(next);
      },
    }),
    [session],
  );
  return session !== undefined && <SessionContext value={state}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  const state = use(SessionContext);
  if (!state) throw new Error('useSession needs a SessionProvider');
  return state;
}
