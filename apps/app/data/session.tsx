import type { User } from '@flashcard-quiz/core/api/routes/auth';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  readStoredSession,
  watchStoredSession,
  writeStoredSession,
} from '@/platform/session-storage';

/** Who is using the app. No user means "without an account". */
export interface Session {
  /** As at sign-in. `client.account` has the current name. */
  user: User | null;
  token?: string;
  /** Nothing is written to disk, and the session goes with the tab. */
  sharedComputer?: boolean;
}

/** What is left to show after signing in. It is never stored. */
export interface Welcome {
  recoveryCode?: string;
  guestDecks: number;
}

interface SessionState {
  /** Null until the student has chosen a way in. */
  session: Session | null;
  setSession: (session: Session | null) => Promise<void>;
  welcome?: Welcome;
  setWelcome: (welcome?: Welcome) => void;
}

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  // Held as text, so that an equal session is the same one and its database stays open. On a shared
  // computer that database is in memory, and may hold unsent work when the student signs in again.
  const [stored, setStored] = useState<string | null>();
  const session = useMemo(() => (stored ? (JSON.parse(stored) as Session) : null), [stored]);
  const [welcome, setWelcome] = useState<Welcome>();

  useEffect(() => {
    // A phone restored from a backup cannot decrypt what the old one stored.
    const read = () => void readStoredSession().then(setStored, () => setStored(null));
    read();
    return watchStoredSession(read);
  }, []);

  const state = useMemo(
    () => ({
      session,
      async setSession(next: Session | null) {
        const text = next && JSON.stringify(next);
        await writeStoredSession(text, next?.sharedComputer);
        setStored(text);
      },
      welcome,
      setWelcome,
    }),
    [session, welcome],
  );
  return stored !== undefined && <SessionContext value={state}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  const state = use(SessionContext);
  if (!state) throw new Error('useSession needs a SessionProvider');
  return state;
}
