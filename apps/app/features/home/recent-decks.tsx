import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { DeckRow } from '@/ui/deck-row';
import { Section } from '@/ui/section';

const MOST_DECKS = 5;

export function RecentDecks({ decks }: { decks: DeckSummary[] }) {
  const { t } = useTranslation();
  const seeAll = decks.length > MOST_DECKS && (
    <Button kind="plain" label={t('home.seeAll')} onPress={() => router.navigate('/library')} />
  );
  return (
    <Section title={t('home.recent')} action={seeAll}>
      {decks.slice(0, MOST_DECKS).map((deck) => (
        <DeckRow key={deck.id} deck={deck} onPress={() => router.push(`/decks/${deck.id}`)} />
      ))}
    </Section>
  );
}
