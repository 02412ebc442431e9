import { StyleSheet } from 'react-native';
import { Appear } from './appear';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Panel } from './panel';
import { StreakBanner } from './streak-banner';
import { Heading, Text } from './text';
import type { Tone } from './theme';
import { Weave } from './weave';

interface Props {
  deckId: string;
  title: string;
  message: string;
  tallies: { label: string; count: number; tone: Tone; icon: string }[];
  earnedStreak: number | null;
}

/** The end of a flashcard run or a quiz. */
export function RunSummary({ deckId, title, message, tallies, earnedStreak }: Props) {
  return (
    <Column gap="xl" justify="center" style={styles.frame}>
      <Column align="center" gap="sm">
        <Appear motion="pop">
          <Weave seed={deckId} size={81} />
        </Appear>
        <Heading variant="title" centered>
          {title}
        </Heading>
        <Text color="quiet" centered>
          {message}
        </Text>
      </Column>
      <Column>
        <Row gap="md" align="stretch">
          {tallies.map(({ label, count, tone, icon }) => (
            <Panel
              key={label}
              grow
              gap="none"
              align="center"
              accessible
              role="group"
              aria-label={`${count} ${label}`}
            >
              <Text variant="display" color={tone}>
                {count}
              </Text>
              <Row gap="xs">
                <Icon path={icon} color={tone} size={18} />
                <Text variant="strong">{label}</Text>
              </Row>
            </Panel>
          ))}
        </Row>
        {earnedStreak !== null && <StreakBanner days={earnedStreak} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, width: '100%', maxWidth: 460, alignSelf: 'center' },
});
