import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { RunSummary } from '@/ui/run-summary';
import { Screen } from '@/ui/screen';
import { TapGuard } from '@/ui/tap-guard';
import { RATING_LOOKS } from './rating-buttons';

interface Props {
  frame: Pick<ComponentProps<typeof Screen>, 'title' | 'parent' | 'actions'>;
  deckId: string;
  easy: number;
  hard: number;
  earnedStreak: number | null;
  onStudyHard: () => void;
}

export function Summary({ frame, deckId, easy, hard, earnedStreak, onStudyHard }: Props) {
  const { t } = useTranslation();
  const next =
    hard > 0
      ? { label: t('flashcards.studyHard', { count: hard }), onPress: onStudyHard }
      : { label: t('flashcards.takeQuiz'), onPress: () => router.replace(`/decks/${deckId}/quiz`) };
  return (
    <Screen
      {...frame}
      footer={
        <TapGuard>
          <Button kind="primary" {...next} />
          <Button
            label={t('study.backToDeck')}
            onPress={() => router.dismissTo(`/decks/${deckId}`)}
          />
        </TapGuard>
      }
    >
      <RunSummary
        deckId={deckId}
        title={t('flashcards.finished')}
        message={t(hard > 0 ? 'flashcards.someHard' : 'flashcards.allEasy')}
        earnedStreak={earnedStreak}
        tallies={[
          { label: t('flashcards.hard'), count: hard, ...RATING_LOOKS.hard },
          { label: t('flashcards.easy'), count: easy, ...RATING_LOOKS.easy },
        ]}
      />
    </Screen>
  );
}
