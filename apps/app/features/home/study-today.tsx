import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { DeckRow } from '@/ui/deck-row';
import { Section } from '@/ui/section';

const MOST_DECKS = 3;

export function StudyToday({ decks }: { decks: DeckSummary[] }) {
  const { t } = useTranslation();
  const hardest = decks
    .filter(({ counts }) => counts.hard > 0)
    .sort((a, b) => b.counts.hard - a.counts.hard)
    .slice(0, MOST_DECKS);
  if (hardest.length === 0) return null;

  return (
    <Section title={t('home.studyToday')}>
      {hardest.map((deck) => (
        <DeckRow
          key={deck.id}
          deck={{ ...deck, starred: false }}
          detail={t('home.hardOf', deck.counts)}
          onPress={() => router.push(`/decks/${deck.id}`)}
          trailing={
            <Button
              label={t('home.study')}
              aria-label={t('home.studyDeck', { title: deck.title })}
              onPress={() => router.push(`/decks/${deck.id}/flashcards`)}
            />
          }
        />
      ))}
    </Section>
  );
}
