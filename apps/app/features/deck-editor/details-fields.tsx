import { topicsOf } from '@flashcard-quiz/core/library/topics';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { fold } from '@flashcard-quiz/core/text/fold';
import { mdiChevronRight, mdiTuneVariant } from '@mdi/js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDecks, useFolders } from '@/data/use-library';
import { Button } from '@/ui/button';
import { CheckRow } from '@/ui/check-row';
import { Chip } from '@/ui/chip';
import { ChipStrip } from '@/ui/chip-strip';
import { FormField } from '@/ui/form-field';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Segments } from '@/ui/segments';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { DeckDetailsForm } from './use-deck-details';

const MOST_SUGGESTIONS = 7;

interface Props {
  details: DeckDetailsForm;
  autoFocus: boolean;
  /** Enter in a field. */
  onSubmit: () => void;
}

export function DetailsFields({ details, autoFocus, onSubmit }: Props) {
  const { t } = useTranslation();
  const field = {
    control: details.form.control,
    onBlur: details.save,
    onSubmitEditing: onSubmit,
    // The blur would come late, and take the focus from the field that Enter moved to.
    blurOnSubmit: false,
    enterKeyHint: 'next',
  } as const;

  return (
    <Column gap="md">
      <FormField
        {...field}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titleExample')}
        limit={LIMITS.deckTitle}
        autoFocus={autoFocus}
      />
      <Column gap="none">
        <FormField
          {...field}
          name="topic"
          label={t('editor.topic')}
          placeholder={t('editor.topicExample')}
          limit={LIMITS.deckTopic}
        />
        <TopicSuggestions details={details} />
        <Options details={details} />
      </Column>
    </Column>
  );
}

function TopicSuggestions({ details: { form, save } }: Pick<Props, 'details'>) {
  const { t } = useTranslation();
  const typed = fold(useWatch({ control: form.control, name: 'topic' }));
  const own = topicsOf(useDecks().data ?? []);
  const common = Object.values(t('editor.commonTopics', { returnObjects: true }));
  const all = [...own, ...common.filter((topic) => !own.some((it) => fold(it) === fold(topic)))];
  const matching = all.filter((topic) => fold(topic).includes(typed) && fold(topic) !== typed);

  return (
    <ChipStrip label={t('editor.topics')}>
      {(matching.length > 0 ? matching : all).slice(0, MOST_SUGGESTIONS).map((topic) => (
        <Chip
          key={topic}
          label={topic}
          selected={fold(topic) === typed}
          onPress={() => {
            form.setValue('topic', fold(topic) === typed ? '' : topic, { shouldValidate: true });
            save();
          }}
        />
      ))}
    </ChipStrip>
  );
}

function Options({ details: { form, save } }: Pick<Props, 'details'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [folderId, visibility, strictSpelling] = useWatch({
    control: form.control,
    name: ['folderId', 'visibility', 'strictSpelling'],
  });
  const unfiled = { id: null, name: t('library.unfiled') };
  const folders = [unfiled, ...(useFolders().data ?? [])];
  const folder = folders.find(({ id }) => id === folderId) ?? unfiled;
  const summary = [
    folder.name,
    t(`editor.${visibility}`),
    strictSpelling && t('editor.strictSpelling'),
  ];

  const choose: typeof form.setValue = (field, value) => {
    form.setValue(field, value);
    save();
  };

  return (
    <>
      <ListRow
        title={t('editor.options')}
        detail={summary.filter(Boolean).join(' · ')}
        leading={<Icon path={mdiTuneVariant} color="quiet" />}
        trailing={<Icon path={mdiChevronRight} color="quiet" />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('editor.options')} onClose={() => setOpen(false)}>
          <Column gap="none">
            <Text variant="label">{t('editor.folder')}</Text>
            <Row wrap role="radiogroup" aria-label={t('editor.folder')} style={{ rowGap: 0 }}>
              {folders.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  selected={id === folder.id}
                  onPress={() => choose('folderId', id)}
                />
              ))}
            </Row>
          </Column>
          <Column gap="xs">
            <Text variant="label">{t('editor.visibility')}</Text>
            <Segments
              label={t('editor.visibility')}
              value={visibility}
              onChange={(chosen) => choose('visibility', chosen)}
              options={[
                { value: 'private', label: t('editor.private') },
                { value: 'shared', label: t('editor.shared') },
              ]}
            />
          </Column>
          <CheckRow
            label={t('editor.strictSpelling')}
            detail={t('editor.strictSpellingDetail')}
            checked={strictSpelling}
            onChange={(checked) => choose('strictSpelling', checked)}
          />
          <Button kind="primary" label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
