import type { Feedback } from '@flashcard-quiz/client/study/quiz-run';
import { LIMITS } from '@flashcard-quiz/core/limits';
import type { Answer, Question } from '@flashcard-quiz/core/quiz/question';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeys } from '@/platform/use-keys';
import { Button } from '@/ui/button';
import { KeyHints } from '@/ui/key-hints';
import { Column, Row } from '@/ui/layout';
import { pageColumn, Screen } from '@/ui/screen';
import { TapGuard } from '@/ui/tap-guard';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { Choices, choicesOf } from './choices';
import { FeedbackPanel } from './feedback-panel';
import { Prompt } from './prompt';

interface Props {
  deckId: string;
  title: string;
  progress: ReactNode;
  question: Question;
  feedback: Feedback | null;
  onAnswer: (answer: Answer | null) => void;
  onClaim: () => void;
  onContinue: () => void;
}

export function QuestionPage(props: Props) {
  const { deckId, title, progress, question, feedback, onAnswer, onClaim, onContinue } = props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isTyped = question.type === 'fill';
  const canCheck = typed.trim() !== '';
  const check = () => canCheck && onAnswer(typed);

  const choices = choicesOf(question);
  const answerKeys = choices.flatMap(({ answer, key }, index) =>
    [key.toLowerCase(), String(index + 1)].map((name) => [name, () => onAnswer(answer)] as const),
  );
  useKeys(
    feedback
      ? { enter: onContinue, ' ': onContinue }
      : { ...Object.fromEntries(answerKeys), enter: check },
  );

  const footer = feedback ? (
    <>
      <FeedbackPanel {...{ deckId, feedback, onClaim }} />
      <TapGuard key="marked">
        <Button kind="primary" label={t('common.continue')} onPress={onContinue} />
      </TapGuard>
    </>
  ) : (
    <TapGuard key="asking">
      <Row>
        <Button grow kind="plain" label={t('quiz.dontKnow')} onPress={() => onAnswer(null)} />
        {isTyped && (
          <Button
            grow
            kind="primary"
            label={t('quiz.check')}
            disabled={!canCheck}
            onPress={check}
          />
        )}
      </Row>
    </TapGuard>
  );

  return (
    <Screen
      title={title}
      parent={`/decks/${deckId}`}
      scrolls={false}
      footer={
        <>
          {footer}
          <KeyHints
            hints={
              feedback
                ? [['Enter', t('common.continue')]]
                : isTyped
                  ? [['Enter', t('quiz.check')]]
                  : []
            }
          />
        </>
      }
    >
      <View style={pageColumn}>{progress}</View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageColumn, styles.content]}
      >
        <Column aria-live="polite">
          <Prompt deckId={deckId} question={question} />
        </Column>
        {!isTyped && (
          <TapGuard>
            <Choices {...{ question, feedback, onAnswer }} />
          </TapGuard>
        )}
        {isTyped && !feedback && (
          <TextField
            label={t('quiz.yourAnswer')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={check}
            maxLength={LIMITS.cardSide}
            autoFocus
            // A keyboard that corrects or suggests would answer for the student.
            autoCorrect={false}
            spellCheck={false}
            autoComplete="off"
            autoCapitalize="none"
            importantForAutofill="no"
            enterKeyHint="done"
            submitBehavior="submit"
            blurOnSubmit={false}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
