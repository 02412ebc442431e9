import { mdiFire, mdiTrophyOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useStreak } from '@/data/use-streak';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

export function StreakFigures() {
  const { t } = useTranslation();
  const streak = useStreak();
  const figures = [
    { label: t('profile.streak'), icon: mdiFire, days: streak?.current },
    { label: t('profile.streakRecord'), icon: mdiTrophyOutline, days: streak?.best },
  ];
  return (
    <Row gap="md" align="stretch">
      {figures.map(({ label, icon, days }) => (
        <Panel key={label} gap="xs" grow>
          <Row gap="xs">
            <Icon path={icon} color="caution" size={20} />
            <Text variant="caption" color="quiet">
              {label}
            </Text>
          </Row>
          <Text variant="title">
            {days === undefined ? ' ' : t('profile.days', { count: days })}
          </Text>
        </Panel>
      ))}
    </Row>
  );
}
