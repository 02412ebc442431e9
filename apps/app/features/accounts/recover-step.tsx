import { PASSWORD_LENGTH } from '@flashcard-quiz/core/account/credentials';
import { authRoutes } from '@flashcard-quiz/core/api/routes/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/error-notice';
import { FormField } from '@/ui/form-field';
import { PasswordField } from '@/ui/password-field';
import { SharedComputerChoice } from './shared-computer-choice';
import { SignInFrame } from './sign-in-frame';
import { useSignIn } from './use-sign-in';
import { UsernameField } from './username-field';

const schema = authRoutes.recover.input.pick({
  username: true,
  recoveryCode: true,
  password: true,
});

export function RecoverStep() {
  const { t } = useTranslation();
  const signIn = useSignIn<z.output<typeof schema>>((api, input) => api.call('recover', input));
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { username: '', recoveryCode: '', password: '' },
  });
  const submit = handleSubmit((values) => signIn.submit(values));

  return (
    <SignInFrame
      title={t('accounts.forgotPassword')}
      intro={t('accounts.recoverIntro')}
      parent="/sign-in"
    >
      <UsernameField
        control={control}
        name="username"
        onSubmitEditing={() => setFocus('recoveryCode')}
      />
      <FormField
        control={control}
        name="recoveryCode"
        label={t('accounts.recoveryCode')}
        limit={PASSWORD_LENGTH.max}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('accounts.newPassword')}
        onSubmitEditing={() => submit()}
      />
      <SharedComputerChoice signIn={signIn} />
      <ErrorNotice error={signIn.error} />
      <Button
        kind="primary"
        label={t('accounts.recover')}
        busy={signIn.isPending}
        onPress={() => submit()}
      />
    </SignInFrame>
  );
}
