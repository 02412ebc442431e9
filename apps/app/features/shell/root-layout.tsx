import '@/i18n/setup';
import { Stack, usePathname, Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ClientProvider } from '@/data/client';
import { SessionProvider, useSession } from '@/data/session';
import { useSessionUpkeep } from '@/data/session-upkeep';
import { useOfflineWebsite } from '@/platform/use-offline-website';
import { Loading } from '@/ui/loading';
import { StatusSlot } from '@/ui/status-slot';
import { useIsWide } from '@/ui/theme';
import { ThemeProvider } from '@/ui/theme-provider';
import { Toasts } from '@/ui/toasts';
import { Sidebar } from './sidebar';

const SIGN_IN = '/sign-in';

/** The paywall is a sheet, so the screen that opened it stays in view. */
const screenOptions = ({ route }: { route: { name: string } }) => ({
  headerShown: false,
  ...(route.name === 'paywall' &&
    ({ presentation: 'transparentModal', animation: 'none' } as const)),
});

export function RootLayout({ status }: { status?: ReactNode }) {
  return (
    <ThemeProvider>
      <Toasts>
        <SessionProvider>
          <ClientProvider loading={<Loading />}>
            <StatusSlot value={status}>
              <Screens />
            </StatusSlot>
          </ClientProvider>
        </SessionProvider>
      </Toasts>
    </ThemeProvider>
  );
}

function Screens() {
  const { session, welcome } = useSession();
  const signingIn = usePathname() === SIGN_IN;
  const wide = useIsWide();
  useSessionUpkeep();
  useOfflineWebsite(session !== null && !session.sharedComputer);
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {wide && session && !signingIn && <Sidebar />}
      <View style={{ flex: 1 }}>
        <Stack screenOptions={screenOptions} />
      </View>
      {(!session || welcome) && !signingIn && <Redirect href={SIGN_IN} />}
    </View>
  );
}
