import { lazy, Suspense } from 'react';
import { Platform, TurboModuleRegistry } from 'react-native';

export interface GoogleButtonProps {
  /** The web client's id, which phones also name so that the token is meant for the server. */
  clientId: string;
  dark: boolean;
  width: number;
  /** Neither is called when the student cancels. */
  onToken: (idToken: string) => void;
  onError: () => void;
}

const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Expo Go lacks the native module, and there the library throws as soon as it is imported.
const loadLibrary = () => import('@react-native-google-signin/google-signin');

export const canUseGoogle: boolean =
  TurboModuleRegistry.get('RNGoogleSignin') !== null &&
  (Platform.OS !== 'ios' || Boolean(iosClientId));

const NativeButton = lazy(async () => ({ default: (await loadLibrary()).GoogleSigninButton }));

async function askGoogle(webClientId: string): Promise<string | undefined> {
  const { GoogleSignin } = await loadLibrary();
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  // Otherwise Google silently picks the last account, and siblings share phones.
  await GoogleSignin.signOut();
  const answer = await GoogleSignin.signIn();
  if (answer.type === 'cancelled') return undefined;
  if (!answer.data.idToken) throw new Error('Google gave no ID token');
  return answer.data.idToken;
}

export function GoogleButton({ clientId, dark, width, onToken, onError }: GoogleButtonProps) {
  const signIn = () => askGoogle(clientId).then((token) => token && onToken(token), onError);
  return (
    <Suspense>
      <NativeButton
        color={dark ? 'dark' : 'light'}
        style={{ width, height: 56 }}
        onPress={signIn}
      />
    </Suspense>
  );
}
