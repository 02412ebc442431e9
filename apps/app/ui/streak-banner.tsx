import { mdiFire } from '@mdi/js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { vibrate } from '@/platform/haptics';
import { Appear } from './appear';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Panel } from './panel';
import { Text } from './text';

/** Shown once a day, at the end of the sitting that earned it. */
export function StreakBanner({ days }: { days: number }) {
  const { t } = useTranslation();
  useEffect(() => vibrate('right'), []);
  return (
    <Panel tone="caution" role="status">
      <Row gap="md">
        <Appear motion="pop">
          <Icon path={mdiFire} color="caution" size={44} />
        </Appear>
        <Column gap="none" grow>
          <Text variant="heading" color="caution">
            {t('study.streak', { count: days })}
          </Text>
          <Text>{t('study.streakMessage')}</Text>
        </Column>
      </Row>
    </Panel>
  );
}
