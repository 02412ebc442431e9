import type { GivenAnswer } from '@flashcard-quiz/client/study/quiz-run';
import { rightAnswer, type Question } from '@flashcard-quiz/core/quiz/question';
import { mdiCheck, mdiClose } from '@mdi/js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { NoCards } from '@/ui/no-cards';
import { Panel } from '@/ui/panel';
import { RunSummary } from '@/ui/run-summary';
import { Screen } from '@/ui/screen';
import { TapGuard } from '@/ui/tap-guard';
import { Text } from '@/ui/text';
import { AnswerLine } from './answer-line';
import { secondPart } from './prompt';

interface Props {
  deckId: string;
  title: string;
  questions: Question[];
  answers: ReadonlyMap<string, GivenAnswer>;
  earnedStreak: number | null;
  onRetry: (questions: Question[]) => void;
  onNewQuiz: () => void;
}

function Miss({ question, given }: { question: Question; given: string }) {
  const { t } = useTranslation();
  const second = secondPart(question);
  const said = question.type === 'tf' ? t(given === 'true' ? 'quiz.true' : 'quiz.false') : given;
  return (
    <Panel role="listitem">
      <Column gap="xs">
        <Text variant="heading">{question.prompt}</Text>
        {second !== undefined && <Text color="quiet">{second}</Text>}
      </Column>
      {given !== '' && <AnswerLine label={t('quiz.youAnswered')} answer={said} tone="wrong" />}
      <AnswerLine label={t('quiz.rightAnswer')} answer={rightAnswer(question)} tone="right" />
    </Panel>
  );
}

export function Results(props: Props) {
  const { deckId, title, questions, answers, earnedStreak, onRetry, onNewQuiz } = props;
  const { t } = useTranslation();
  const [page, setPage] = useState<'score' | 'misses' | 'score-again'>('score');
  const misses = questions.filter(({ cardId }) => !answers.get(cardId)?.isCorrect);
  const total = questions.length;
  const right = total - misses.length;
  const parent = `/decks/${deckId}`;

  if (total === 0) {
    return (
      <Screen title={title} parent={parent}>
        <NoCards deckId={deckId} />
      </Screen>
    );
  }

  if (page === 'misses') {
    return (
      <Screen
        title={t('quiz.reviewWrong')}
        parent={parent}
        footer={
          <TapGuard key="misses">
            <Button
              kind="primary"
              label={t('quiz.retry', { count: misses.length })}
              onPress={() => onRetry(misses)}
            />
            <Button label={t('quiz.backToScore')} onPress={() => setPage('score-again')} />
          </TapGuard>
        }
      >
        <Column role="list">
          {misses.map((question) => (
            <Miss
              key={question.cardId}
              question={question}
              given={answers.get(question.cardId)?.text ?? ''}
            />
          ))}
        </Column>
      </Screen>
    );
  }

  const isPerfect = misses.length === 0;
  return (
    <Screen
      title={title}
      parent={parent}
      footer={
        <TapGuard key="score">
          {!isPerfect && (
            <Button
              kind="primary"
              label={t('quiz.reviewWrong')}
              onPress={() => setPage('misses')}
            />
          )}
          <Row>
            <Button grow label={t('quiz.newQuiz')} onPress={onNewQuiz} />
            <Button
              grow
              kind={isPerfect ? 'primary' : 'secondary'}
              label={t('study.backToDeck')}
              onPress={() => router.dismissTo(parent)}
            />
          </Row>
        </TapGuard>
      }
    >
      <RunSummary
        deckId={deckId}
        title={t('quiz.score', { right, total })}
        message={t(isPerfect ? 'quiz.perfect' : 'quiz.percent', {
          percent: Math.round((100 * right) / total),
        })}
        earnedStreak={page === 'score' ? earnedStreak : null}
        tallies={[
          { label: t('quiz.correct'), count: right, tone: 'right', icon: mdiCheck },
          { label: t('quiz.wrong'), count: misses.length, tone: 'wrong', icon: mdiClose },
        ]}
      />
    </Screen>
  );
}
