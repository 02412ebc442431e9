import { mdiShieldLockOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { openServerPage } from '@/platform/open-server-page';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Heading, Text } from '@/ui/text';
import { Weave } from '@/ui/weave';
import { ActionRow } from './action-row';
import { StreakFigures } from './streak-figures';

export function GuestProfile() {
  const { t } = useTranslation();
  return (
    <>
      <Panel gap="lg">
        <Row gap="md">
          <Weave />
          <Heading>{t('profile.guestTitle')}</Heading>
        </Row>
        <Text>{t('profile.guestMessage')}</Text>
        <Column gap="sm">
          <Button
            kind="primary"
            label={t('accounts.createAccount')}
            onPress={() => router.push('/sign-in?step=create')}
          />
          <Button label={t('accounts.signIn')} onPress={() => router.push('/sign-in')} />
        </Column>
      </Panel>
      <StreakFigures />
      <ActionRow
        icon={mdiShieldLockOutline}
        role="link"
        title={t('accounts.privacy')}
        onPress={() => openServerPage('/privacy')}
      />
    </>
  );
}
