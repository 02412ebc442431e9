import { mdiMinus, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const STEP = 5;

interface Props {
  length: number;
  min: number;
  max: number;
  detail: string;
  onChange: (length: number) => void;
}

export function LengthStepper({ length, min, max, detail, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Panel style={{ padding: space.xs, marginTop: space.xs }}>
      <Row gap="none">
        <IconButton
          icon={mdiMinus}
          color="accent"
          label={t('quiz.fewer')}
          disabled={length <= min}
          onPress={() => onChange(Math.max(min, (Math.ceil(length / STEP) - 1) * STEP))}
        />
        <Column grow gap="none" aria-live="polite" style={{ paddingVertical: space.sm }}>
          <Text variant="heading" centered>
            {t('quiz.questions', { count: length })}
          </Text>
          <Text variant="caption" color="quiet" centered>
            {detail}
          </Text>
        </Column>
        <IconButton
          icon={mdiPlus}
          color="accent"
          label={t('quiz.more')}
          disabled={length >= max}
          onPress={() => onChange(Math.min(max, (Math.floor(length / STEP) + 1) * STEP))}
        />
      </Row>
    </Panel>
  );
}
