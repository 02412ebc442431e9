import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { authRoutes } from '@flashcard-quiz/core/api/routes/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { openServerPage } from '@/platform/open-server-page';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { Column } from '@/ui/layout';
import { PasswordField } from '@/ui/password-field';
import { SharedComputerChoice } from './shared-computer-choice';
import { SignInFrame } from './sign-in-frame';
import { useSignIn } from './use-sign-in';
import { UsernameField } from './username-field';

const schema = authRoutes.register.input.pick({ username: true, password: true });

const isTaken = (error: unknown) => error instanceof ApiError && error.code === 'username_taken';

export function CreateStep() {
  const { t } = useTranslation();
  const signIn = useSignIn<z.output<typeof schema>>((api, input) => api.call('register', input));
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { username: '', password: '' },
  });
  const submit = handleSubmit((values) =>
    signIn.submit(values, (error) => {
      if (isTaken(error)) setError('username', { message: 'usernameTaken' }, { shouldFocus: true });
    }),
  );

  return (
    <SignInFrame
      title={t('accounts.createAccount')}
      intro={t('accounts.createIntro')}
      parent="/sign-in"
    >
      <UsernameField
        control={control}
        name="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('accounts.password')}
        onSubmitEditing={() => submit()}
      />
      <SharedComputerChoice signIn={signIn} />
      {!isTaken(signIn.error) && <ErrorNotice error={signIn.error} />}
      <Column gap="sm">
        <Button
          kind="primary"
          label={t('accounts.create')}
          busy={signIn.isPending}
          onPress={() => submit()}
        />
        <Button
          kind="plain"
          role="link"
          label={t('accounts.privacy')}
          onPress={() => openServerPage('/privacy')}
        />
      </Column>
    </SignInFrame>
  );
}
