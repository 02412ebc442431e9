import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { GoogleSignIn } from './google-sign-in';
import { SharedComputerChoice } from './shared-computer-choice';
import { SignInFrame } from './sign-in-frame';
import { openStep } from './steps';
import { useSignIn } from './use-sign-in';
import { useSignInMethods } from './use-sign-in-methods';

export function FirstStep() {
  const { t } = useTranslation();
  const { session, setSession } = useSession();
  const { passwordSignUp, googleClientId } = useSignInMethods();
  const google = useSignIn<{ idToken: string }>((api, input) => api.call('loginWithGoogle', input));
  const isReturning = Boolean(session?.user);

  async function continueAsGuest() {
    await setSession({ user: null });
    router.dismissTo('/');
  }

  return (
    <SignInFrame
      isFirstScreen
      title={t(isReturning ? 'accounts.signInAgain' : 'accounts.headline')}
      intro={isReturning ? undefined : t('accounts.pitch')}
      parent={isReturning ? '/' : undefined}
    >
      {isReturning && <Notice message={t('accounts.signedOut')} />}
      <Column gap="sm">
        {googleClientId ? (
          <>
            <GoogleSignIn
              clientId={googleClientId}
              busy={google.isPending}
              signIn={(idToken) => google.mutateAsync({ idToken })}
            />
            <SharedComputerChoice signIn={google} />
          </>
        ) : null}
        {passwordSignUp && !isReturning && (
          <Button
            kind="primary"
            label={t('accounts.createAccount')}
            onPress={() => openStep('create', google.sharedComputer)}
          />
        )}
        <Button
          label={t(googleClientId ? 'accounts.otherSignIn' : 'accounts.signIn')}
          onPress={() => openStep('password', google.sharedComputer)}
        />
        {!isReturning && (
          <Button kind="plain" label={t('accounts.asGuest')} onPress={continueAsGuest} />
        )}
      </Column>
    </SignInFrame>
  );
}
