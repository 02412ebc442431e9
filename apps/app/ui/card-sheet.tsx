import { cardSidesSchema, type CardSides } from '@flashcard-quiz/core/library/forms';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiTrashCanOutline } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { errorMessage } from '@/i18n/error-message';
import { growsWithText, useEnterKey } from '@/platform/enter-key';
import { Button } from './button';
import { FormField } from './form-field';
import { Row } from './layout';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { useIsWide } from './theme';

interface Props {
  title?: string;
  card: CardSides;
  /** Gets only the sides that were changed, so that an edit from another device survives. */
  onSave: (changed: Partial<CardSides>) => unknown;
  onDelete?: () => void;
  onClose: () => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** Edits a card. It closes once `onSave` has finished, and shows the error if that fails. */
export function CardSheet({ title, card, onSave, onDelete, onClose, children }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const [opened] = useState({ front: card.front, back: card.back });
  const [leaving, setLeaving] = useState(false);
  const backRef = useRef<TextInput>(null);
  const form = useForm({ resolver: zodResolver(cardSidesSchema), defaultValues: opened });
  const { errors, isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async ({ front, back }) => {
    try {
      await onSave({
        ...(front !== opened.front && { front }),
        ...(back !== opened.back && { back }),
      });
      onClose();
    } catch (error) {
      form.setError('root', { message: errorMessage(error) });
    }
  });
  const enterInFront = useEnterKey(() => backRef.current?.focus());
  const enterInBack = useEnterKey(() => void save());
  const field = {
    control: form.control,
    limit: LIMITS.cardSide,
    multiline: true,
    style: [growsWithText, { minHeight: 72, maxHeight: 200 }],
  };

  return (
    <Sheet
      title={title ?? t('cards.edit')}
      onClose={() => (isDirty ? setLeaving(true) : onClose())}
    >
      {/* A phone's keyboard has no Shift+Enter, so there Enter breaks the line. */}
      <FormField
        {...field}
        {...(wide && enterInFront)}
        name="front"
        label={t('cards.front')}
        autoFocus={wide}
      />
      <FormField
        {...field}
        {...(wide && enterInBack)}
        name="back"
        inputRef={backRef}
        label={t('cards.back')}
      />
      {children}
      {errors.root?.message ? <Notice tone="wrong" message={errors.root.message} /> : null}
      {leaving && <Notice message={t('cards.notSavedYet')} />}
      <Row>
        {leaving && <Button grow tone="wrong" label={t('cards.discard')} onPress={onClose} />}
        {onDelete && !leaving && (
          <Button
            grow
            tone="wrong"
            icon={mdiTrashCanOutline}
            label={t('common.delete')}
            onPress={() => {
              onClose();
              onDelete();
            }}
          />
        )}
        <Button grow kind="primary" label={t('common.save')} busy={isSubmitting} onPress={save} />
      </Row>
    </Sheet>
  );
}
