import { mdiLogout } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/confirm';
import { useSignOut } from './use-sign-out';

export function SignOutButton() {
  const { t } = useTranslation();
  const wouldLose = useSession().session?.sharedComputer;
  const signOut = useSignOut();
  const unsent = signOut.data?.unsent ?? 0;

  return (
    <>
      <Button
        icon={mdiLogout}
        label={t('profile.signOut')}
        busy={signOut.isPending}
        onPress={() => signOut.mutate({ force: false })}
      />
      {unsent > 0 && (
        <Confirm
          title={t('profile.unsent', { count: unsent })}
          message={t(wouldLose ? 'profile.unsentLost' : 'profile.unsentKept')}
          confirmLabel={t('profile.signOutAnyway')}
          destructive={wouldLose}
          onConfirm={() => signOut.mutate({ force: true })}
          onClose={signOut.reset}
        />
      )}
    </>
  );
}
