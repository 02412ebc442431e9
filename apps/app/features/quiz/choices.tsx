import type { Feedback } from '@flashcard-quiz/client/study/quiz-run';
import type { Answer, Question } from '@flashcard-quiz/core/quiz/question';
import { mdiCheckCircle, mdiCloseCircle } from '@mdi/js';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { KeyCap } from '@/ui/key-hints';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Choice {
  answer: Answer;
  label: string;
  key: string;
  isRight: boolean;
}

export function choicesOf(question: Question): Choice[] {
  if (question.type === 'fill') return [];
  if (question.type === 'mc') {
    return question.options.map((label, index) => ({
      answer: index,
      label,
      key: String(index + 1),
      isRight: index === question.answerIndex,
    }));
  }
  const isTrue = question.correction === undefined;
  return [
    { answer: true, label: t('quiz.true'), key: 'T', isRight: isTrue },
    { answer: false, label: t('quiz.false'), key: 'F', isRight: !isTrue },
  ];
}

interface Props {
  question: Question;
  feedback: Feedback | null;
  onAnswer: (answer: Answer) => void;
}

export function Choices({ question, feedback, onAnswer }: Props) {
  const colors = useColors();
  const sideBySide = question.type === 'tf';
  return (
    <Column
      gap="sm"
      role="group"
      aria-label={t('quiz.yourAnswer')}
      style={sideBySide && styles.pair}
    >
      {choicesOf(question).map(({ answer, label, key, isRight }) => {
        const isMarked = feedback && (isRight || feedback.answer === answer);
        const tone = isRight ? 'right' : 'wrong';
        const style = [
          styles.choice,
          sideBySide && styles.half,
          isMarked
            ? { backgroundColor: colors[`${tone}Wash`], borderColor: colors[tone] }
            : { backgroundColor: colors.surface, borderColor: colors.rule },
        ];
        const content = (
          <>
            {isMarked ? (
              <Icon path={isRight ? mdiCheckCircle : mdiCloseCircle} color={tone} />
            ) : (
              <KeyCap name={key} />
            )}
            <Text color={feedback && !isMarked ? 'quiet' : 'ink'} style={styles.label}>
              {label}
            </Text>
          </>
        );
        return feedback ? (
          <View key={key} style={style}>
            {content}
          </View>
        ) : (
          <Touchable key={key} style={style} onPress={() => onAnswer(answer)}>
            {content}
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1, minHeight: 64 },
  label: { fontSize: 18, lineHeight: 24 },
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
});
