import { useTranslation } from 'react-i18next';
import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

interface Props {
  /** The number of the card or question on screen. */
  place: number;
  done: number;
  total: number;
  children?: ReactNode;
}

export function RunProgress({ place, done, total, children }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <ProgressBar value={done / total} label={t('study.progress')} />
      <Row justify="space-between">
        <Text variant="label">{t('study.place', { place, total })}</Text>
        {children}
        <Text variant="caption" color="quiet">
          {t('study.left', { count: total - done })}
        </Text>
      </Row>
    </Column>
  );
}
