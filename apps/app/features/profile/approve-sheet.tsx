import { signInCodeRoutes } from '@flashcard-quiz/core/api/routes/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiMonitor } from '@mdi/js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { showToast } from '@/platform/toast';
import { FormField } from '@/ui/form-field';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { FormSheet, type SheetProps } from './form-sheet';

export function ApproveSheet({ onApproved, onClose }: SheetProps & { onApproved: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInCodeRoutes.describeSignInCode.input),
    defaultValues: { code: '' },
  });
  const describe = useAction(
    async ({ api }, code: string) => ({
      code,
      ...(await api.call('describeSignInCode', { code })),
    }),
    { showsOwnError: true },
  );
  const approve = useAction(
    async ({ api }, code: string) => {
      await api.call('approveSignInCode', { code });
      showToast(t('profile.approved'));
      onApproved();
      onClose();
    },
    { showsOwnError: true },
  );
  const submit = handleSubmit(({ code }) => describe.mutate(code));

  const asking = describe.data;
  if (asking) {
    const facts = [
      t(asking.sharedComputer ? 'profile.sharedDevice' : 'profile.staysSignedIn'),
      t(asking.sameNetwork ? 'profile.sameNetwork' : 'profile.otherNetwork'),
    ];
    return (
      <FormSheet
        title={t('profile.approveQuestion')}
        submitLabel={t('profile.approveConfirm')}
        action={approve}
        onSubmit={() => approve.mutate(asking.code)}
        onClose={onClose}
      >
        <ListRow
          title={asking.deviceName}
          detail={facts.join(' · ')}
          leading={<Icon path={mdiMonitor} color="accent" />}
        />
        <Notice message={t('profile.approveWarning')} />
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={t('profile.approve')}
      intro={t('profile.approveIntro')}
      submitLabel={t('common.continue')}
      action={describe}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="code"
        label={t('accounts.code')}
        maxLength={20}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
