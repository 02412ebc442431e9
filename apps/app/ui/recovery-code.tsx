import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { CopyButton } from './copy-button';
import { Column } from './layout';
import { Panel } from './panel';
import { Text } from './text';
import { space } from './theme';

interface Props {
  code: string;
  /** Beside the code, so that one screenshot has all that recovery asks for. */
  username?: string | null;
  onSaved: () => void;
}

export function RecoveryCode({ code, username, onSaved }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Text>{t('accounts.saveCodeIntro')}</Text>
      <Panel tone="accent" gap="xs" style={{ paddingVertical: space.xl }}>
        <Text variant="caption" centered>
          {username}
        </Text>
        <Text variant="heading" color="accent" centered selectable style={{ letterSpacing: 0.5 }}>
          {code}
        </Text>
      </Panel>
      <Column gap="sm">
        <CopyButton text={code} label={t('accounts.copy')} />
        <Button kind="primary" label={t('accounts.savedCode')} onPress={onSaved} />
      </Column>
    </Column>
  );
}
