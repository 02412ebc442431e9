import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { accountRoutes } from '@flashcard-quiz/core/api/routes/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useSession } from '@/data/session';
import { useAction } from '@/data/use-action';
import { showToast } from '@/platform/toast';
import { PasswordField } from '@/ui/password-field';
import { RecoveryCode } from '@/ui/recovery-code';
import { Sheet } from '@/ui/sheet';
import { DEVICES_KEY } from './devices-section';
import { FormSheet, type SheetProps } from './form-sheet';

const changeSchema = accountRoutes.changePassword.input;
const renewSchema = accountRoutes.renewRecoveryCode.input;

/** A wrong password is told beside its field, and any other failure under the form. */
function useSplitError(action: { isPending: boolean; error: unknown }) {
  const { t } = useTranslation();
  const isWrong = action.error instanceof ApiError && action.error.code === 'wrong_password';
  return {
    field: isWrong ? { error: t('profile.wrongPassword') } : {},
    form: { isPending: action.isPending, error: isWrong ? null : action.error },
  };
}

export function ChangePasswordSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(changeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const change = useAction(
    async ({ api }, values: z.output<typeof changeSchema>) => {
      await api.call('changePassword', values);
      void queries.invalidateQueries({ queryKey: DEVICES_KEY });
      showToast(t('profile.passwordChanged'));
      onClose();
    },
    { showsOwnError: true },
  );
  const failure = useSplitError(change);
  const submit = handleSubmit((values) => change.isPending || change.mutate(values));

  return (
    <FormSheet
      title={t('profile.changePassword')}
      intro={t('profile.changePasswordDetail')}
      submitLabel={t('common.save')}
      action={failure.form}
      onSubmit={submit}
      onClose={onClose}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('accounts.currentPassword')}
        autoFocus
        onSubmitEditing={() => setFocus('password')}
        {...failure.field}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('accounts.newPassword')}
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}

export function RecoveryCodeSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const username = useSession().session?.user?.username;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renewSchema),
    defaultValues: { currentPassword: '' },
  });
  const renew = useAction(
    ({ api }, values: z.output<typeof renewSchema>) => api.call('renewRecoveryCode', values),
    { showsOwnError: true },
  );
  const failure = useSplitError(renew);
  const submit = handleSubmit((values) => renew.isPending || renew.mutate(values));

  if (renew.data) {
    return (
      <Sheet title={t('accounts.saveCode')} onClose={onClose}>
        <RecoveryCode code={renew.data.recoveryCode} username={username} onSaved={onClose} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={t('profile.renewCode')}
      intro={t('profile.renewCodeDetail')}
      submitLabel={t('profile.renewCodeConfirm')}
      action={failure.form}
      onSubmit={submit}
      onClose={onClose}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('accounts.currentPassword')}
        autoFocus
        onSubmitEditing={() => submit()}
        {...failure.field}
      />
    </FormSheet>
  );
}
