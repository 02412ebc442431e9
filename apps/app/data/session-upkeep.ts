import { createApi } from '@flashcard-quiz/client/api/api-client';
import { getCalendars } from 'expo-localization';
import { useEffect, useSyncExternalStore } from 'react';
import { watchPageClosing } from '@/platform/page-closing';
import { useClient } from './client';
import { useSession } from './session';

const ignore = () => {};

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? undefined;

/** The server no longer accepts this device. Its work is kept until the student signs in again. */
export function useIsSignedOut(): boolean {
  const { sync } = useClient();
  return useSyncExternalStore(sync.subscribe, () => sync.status().state === 'signedOut');
}

/** What a session needs for as long as the app is open. */
export function useSessionUpkeep(): void {
  const client = useClient();
  const { session, setSession } = useSession();
  const isSignedOut = useIsSignedOut();
  const onSharedComputer = session?.sharedComputer;

  useEffect(() => {
    const timeZone = deviceTimeZone();
    if (client.userId && timeZone) client.account.followTimeZone(timeZone).catch(ignore);
  }, [client]);

  useEffect(() => {
    if (!onSharedComputer || !client.userId) return;
    const outlivingPage = createApi({
      userId: client.userId,
      fetch: (url, init) => fetch(url, { ...init, keepalive: true }),
    });
    return watchPageClosing({
      wouldLoseWork: () => client.sync.status().waiting > 0,
      onClose: () => void outlivingPage.open('leave', {}).catch(ignore),
    });
  }, [client, onSharedComputer]);

  // Signed out from afar, a shared computer must stop showing the student's decks.
  useEffect(() => {
    const hasUnsentWork = client.sync.status().waiting > 0;
    if (onSharedComputer && isSignedOut && !hasUnsentWork) void setSession(null);
  }, [client, onSharedComputer, isSignedOut, setSession]);
}
