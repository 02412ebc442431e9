import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { SignedIn } from '@flashcard-quiz/core/api/routes/auth';
import { SECOND } from '@flashcard-quiz/core/time';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { Loaded } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { SharedComputerChoice } from './shared-computer-choice';
import { SignInFrame } from './sign-in-frame';
import { useSignIn } from './use-sign-in';

const POLL_EVERY = 2 * SECOND;

const isExpired = (error: unknown) => error instanceof ApiError && error.code === 'code_expired';

export function CodeStep() {
  const { t } = useTranslation();
  const { api } = useClient();
  const signIn = useSignIn<SignedIn>((_, signedIn) => Promise.resolve(signedIn), {
    sharedByDefault: true,
  });
  const { options } = signIn;

  // The phone is told whether the computer is shared, so changing that takes a new code.
  const request = useQuery({
    queryKey: ['signInCode', options],
    queryFn: () => api.call('requestSignInCode', options),
    staleTime: Infinity,
    gcTime: 0,
  });
  const asked = request.data;
  const claim = useQuery({
    queryKey: ['signInClaim', asked],
    enabled: asked !== undefined && signIn.isIdle,
    refetchInterval: ({ state }) => !isExpired(state.error) && POLL_EVERY,
    async queryFn() {
      const reply = asked && (await api.call('claimSignInCode', { ...asked, ...options }));
      if (reply?.signedIn) signIn.submit(reply.signedIn);
      return null;
    },
  });

  return (
    <SignInFrame title={t('accounts.withCode')} intro={t('accounts.codeIntro')} parent="/sign-in">
      <Text>{t('accounts.codeSteps')}</Text>
      {isExpired(claim.error) ? (
        <Notice message={t('accounts.codeExpired')}>
          <Button
            kind="primary"
            label={t('accounts.newCode')}
            busy={request.isFetching}
            onPress={() => request.refetch()}
          />
        </Notice>
      ) : (
        <Loaded query={request}>
          {({ code }) => (
            <Panel tone="accent" role="status" style={{ paddingVertical: space.xl }}>
              <Text
                variant="display"
                color="accent"
                centered
                selectable
                style={{ letterSpacing: 4 }}
              >
                {code}
              </Text>
              <Text variant="caption" centered>
                {t('accounts.codeWaiting')}
              </Text>
            </Panel>
          )}
        </Loaded>
      )}
      <ErrorNotice error={signIn.error ?? (isExpired(claim.error) ? request.error : claim.error)} />
      <SharedComputerChoice signIn={signIn} />
    </SignInFrame>
  );
}
