import { mdiCardsOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { EmptyState } from './empty-state';

export function MissingDeck() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={mdiCardsOutline} title={t('deck.missing')} message={t('deck.missingWhy')}>
      <Button
        kind="primary"
        label={t('deck.toLibrary')}
        onPress={() => router.dismissTo('/library')}
      />
      <Button label={t('deck.toTrash')} onPress={() => router.push('/trash')} />
    </EmptyState>
  );
}
