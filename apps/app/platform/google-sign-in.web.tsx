import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import type { GoogleButtonProps } from './google-sign-in';

export const canUseGoogle: boolean = true;

export function GoogleButton({ clientId, dark, width, onToken, onError }: GoogleButtonProps) {
  return (
    <GoogleOAuthProvider clientId={clientId} onScriptLoadError={onError}>
      <GoogleLogin
        text="continue_with"
        theme={dark ? 'filled_black' : 'outline'}
        width={width}
        // A frame whose colour scheme differs from the page's gets a white ground.
        containerProps={{ style: { colorScheme: 'light' } }}
        onSuccess={({ credential }) => (credential ? onToken(credential) : onError())}
        onError={onError}
      />
    </GoogleOAuthProvider>
  );
}
