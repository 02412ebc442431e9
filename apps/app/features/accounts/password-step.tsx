import { authRoutes } from '@flashcard-quiz/core/api/routes/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiCellphoneKey } from '@mdi/js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { Column } from '@/ui/layout';
import { PasswordField } from '@/ui/password-field';
import { SharedComputerChoice } from './shared-computer-choice';
import { SignInFrame } from './sign-in-frame';
import { openStep } from './steps';
import { useSignIn } from './use-sign-in';
import { UsernameField } from './username-field';

const schema = authRoutes.login.input.pick({ username: true, password: true });

export function PasswordStep() {
  const { t } = useTranslation();
  const returning = useSession().session?.user;
  const signIn = useSignIn<z.output<typeof schema>>((api, input) => api.call('login', input));
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { username: returning?.username ?? '', password: '' },
  });
  const submit = handleSubmit((values) => signIn.submit(values));

  return (
    <SignInFrame
      title={t('accounts.signIn')}
      intro={returning ? t('accounts.signedOut') : undefined}
      parent={returning ? '/' : '/sign-in'}
    >
      <UsernameField
        control={control}
        name="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('accounts.password')}
        onSubmitEditing={() => submit()}
      />
      <SharedComputerChoice signIn={signIn} />
      <ErrorNotice error={signIn.error} />
      <Column gap="sm">
        <Button
          kind="primary"
          label={t('accounts.signIn')}
          busy={signIn.isPending}
          onPress={() => submit()}
        />
        <Button
          icon={mdiCellphoneKey}
          label={t('accounts.withCode')}
          onPress={() => openStep('code', signIn.sharedComputer)}
        />
        <Button
          kind="plain"
          label={t('accounts.forgotPassword')}
          onPress={() => openStep('recover', signIn.sharedComputer)}
        />
      </Column>
    </SignInFrame>
  );
}
