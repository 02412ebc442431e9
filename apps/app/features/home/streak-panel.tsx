import { CARDS_FOR_A_STUDIED_DAY, type Streak } from '@flashcard-quiz/core/streak/streak';
import { mdiFire } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useStreak } from '@/data/use-streak';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

function adviceFor({ current, studiedToday }: Streak) {
  if (studiedToday) return 'home.studiedToday';
  return current > 0 ? 'home.keepStreak' : 'home.startStreak';
}

export function StreakPanel() {
  const { t } = useTranslation();
  const streak = useStreak();
  if (!streak) return null;
  return (
    <Panel tone={streak.studiedToday ? 'caution' : undefined}>
      <Row gap="md">
        <Icon path={mdiFire} size={44} color={streak.current > 0 ? 'caution' : 'outline'} />
        <Column gap="none" grow>
          <Text variant="heading">{t('home.streak', { count: streak.current })}</Text>
          <Text variant="caption" color="quiet">
            {t(adviceFor(streak), { cards: CARDS_FOR_A_STUDIED_DAY })}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}
