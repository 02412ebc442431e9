import { displayName } from '@flashcard-quiz/core/api/routes/account';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAction } from '@/data/use-action';
import { FormField } from '@/ui/form-field';
import { FormSheet, type SheetProps } from './form-sheet';

const schema = z.object({ name: displayName });

export function NameSheet({ name, onClose }: SheetProps & { name: string }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name },
  });
  const rename = useAction((client, typed: string) => client.account.rename(typed), {
    showsOwnError: true,
  });
  const submit = handleSubmit((values) => rename.mutate(values.name, { onSuccess: onClose }));

  return (
    <FormSheet
      title={t('profile.editName')}
      submitLabel={t('common.save')}
      action={rename}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('profile.name')}
        limit={LIMITS.displayName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
