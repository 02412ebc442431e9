import { PASSWORD_LENGTH } from '@flashcard-quiz/core/account/credentials';
import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { FormField } from './form-field';

type Props<Values extends FieldValues> = ComponentProps<typeof FormField<Values>> & {
  /** Shows the rule, and has password managers suggest one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({ isNew, ...props }: Props<Values>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      limit={PASSWORD_LENGTH.max}
      hint={isNew ? t('accounts.passwordHint') : undefined}
      trailing={
        <IconButton
          icon={shown ? mdiEyeOffOutline : mdiEyeOutline}
          label={t(shown ? 'accounts.hidePassword' : 'accounts.showPassword')}
          color="quiet"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
