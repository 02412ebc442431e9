import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { EmptyState } from './empty-state';

export function NoCards({ deckId }: { deckId: string }) {
  const { t } = useTranslation();
  const addCards = () => router.replace(`/decks/${deckId}/edit`);
  return (
    <EmptyState title={t('study.noCards')} message={t('study.noCardsMessage')}>
      <Button kind="primary" label={t('study.addCards')} onPress={addCards} />
    </EmptyState>
  );
}
