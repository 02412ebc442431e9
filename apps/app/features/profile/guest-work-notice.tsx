import { useTranslation } from 'react-i18next';
import { adoptGuestWork, countGuestDecks } from '@/data/guest-work';
import { useSession } from '@/data/session';
import { useAction } from '@/data/use-action';
import { useLocalQuery } from '@/data/use-local-query';
import { showToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

/** For a student who answered "Not now" when signing in. */
export function GuestWorkNotice() {
  const { t } = useTranslation();
  const { session } = useSession();
  const decks = useLocalQuery(['guestDecks'], [], countGuestDecks);
  const adopt = useAction(async (client) => {
    await adoptGuestWork(client, session);
    await decks.refetch();
    showToast(t('profile.guestWorkAdded'));
  });

  if (!decks.data) return null;
  return (
    <Notice tone="accent" message={t('profile.guestWork', { count: decks.data })}>
      <Button
        label={t('accounts.addGuestWork')}
        busy={adopt.isPending}
        onPress={() => adopt.mutate()}
      />
    </Notice>
  );
}
