import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} parent="/">
      <EmptyState
        icon={mdiMapMarkerQuestionOutline}
        title={t('shell.notFound')}
        message={t('shell.notFoundMessage')}
      >
        <Button kind="primary" label={t('shell.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
