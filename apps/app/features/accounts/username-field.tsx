import { USERNAME_LENGTH } from '@flashcard-quiz/core/account/credentials';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/ui/form-field';

type Props<Values extends FieldValues> = Omit<ComponentProps<typeof FormField<Values>>, 'label'>;

export function UsernameField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('accounts.username')}
      limit={USERNAME_LENGTH.max}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      enterKeyHint="next"
      {...props}
    />
  );
}
