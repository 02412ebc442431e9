import type { User } from '@flashcard-quiz/core/api/routes/auth';
import {
  mdiDeleteOutline,
  mdiDownloadOutline,
  mdiFormTextboxPassword,
  mdiKeyOutline,
  mdiPencilOutline,
  mdiShieldLockOutline,
} from '@mdi/js';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useIsSignedOut } from '@/data/session-upkeep';
import { useAction } from '@/data/use-action';
import { useLocalQuery } from '@/data/use-local-query';
import { openServerPage } from '@/platform/open-server-page';
import { saveFile } from '@/platform/save-file';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Heading, Text } from '@/ui/text';
import { Weave } from '@/ui/weave';
import { ActionRow } from './action-row';
import { DeleteSheet } from './delete-sheet';
import { DevicesSection } from './devices-section';
import { GuestWorkNotice } from './guest-work-notice';
import { NameSheet } from './name-sheet';
import { ChangePasswordSheet, RecoveryCodeSheet } from './password-sheets';
import { PlanSection } from './plan-section';
import { SignOutButton } from './sign-out-button';
import { StreakFigures } from './streak-figures';

function useAccount() {
  const { account } = useClient();
  useFocusEffect(useCallback(() => void account.refresh().catch(() => {}), [account]));
  return useLocalQuery(['lastKnownAccount'], ['local'], account.lastKnown).data;
}

export function AccountProfile({ user, sharedComputer }: { user: User; sharedComputer?: boolean }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { displayName, username } = account ?? user;
  const isSignedOut = useIsSignedOut();
  const [sheet, setSheet] = useState<'name' | 'password' | 'recovery' | 'delete'>();
  const close = () => setSheet(undefined);

  const download = useAction(async (client) => {
    await client.sync.syncNow();
    await saveFile('flashcard-quiz-data.json', 'application/json', await client.account.download());
  });

  return (
    <>
      {isSignedOut && (
        <Notice message={t('accounts.signedOut')}>
          <Button
            kind="primary"
            label={t('accounts.signInAgain')}
            onPress={() => router.push('/sign-in')}
          />
        </Notice>
      )}
      <Row gap="lg">
        <Weave seed={user.id} size={63} />
        <Column gap="none" grow>
          <Heading numberOfLines={2}>{displayName}</Heading>
          <Text color="quiet">{username ?? t('profile.viaGoogle')}</Text>
        </Column>
        <IconButton
          icon={mdiPencilOutline}
          label={t('profile.editName')}
          onPress={() => setSheet('name')}
        />
      </Row>
      {sharedComputer && (
        <Notice message={t('profile.onSharedComputer')}>
          <SignOutButton />
        </Notice>
      )}
      <GuestWorkNotice />
      <StreakFigures />
      <PlanSection />
      {!isSignedOut && <DevicesSection />}

      {username !== null && (
        <Section title={t('profile.account')}>
          <ActionRow
            icon={mdiFormTextboxPassword}
            title={t('profile.changePassword')}
            onPress={() => setSheet('password')}
          />
          <ActionRow
            icon={mdiKeyOutline}
            title={t('profile.renewCode')}
            onPress={() => setSheet('recovery')}
          />
        </Section>
      )}
      <Section title={t('profile.yourData')}>
        <ActionRow
          icon={mdiDownloadOutline}
          title={t('profile.download')}
          detail={t(download.isPending ? 'profile.downloading' : 'profile.downloadDetail')}
          disabled={download.isPending}
          onPress={() => download.mutate()}
        />
        <ActionRow
          icon={mdiShieldLockOutline}
          role="link"
          title={t('accounts.privacy')}
          onPress={() => openServerPage('/privacy')}
        />
        <ActionRow
          destructive
          icon={mdiDeleteOutline}
          title={t('profile.deleteAccount')}
          onPress={() => setSheet('delete')}
        />
      </Section>
      {!sharedComputer && <SignOutButton />}

      {sheet === 'name' && <NameSheet name={displayName} onClose={close} />}
      {sheet === 'password' && <ChangePasswordSheet onClose={close} />}
      {sheet === 'recovery' && <RecoveryCodeSheet onClose={close} />}
      {sheet === 'delete' && <DeleteSheet onClose={close} />}
    </>
  );
}
