import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { mdiCreationOutline, mdiLightningBoltOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useOnline } from '@/data/use-online';
import { useQuota } from '@/data/use-quota';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Column, Row } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { QuotaChip } from '@/ui/quota-chip';
import { Screen } from '@/ui/screen';
import { Segments } from '@/ui/segments';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { CountField } from './count-field';
import { FileInput } from './file-input';
import {
  BLANK_FORM,
  checkForm,
  KEPT_FORM,
  type GenerateForm,
  type KeptForm,
} from './generate-form';
import { JobProgress } from './job-progress';
import { ObstacleNotice } from './obstacle-notice';
import { useMaking } from './use-making';
import { useObstacle } from './use-obstacle';
import { useUpload } from './use-upload';

const SOURCES = ['topic', 'notes', 'file'] as const;

export function GenerateScreen() {
  const { drafts, userId } = useClient();
  const online = useOnline();
  const kept = useQuery({
    queryKey: ['generateForm'],
    async queryFn(): Promise<GenerateForm> {
      const kept: KeptForm = (await drafts.read<KeptForm>(KEPT_FORM)) ?? BLANK_FORM;
      const { draftId, ...values } = kept;
      // Without the server, only notes can be made into cards.
      return userId && online ? values : { ...values, source: 'notes' };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return <Loaded query={kept}>{(values) => <Generate opened={values} />}</Loaded>;
}

function Generate({ opened }: { opened: GenerateForm }) {
  const { t } = useTranslation();
  const { drafts } = useClient();
  const { usesLeft } = useQuota();
  const wide = useIsWide();
  const obstacle = useObstacle();
  const making = useMaking();
  const form = useForm({ defaultValues: opened, resolver: checkForm });
  const { control, subscribe, setValue } = form;
  const source = useWatch({ control, name: 'source' });
  const upload = useUpload((file) => {
    setValue('from', '1');
    setValue('to', String(file.pages));
    setValue('file', file);
    form.clearErrors(['file', 'to']);
    if (!making.busyWith) making.reset();
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && void drafts.save(KEPT_FORM, values),
      }),
    [subscribe, drafts],
  );

  const code = making.error instanceof ApiError ? making.error.code : undefined;
  useEffect(() => {
    if (code === 'file_expired') setValue('file', null);
  }, [code, setValue]);

  const serverIsOff = obstacle?.kind === 'offline' || obstacle?.kind === 'needsAccount';
  const isHeld = making.busyWith !== null || (source === 'file' && upload.attempt !== null);
  const offersQuick = source === 'notes' || (source === 'file' && !serverIsOff);
  const prefersQuick = offersQuick && (obstacle !== null || code === 'model_unavailable');
  const make = (quick: boolean) =>
    form.handleSubmit((values) => making.start({ form: values, quick }))();
  const aiIsOff = serverIsOff || isHeld;
  const Buttons = wide ? Row : Column;

  const footer = making.awaited ? (
    <JobProgress draft={making.awaited} connected={making.connected} />
  ) : (
    <>
      {making.foundNothing && <Notice message={t('generate.quick.none')} />}
      {making.error && (
        <Notice
          tone="wrong"
          message={
            code === 'unreachable'
              ? errorMessage(making.error)
              : `${errorMessage(making.error)} ${t('generate.nothingSpent')}`
          }
        />
      )}
      <Buttons gap="sm">
        {offersQuick && (
          <Button
            grow={wide}
            kind={prefersQuick ? 'primary' : 'secondary'}
            icon={mdiLightningBoltOutline}
            label={t('generate.quick.make')}
            disabled={isHeld}
            busy={making.busyWith === 'quick'}
            onPress={() => void make(true)}
          />
        )}
        <Button
          grow={wide}
          kind={prefersQuick ? 'secondary' : 'primary'}
          icon={mdiCreationOutline}
          label={t('generate.make')}
          disabled={aiIsOff}
          busy={making.busyWith === 'ai'}
          onPress={() => void make(false)}
        />
      </Buttons>
    </>
  );

  return (
    <Screen
      title={t('generate.title')}
      parent="/"
      actions={<QuotaChip short={!wide} kind="generate" left={usesLeft('generate')} />}
      footer={footer}
    >
      {obstacle && !making.awaited && <ObstacleNotice {...obstacle} />}
      <Segments
        label={t('generate.from')}
        options={SOURCES.map((value) => ({ value, label: t(`generate.sources.${value}`) }))}
        value={source}
        onChange={(chosen) => {
          setValue('source', chosen);
          form.clearErrors();
          if (!making.busyWith) making.reset();
        }}
      />
      {source === 'topic' && (
        <FormField
          control={control}
          name="topic"
          label={t('generate.topic')}
          placeholder={t('generate.topicExample')}
          hint={t('generate.topicHint')}
          limit={LIMITS.aiTopic.max}
          returnKeyType="go"
          onSubmitEditing={() => !aiIsOff && void make(false)}
        />
      )}
      {source === 'notes' && (
        <FormField
          control={control}
          name="notes"
          label={t('generate.notes')}
          hint={t('generate.notesHint')}
          limit={LIMITS.aiNotes}
          multiline
          style={{ height: wide ? 260 : 180 }}
        />
      )}
      {source === 'file' && <FileInput form={form} upload={upload} disabled={serverIsOff} />}
      {(!serverIsOff || form.formState.errors.count) && <CountField form={form} />}
      {offersQuick && (
        <Text variant="caption" color="quiet">
          {t('generate.quick.about')}
        </Text>
      )}
    </Screen>
  );
}
