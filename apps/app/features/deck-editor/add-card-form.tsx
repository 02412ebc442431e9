import { LIMITS } from '@flashcard-quiz/core/limits';
import { fold } from '@flashcard-quiz/core/text/fold';
import { useEffect, useState, type RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useLocalQuery } from '@/data/use-local-query';
import { errorMessage } from '@/i18n/error-message';
import { growsWithText, useEnterKey } from '@/platform/enter-key';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import type { CardEntry } from './use-card-entry';

const PAUSE_IN_TYPING = 150;

interface Props {
  deckId: string;
  entry: CardEntry;
  autoFocus: boolean;
  frontRef: RefObject<TextInput | null>;
  backRef: RefObject<TextInput | null>;
}

export function AddCardForm({ deckId, entry, autoFocus, frontRef, backRef }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { form, failure } = entry;

  function add() {
    if (entry.add()) frontRef.current?.focus();
  }

  const enterIn = { front: useEnterKey(() => backRef.current?.focus()), back: useEnterKey(add) };
  const field = (name: 'front' | 'back') => (
    <FormField
      control={form.control}
      name={name}
      inputRef={name === 'front' ? frontRef : backRef}
      label={t(`cards.${name}`)}
      hideLabel
      leading={
        <Text variant="label" color="quiet" aria-hidden style={styles.label}>
          {t(`cards.${name}`)}
        </Text>
      }
      limit={LIMITS.cardSide}
      multiline
      enterKeyHint="next"
      autoFocus={autoFocus && name === 'front'}
      style={[growsWithText, { maxHeight: wide ? 160 : 88 }]}
      onChangeText={() => form.clearErrors(name)}
      {...enterIn[name]}
    />
  );

  return (
    <Column gap="sm" role="form" aria-label={t('editor.addCard')}>
      {failure && (
        <Notice
          tone="wrong"
          message={t('editor.notAdded', {
            count: failure.cards.length,
            reason: errorMessage(failure.error),
          })}
        >
          <Button label={t('common.tryAgain')} onPress={entry.retry} />
        </Notice>
      )}
      <DuplicateWarning deckId={deckId} entry={entry} />
      <Row wrap align="flex-start">
        <Column style={wide ? styles.side : styles.wholeRow}>{field('front')}</Column>
        <Column style={styles.side}>{field('back')}</Column>
        <Button
          kind="primary"
          label={t('editor.add')}
          aria-label={t('editor.addCard')}
          style={styles.add}
          onPress={add}
        />
      </Row>
      {wide && (
        <Text variant="caption" color="quiet">
          {t('editor.keys')}
        </Text>
      )}
    </Column>
  );
}

function DuplicateWarning({ deckId, entry }: Pick<Props, 'deckId' | 'entry'>) {
  const { t } = useTranslation();
  const typed = fold(useWatch({ control: entry.form.control, name: 'front' }));
  const [front, setFront] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setFront(typed), PAUSE_IN_TYPING);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data: twin } = useLocalQuery(
    ['library', 'twin', deckId, front],
    ['card'],
    ({ library }) => (front ? library.cardWithFront(deckId, front) : Promise.resolve(null)),
  );
  if (!twin || front !== typed) return null;
  return (
    <Text variant="label" color="caution" role="status" numberOfLines={2}>
      {t('editor.sameFront', { back: twin.back })}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 36 },
  side: { flex: 1, minWidth: 0 },
  wholeRow: { width: '100%' },
  add: { minHeight: 50 },
});
