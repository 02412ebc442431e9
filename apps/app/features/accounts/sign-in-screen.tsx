import { Redirect, useLocalSearchParams } from 'expo-router';
import { useSession } from '@/data/session';
import { useIsSignedOut } from '@/data/session-upkeep';
import { CodeStep } from './code-step';
import { CreateStep } from './create-step';
import { FirstStep } from './first-step';
import { PasswordStep } from './password-step';
import { RecoverStep } from './recover-step';
import type { Step } from './steps';
import { useSignInMethods } from './use-sign-in-methods';
import { WelcomeStep } from './welcome-step';

export function SignInScreen() {
  const { step } = useLocalSearchParams<{ step?: Step }>();
  const { session, welcome } = useSession();
  const isSignedOut = useIsSignedOut();
  const { passwordSignUp } = useSignInMethods();

  if (welcome) return <WelcomeStep welcome={welcome} />;
  if (session?.user && !isSignedOut) return <Redirect href="/" />;

  if (step === 'create' && passwordSignUp) return <CreateStep />;
  if (step === 'recover') return <RecoverStep />;
  if (step === 'code') return <CodeStep />;
  if (step === 'password' || session?.user?.username) return <PasswordStep />;
  return <FirstStep />;
}
