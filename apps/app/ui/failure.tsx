import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@/i18n/error-message';
import { Button } from './button';
import { EmptyState } from './empty-state';

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      title={t('common.couldNotLoad')}
      message={errorMessage(error)}
    >
      <Button kind="primary" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
