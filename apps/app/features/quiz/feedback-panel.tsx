import type { Feedback } from '@flashcard-quiz/client/study/quiz-run';
import type { Segment } from '@flashcard-quiz/core/quiz/difference';
import { answerText } from '@flashcard-quiz/core/quiz/question';
import { mdiApproximatelyEqual, mdiCheckCircle, mdiCloseCircle, mdiInformation } from '@mdi/js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useExplain } from '@/data/use-explain';
import { vibrate } from '@/platform/haptics';
import { useAnnouncement } from '@/platform/use-announcement';
import { Appear } from '@/ui/appear';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { AnswerLine } from './answer-line';

const LOOKS = {
  correct: { tone: 'right', icon: mdiCheckCircle },
  claimed: { tone: 'right', icon: mdiCheckCircle },
  almost: { tone: 'caution', icon: mdiApproximatelyEqual },
  skipped: { tone: 'caution', icon: mdiInformation },
  wrong: { tone: 'wrong', icon: mdiCloseCircle },
} as const;

function outcomeOf({ answer, grade, isClaimed }: Feedback): keyof typeof LOOKS {
  if (isClaimed) return 'claimed';
  return answer === null ? 'skipped' : grade.verdict;
}

/** What the student took for the card's answer. "False" to a true pair names none. */
function mistakenAnswer({ question, answer }: Feedback): string | undefined {
  if (answer === null || answer === false) return undefined;
  return question.type === 'tf' ? question.statement : answerText(question, answer);
}

interface Props {
  deckId: string;
  feedback: Feedback;
  onClaim: () => void;
}

export function FeedbackPanel({ deckId, feedback, onClaim }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { question, answer, grade } = feedback;
  const outcome = outcomeOf(feedback);
  const { tone, icon } = LOOKS[outcome];
  const isRight = tone === 'right';
  const explain = useExplain(deckId, question.cardId, mistakenAnswer(feedback));

  const isCorrect = grade.verdict === 'correct';
  const typed: string | Segment[] | false =
    !isCorrect && typeof answer === 'string' && (grade.difference?.typed ?? answer);
  // After a right "False" the student has still not seen the card's own answer.
  const showsAnswer =
    !isCorrect || grade.showSpelling || answer === false || question.type === 'fill';
  const answerLabel = t(grade.showSpelling ? 'quiz.spelling' : 'quiz.rightAnswer');

  useAnnouncement(`${t(`quiz.${outcome}`)}. ${answerLabel}: ${grade.expected}`);
  useEffect(() => vibrate(isRight ? 'right' : 'wrong'), [isRight]);

  return (
    <Appear motion="rise">
      <Panel tone={tone} gap="sm" style={{ padding: space.md }}>
        <ScrollView style={{ maxHeight: height * 0.3 }}>
          <Column gap="sm" role="alert" aria-live="assertive">
            <Row>
              <Icon path={icon} color={tone} />
              <Text variant="heading" color={tone}>
                {t(`quiz.${outcome}`)}
              </Text>
            </Row>
            {typed && <AnswerLine label={t('quiz.youTyped')} answer={typed} tone="wrong" />}
            {showsAnswer && (
              <AnswerLine
                label={answerLabel}
                answer={grade.difference?.expected ?? grade.expected}
                tone="right"
              />
            )}
          </Column>
        </ScrollView>
        {!isRight && (explain || outcome === 'almost') && (
          <Row wrap>
            {outcome === 'almost' && (
              <Button tone={tone} label={t('quiz.claim')} onPress={onClaim} />
            )}
            {explain && <Button tone={tone} {...explain} />}
          </Row>
        )}
      </Panel>
    </Appear>
  );
}
