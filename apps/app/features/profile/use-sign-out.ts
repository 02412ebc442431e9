import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { SECOND } from '@flashcard-quiz/core/time';
import { useTranslation } from 'react-i18next';
import { eraseClient } from '@/data/open-client';
import { useSession } from '@/data/session';
import { useAction } from '@/data/use-action';
import { showErrorToast } from '@/platform/toast';

// A dead connection often hangs, and someone may be waiting for the computer.
const PATIENCE = 10 * SECOND;

const pause = (time: number) => new Promise((resolve) => setTimeout(resolve, time));

/** Sends the queue first. Unless forced, it stops and gives the count of what is still unsent. */
export function useSignOut() {
  const { t } = useTranslation();
  const { session, setSession } = useSession();

  return useAction(async (client, { force }: { force: boolean }) => {
    if (!force) await Promise.race([client.sync.syncNow().catch(() => {}), pause(PATIENCE)]);
    const { waiting, refused } = client.sync.status();
    if (waiting > 0 && !force) return { unsent: waiting };

    await client.api.call('logout', {}, { timeout: PATIENCE }).catch((error: unknown) => {
      const hadEnded = error instanceof ApiError && error.code === 'signed_out';
      if (!hadEnded) showErrorToast(t('profile.signedOutOffline'));
    });
    try {
      const hasOnlyCopy = waiting + refused > 0 || (await client.drafts.hasAny());
      if (!hasOnlyCopy) await eraseClient(client, session);
    } finally {
      await setSession(null);
    }
    return { unsent: 0 };
  });
}
