import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { adoptGuestWork } from '@/data/guest-work';
import { useSession, type Welcome } from '@/data/session';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { RecoveryCode } from '@/ui/recovery-code';
import { SignInFrame } from './sign-in-frame';

export function WelcomeStep({ welcome: { recoveryCode, guestDecks } }: { welcome: Welcome }) {
  const { t } = useTranslation();
  const { session, setWelcome } = useSession();
  const adopt = useAction((client) => adoptGuestWork(client, session).then(finish));

  function finish() {
    setWelcome(undefined);
    router.dismissTo('/');
  }

  if (recoveryCode) {
    return (
      <SignInFrame title={t('accounts.saveCode')}>
        <RecoveryCode
          code={recoveryCode}
          username={session?.user?.username}
          onSaved={guestDecks > 0 ? () => setWelcome({ guestDecks }) : finish}
        />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame
      title={t('accounts.guestWork', { count: guestDecks })}
      intro={t('accounts.guestWorkDetail')}
    >
      <Column gap="sm">
        <Button
          kind="primary"
          label={t('accounts.addGuestWork')}
          busy={adopt.isPending}
          onPress={() => adopt.mutate()}
        />
        <Button
          kind="plain"
          label={t('accounts.notNow')}
          disabled={adopt.isPending}
          onPress={finish}
        />
      </Column>
    </SignInFrame>
  );
}
