import type { Question } from '@flashcard-quiz/core/quiz/question';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/platform/use-announcement';
import { CardText } from '@/ui/card-text';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { space, useColors, useIsWide } from '@/ui/theme';
import { WeaveBand } from '@/ui/weave';

/** What is shown with the prompt: the answer to judge, or the sentence with its blank. */
export function secondPart(question: Question): string | undefined {
  if (question.type === 'tf') return question.statement;
  if (question.type !== 'fill' || !question.around) return undefined;
  return `${question.around.before}_______${question.around.after}`;
}

export function Prompt({ deckId, question }: { deckId: string; question: Question }) {
  const { t } = useTranslation();
  const { rule } = useColors();
  const padding = useIsWide() ? space.xl : space.lg;
  const task = t(`quiz.ask_${question.type === 'fill' ? question.ask : question.type}`);
  const second = secondPart(question);
  useAnnouncement([task, question.prompt, second].join('\n'));

  return (
    <Panel gap="none" style={{ padding: 0, overflow: 'hidden' }}>
      <WeaveBand seed={deckId} />
      <Column gap="xs" style={{ padding }}>
        <Text variant="label" color="accent">
          {task}
        </Text>
        <CardText compact text={question.prompt} />
      </Column>
      {second !== undefined && (
        <Column gap="xs" style={{ padding, borderTopWidth: 1, borderColor: rule }}>
          {question.type === 'tf' && (
            <Text variant="label" color="quiet">
              {t('quiz.statement')}
            </Text>
          )}
          <CardText compact text={second} />
        </Column>
      )}
    </Panel>
  );
}
