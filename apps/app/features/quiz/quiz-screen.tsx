import type { QuizRequest, QuizRun } from '@flashcard-quiz/client/study/quiz-run';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useStudyDeck } from '@/data/use-study-deck';
import { Loaded } from '@/ui/loaded';
import { Loading } from '@/ui/loading';
import { MissingDeck } from '@/ui/missing-deck';
import { Screen } from '@/ui/screen';
import { Setup } from './setup';
import { Sitting } from './sitting';

type Choice = Pick<QuizRequest, 'types' | 'length' | 'askCardIds'> &
  Partial<Pick<QuizRequest, 'cards'>>;

export function QuizScreen() {
  const { t } = useTranslation();
  const { id: deckId, query: deck } = useStudyDeck();
  const [firstSession] = useState(useLocalSearchParams<{ session?: string }>().session);
  const [run, setRun] = useState<QuizRun | null>(null);

  const { mutate: resume, status } = useAction(async (client, sessionId: string) =>
    setRun(await client.study.resumeQuiz(deckId, sessionId)),
  );
  const start = useAction(async ({ study }, choice: Choice) => {
    const cards = choice.cards ?? (await study.quizCards(deckId));
    router.setParams({ session: undefined });
    setRun(await study.startQuiz({ ...choice, deckId, cards, seed: Date.now() }));
  });
  useEffect(() => {
    if (firstSession) resume(firstSession);
  }, [firstSession, resume]);

  const isResuming = status === 'pending' || (status === 'idle' && firstSession !== undefined);
  if (!deck.data || isResuming) {
    return (
      <Screen title={t('quiz.title')} parent={`/decks/${deckId}`}>
        <Loaded query={deck}>{(found) => (found ? <Loading /> : <MissingDeck />)}</Loaded>
      </Screen>
    );
  }

  const { title } = deck.data;
  if (!run) return <Setup {...{ deckId, title }} onStart={start.mutate} onResume={resume} />;
  return (
    <Sitting
      key={run.session.id}
      run={run}
      title={title}
      onRetry={(questions) =>
        start.mutate({
          types: questions.map(({ type }) => type),
          length: questions.length,
          askCardIds: questions.map(({ cardId }) => cardId),
        })
      }
      onNewQuiz={() => {
        router.setParams({ session: undefined });
        setRun(null);
      }}
    />
  );
}
