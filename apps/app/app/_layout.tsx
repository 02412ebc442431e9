import { RootLayout } from '@/features/shell/root-layout';
import { SyncIndicator } from '@/features/sync/sync-indicator';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function Layout() {
  return <RootLayout status={<SyncIndicator />} />;
}
