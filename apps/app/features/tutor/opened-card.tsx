import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

interface Props {
  front: string;
  answer?: string;
  disabled: boolean;
  onExplain: () => void;
}

/** The back stays hidden, as the student may want only a hint. */
export function OpenedCard({ front, answer, disabled, onExplain }: Props) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Column gap="xs">
        <Text variant="caption" color="quiet">
          {t('tutor.askingAbout')}
        </Text>
        <Text variant="heading">{front}</Text>
        {answer ? <Text color="wrong">{t('tutor.youAnswered', { answer })}</Text> : null}
      </Column>
      <Button
        kind="primary"
        label={t('tutor.explainThis')}
        disabled={disabled}
        onPress={onExplain}
      />
    </Panel>
  );
}
