import type { SyncStatus } from '@flashcard-quiz/client/sync/sync-status';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RefusedChanges } from './refused-changes';

export function SyncSheet({ status, onClose }: { status: SyncStatus; onClose: () => void }) {
  const { t } = useTranslation();
  // The sheet's own text says how it went.
  const syncNow = useAction((client) => client.sync.syncNow(), { showsOwnError: true });
  const { state, waiting, refused, progress } = status;

  function signIn() {
    onClose();
    router.push('/sign-in');
  }

  return (
    <Sheet title={t('sync.title')} onClose={onClose}>
      {refused > 0 && <RefusedChanges />}
      {(state !== 'synced' || refused === 0) && (
        <Text role="status">{t(`sync.explanation.${state}`)}</Text>
      )}
      {waiting > 0 && <Text color="quiet">{t('sync.waiting', { count: waiting })}</Text>}
      {progress !== undefined && <ProgressBar value={progress} label={t('sync.progress')} />}
      {state === 'local' || state === 'signedOut' ? (
        <Button kind="primary" label={t('sync.signIn')} onPress={signIn} />
      ) : (
        <Button
          label={t('sync.syncNow')}
          busy={syncNow.isPending}
          onPress={() => syncNow.mutate()}
        />
      )}
    </Sheet>
  );
}
