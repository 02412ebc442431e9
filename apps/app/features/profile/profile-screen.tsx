import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/session';
import { Screen } from '@/ui/screen';
import { AccountProfile } from './account-profile';
import { GuestProfile } from './guest-profile';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { session } = useSession();
  return (
    <Screen title={t('shell.profile')}>
      {session?.user ? (
        <AccountProfile user={session.user} sharedComputer={session.sharedComputer} />
      ) : (
        <GuestProfile />
      )}
    </Screen>
  );
}
