import { keptCards, type DeckDraft } from '@flashcard-quiz/client/generation/deck-draft';
import { isUnfinished } from '@flashcard-quiz/client/generation/generation';
import { deckDetailsSchema } from '@flashcard-quiz/core/library/forms';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiAlertCircleOutline, mdiTrashCanOutline } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useDeckDraft, useFollowDraft } from '@/data/use-deck-draft';
import { useDecks } from '@/data/use-library';
import { showToast } from '@/platform/toast';
import { Button, IconButton } from '@/ui/button';
import { Confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { FormField } from '@/ui/form-field';
import { goBack } from '@/ui/go-back';
import { Row } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { DeckChooser } from './deck-chooser';
import { DraftCards } from './draft-cards';
import { DraftNotes } from './draft-notes';
import { KEPT_FORM, type KeptForm } from './generate-form';
import { JobProgress } from './job-progress';

const titleSchema = deckDetailsSchema.pick({ title: true });

export function DraftScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDeckDraft(id);
  const draft = query.data;
  if (draft && (draft.cards.length > 0 || isUnfinished(draft))) return <Review draft={draft} />;

  return (
    <Screen title={t('draft.title')} parent="/">
      <Loaded query={query}>
        {(empty) =>
          empty ? (
            <NoCards draft={empty} />
          ) : (
            <EmptyState title={t('draft.gone')} message={t('draft.goneMessage')}>
              <Button label={t('draft.toLibrary')} onPress={() => router.replace('/library')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

function NoCards({ draft: { id, error } }: { draft: DeckDraft }) {
  const { t } = useTranslation();
  const leave = useAction(async ({ generation }, toForm: boolean) => {
    await generation.discard(id);
    if (toForm) router.replace('/generate');
    else goBack('/');
  });
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      title={t(error ? 'draft.failed' : 'draft.stopped')}
      message={error ? t(`errors.${error}`) : t('generate.nothingSpent')}
    >
      <Button kind="primary" label={t('draft.backToInput')} onPress={() => leave.mutate(true)} />
      <Button label={t('draft.discard')} onPress={() => leave.mutate(false)} />
    </EmptyState>
  );
}

function Review({ draft }: { draft: DeckDraft }) {
  const { t } = useTranslation();
  const connected = useFollowDraft(draft);
  const { data: decks = [] } = useDecks();
  const [sheet, setSheet] = useState<'decks' | 'discard'>();
  const close = () => setSheet(undefined);
  const form = useForm({
    resolver: zodResolver(titleSchema),
    defaultValues: { title: draft.title },
  });
  const count = keptCards(draft).length;

  const rename = useAction(({ generation }, title: string) => generation.rename(draft.id, title));
  const discard = useAction(async ({ generation }) => {
    await generation.discard(draft.id);
    goBack('/');
  });
  const save = useAction(
    async ({ generation, drafts }, into: { deckId: string } | { title: string }) => {
      const keptForm = await drafts.read<KeptForm>(KEPT_FORM);
      if (keptForm?.draftId === draft.id) await drafts.discard(KEPT_FORM);
      const deckId = await generation.save(draft.id, into);
      router.replace(`/decks/${deckId}`);
      showToast(t('draft.saved', { count }));
    },
  );

  const isMaking = isUnfinished(draft);
  const cannotSave = count === 0 || save.isPending || save.isSuccess;
  const footer = (
    <>
      {isMaking && <JobProgress draft={draft} connected={connected} />}
      {/* Without a connection the job cannot be stopped, yet what has arrived can be kept. */}
      {!(isMaking && connected) && (
        <Row>
          {decks.length > 0 && (
            <Button
              grow
              label={t('draft.saveInto')}
              disabled={cannotSave}
              onPress={() => setSheet('decks')}
            />
          )}
          <Button
            grow
            kind="primary"
            label={t('draft.saveNew')}
            disabled={cannotSave}
            onPress={form.handleSubmit((details) => save.mutate(details))}
          />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title={t('draft.title')}
      parent="/"
      scrolls={false}
      actions={
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('draft.discard')}
          onPress={() => setSheet('discard')}
        />
      }
      footer={footer}
    >
      <DraftCards
        draft={draft}
        header={
          <>
            <FormField
              control={form.control}
              name="title"
              label={t('draft.deckTitle')}
              limit={LIMITS.deckTitle}
              onChangeText={rename.mutate}
            />
            <DraftNotes draft={draft} />
          </>
        }
      />
      {sheet === 'decks' && (
        <DeckChooser decks={decks} onChoose={(deckId) => save.mutate({ deckId })} onClose={close} />
      )}
      {sheet === 'discard' && (
        <Confirm
          destructive
          title={t('draft.discardTitle')}
          message={t('draft.discardMessage')}
          confirmLabel={t('draft.discardConfirm')}
          onConfirm={() => discard.mutate()}
          onClose={close}
        />
      )}
    </Screen>
  );
}
