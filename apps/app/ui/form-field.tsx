import { toStorable } from '@flashcard-quiz/core/text/storable';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from './text-field';

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  /** Counted as it nears. Unlike `maxLength`, it never cuts a paste short. */
  limit?: number;
  /** For moving the focus within a key press: the form's own `setFocus` waits for a timer. */
  inputRef?: Ref<TextInput | null>;
}

const COUNT_FROM = 0.8;

/** A text field of a react-hook-form form. Error messages are keys under `fieldErrors`. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  limit,
  inputRef,
  hint,
  onChangeText,
  ...props
}: Props<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current);
  useImperativeHandle<TextInput | null, TextInput | null>(inputRef, () => input.current);
  const text = String(value ?? '');
  const nearLimit = limit !== undefined && text.length >= limit * COUNT_FROM;
  const counts = { length: text.length, limit };
  const key = nearLimit && text.length > limit ? 'tooLong' : error?.message;

  return (
    <TextField
      ref={input}
      value={text}
      onChangeText={(typed) => {
        onChange(toStorable(typed));
        onChangeText?.(toStorable(typed));
      }}
      hint={nearLimit ? t('common.lengthOfLimit', counts) : hint}
      error={key && t(`fieldErrors.${key}`, { ...counts, defaultValue: key })}
      {...props}
    />
  );
}
