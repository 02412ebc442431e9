import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { errorMessage } from '@/i18n/error-message';
import { canUseGoogle, GoogleButton } from '@/platform/google-sign-in';
import { thisDevice } from '@/platform/this-device';
import { showErrorToast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { CopyButton } from '@/ui/copy-button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { space, useIsDark } from '@/ui/theme';
import { FORM_WIDTH } from './sign-in-frame';

interface Props {
  clientId: string;
  signIn: (idToken: string) => Promise<void>;
  busy: boolean;
}

export function GoogleSignIn({ clientId, signIn, busy }: Props) {
  const { t } = useTranslation();
  const dark = useIsDark();
  const { width } = useWindowDimensions();
  const [failure, setFailure] = useState<{ idToken?: string }>();

  function fail(message: string, idToken?: string) {
    showErrorToast(message);
    setFailure({ idToken });
  }

  function send(idToken: string) {
    signIn(idToken).catch((error: unknown) => {
      // Google's token is still good if only the connection failed, so a retry need not ask again.
      const isGood = error instanceof ApiError && error.code.endsWith('unreachable');
      fail(errorMessage(error), isGood ? idToken : undefined);
    });
  }

  function retry() {
    setFailure(undefined);
    if (failure?.idToken) send(failure.idToken);
  }

  if (!canUseGoogle) return null;
  if (thisDevice.isInChatApp) {
    return (
      <Notice message={t('accounts.googleInChatApp')}>
        <CopyButton text={createURL('/')} label={t('accounts.copyLink')} />
      </Notice>
    );
  }
  if (busy) return <Button busy label={t('accounts.signIn')} />;
  if (failure) {
    return (
      <Notice tone="wrong" message={t('accounts.googleFailed')}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </Notice>
    );
  }
  return (
    <Column align="center">
      <GoogleButton
        clientId={clientId}
        dark={dark}
        width={Math.min(FORM_WIDTH, width - 2 * space.lg)}
        onToken={send}
        onError={() => fail(t('accounts.googleFailed'))}
      />
    </Column>
  );
}
