import type { Segment } from '@flashcard-quiz/core/quiz/difference';
import { Text as Span } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

interface Props {
  label: string;
  /** As segments, the letters that differ are marked. */
  answer: string | Segment[];
  tone: 'right' | 'wrong';
}

export function AnswerLine({ label, answer, tone }: Props) {
  const colors = useColors();
  const marked = {
    color: colors.onFill,
    backgroundColor: colors[tone],
    textDecorationLine: tone === 'right' ? 'underline' : 'line-through',
  } as const;
  return (
    <Column gap="none">
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant={tone === 'right' ? 'strong' : 'body'} style={{ fontSize: 18, lineHeight: 25 }}>
        {typeof answer === 'string'
          ? answer
          : answer.map(({ text, differs }, index) => (
              <Span key={index} style={differs && marked}>
                {text}
              </Span>
            ))}
      </Text>
    </Column>
  );
}
