import { router } from 'expo-router';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

export function SignInScreen() {
  const { setSession } = useSession();
  return (
    <Screen title="Sign in">
      <Button
        label="Continue without an account"
        onPress={() => setSession({ user: null }).then(() => router.replace('/'))}
      />
    </Screen>
  );
}
