import type { FlashcardRequest } from '@flashcard-quiz/client/study/flashcard-run';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useStudyDeck } from '@/data/use-study-deck';
import { Loaded } from '@/ui/loaded';
import { MissingDeck } from '@/ui/missing-deck';
import { Screen } from '@/ui/screen';
import { Round } from './round';

export function FlashcardsScreen() {
  const { t } = useTranslation();
  const { id: deckId, query: deck } = useStudyDeck();
  const { session, filter } = useLocalSearchParams<{ session?: string; filter?: string }>();
  const [request, setRequest] = useState<FlashcardRequest>({
    deckId,
    sessionId: session,
    hardOnly: filter === 'hard',
  });
  const opening = useAction(
    (client, wanted: FlashcardRequest) => client.study.openFlashcards(wanted),
    { showsOwnError: true },
  );
  const { mutate: open, data: run } = opening;
  useEffect(() => open(request), [open, request]);

  if (!run || !deck.data) {
    const error = opening.error ?? deck.error;
    const refetch = () => (deck.error ? deck.refetch() : open(request));
    return (
      <Screen title={deck.data?.title ?? t('flashcards.title')} parent={`/decks/${deckId}`}>
        <Loaded query={{ data: deck.data === null ? null : undefined, error, refetch }}>
          {() => <MissingDeck />}
        </Loaded>
      </Screen>
    );
  }

  const restart = async (hardOnly: boolean) => {
    await run.settled();
    router.setParams({ session: undefined, filter: hardOnly ? 'hard' : undefined });
    setRequest({ deckId, ...run.state().plan, hardOnly });
  };
  return (
    <Round
      key={run.session.id}
      run={run}
      title={deck.data.title}
      onRestart={(hardOnly) => void restart(hardOnly)}
    />
  );
}
