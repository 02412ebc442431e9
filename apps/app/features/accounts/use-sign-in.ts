import type { Api } from '@flashcard-quiz/client/api/api-client';
import type { SignedIn, SignInOptions } from '@flashcard-quiz/core/api/routes/auth';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useClient } from '@/data/client';
import { countGuestDecks } from '@/data/guest-work';
import { useSession } from '@/data/session';
import { deviceTimeZone } from '@/data/session-upkeep';
import { useAction } from '@/data/use-action';
import { thisDevice } from '@/platform/this-device';

type Prove<Input> = (api: Api, input: Input & SignInOptions) => Promise<SignedIn>;

/** What all the ways of signing in share. `prove` makes the request that differs. */
export function useSignIn<Input>(prove: Prove<Input>, { sharedByDefault = false } = {}) {
  const client = useClient();
  const { session, setSession, setWelcome } = useSession();
  const { shared } = useLocalSearchParams<{ shared?: string }>();
  const [chosen, setSharedComputer] = useState(Boolean(shared) || sharedByDefault);

  // Signing in again keeps the kind of session, and with it the database that holds unsent work.
  const canChoose = thisDevice.isBrowser && !session?.user;
  const sharedComputer = canChoose ? chosen : Boolean(session?.sharedComputer);
  const options = {
    deviceName: thisDevice.name,
    useCookie: thisDevice.isBrowser,
    timeZone: deviceTimeZone(),
    sharedComputer,
  };

  async function enter({ user, token, recoveryCode }: SignedIn) {
    const isSameUser = session?.user?.id === user.id;
    const guestDecks = isSameUser ? 0 : await countGuestDecks(client);
    await setSession(isSameUser ? { ...session, token } : { user, token, sharedComputer });
    if (isSameUser) client.sync.syncNow().catch(() => {});
    if (recoveryCode || guestDecks > 0) setWelcome({ recoveryCode, guestDecks });
    else router.dismissTo('/');
  }

  const action = useAction(
    async ({ api }, input: Input) => enter(await prove(api, { ...input, ...options })),
    { showsOwnError: true },
  );

  /** Enter can be pressed again while the first request is under way. */
  function submit(input: Input, onError?: (error: unknown) => void) {
    if (!action.isPending) action.mutate(input, { onError });
  }

  return {
    ...action,
    submit,
    options,
    sharedComputer,
    setSharedComputer: canChoose ? setSharedComputer : undefined,
  };
}
