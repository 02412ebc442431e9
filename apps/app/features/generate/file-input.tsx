import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { mdiClose, mdiFileDocumentOutline, mdiTrayArrowUp } from '@mdi/js';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { errorMessage } from '@/i18n/error-message';
import { pickFile } from '@/platform/pick-file';
import { Button, IconButton } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Panel } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import type { GenerateForm } from './generate-form';
import type { Upload } from './use-upload';

interface Props {
  form: UseFormReturn<GenerateForm>;
  upload: Upload;
  disabled: boolean;
}

export function FileInput({ form, upload, disabled }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const file = useWatch({ control, name: 'file' });
  const { errors } = useFormState({ control });
  const choose = useAction(async () => {
    const picked = await pickFile();
    if (picked) void upload.send(picked);
  });

  if (upload.attempt) {
    const { file: picked, sent, error } = upload.attempt;
    const isFaultOfFile = error instanceof ApiError && error.code.startsWith('file_');
    const status =
      sent < 1
        ? t('generate.file.uploading', { percent: Math.floor(sent * 100) })
        : t('generate.file.reading');
    return (
      <FilePanel
        name={picked.name}
        detail={error ? undefined : status}
        closeLabel={t(error ? 'generate.file.remove' : 'generate.file.cancel')}
        onClose={upload.cancel}
      >
        {error ? (
          <>
            <Notice tone="wrong" message={errorMessage(error)} />
            <Button
              label={t(isFaultOfFile ? 'generate.file.another' : 'common.tryAgain')}
              disabled={disabled}
              onPress={() => (isFaultOfFile ? choose.mutate() : void upload.send(picked))}
            />
          </>
        ) : (
          <ProgressBar value={sent} label={t('generate.file.progress')} />
        )}
      </FilePanel>
    );
  }

  if (file) {
    return (
      <FilePanel
        name={file.name}
        detail={t(`generate.file.${file.kind}.length`, { count: file.pages })}
        closeLabel={t('generate.file.remove')}
        onClose={() => form.setValue('file', null)}
      >
        {file.pages > 1 && (
          <Row gap="md" align="flex-start">
            {(['from', 'to'] as const).map((end) => (
              <Column key={end} grow>
                <FormField
                  control={control}
                  name={end}
                  label={t(`generate.file.${file.kind}.${end}`)}
                  inputMode="numeric"
                  selectTextOnFocus
                  onChangeText={() => form.clearErrors('to')}
                />
              </Column>
            ))}
          </Row>
        )}
      </FilePanel>
    );
  }

  return (
    <Panel>
      <Text variant="strong" centered>
        {t('generate.file.kinds', { megabytes: LIMITS.uploadBytes / 1024 / 1024 })}
      </Text>
      <Button
        icon={mdiTrayArrowUp}
        label={t('generate.file.choose')}
        disabled={disabled}
        onPress={() => choose.mutate()}
      />
      {errors.file ? (
        <Text variant="caption" color="wrong" role="alert" centered>
          {t('fieldErrors.noFile')}
        </Text>
      ) : (
        <Text variant="caption" color="quiet" centered>
          {t('generate.file.kept', { days: LIMITS.uploadKeptDays })}
        </Text>
      )}
    </Panel>
  );
}

interface PanelProps {
  name: string;
  detail?: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

function FilePanel({ name, detail, closeLabel, onClose, children }: PanelProps) {
  return (
    <Panel>
      <Row gap="md">
        <Icon path={mdiFileDocumentOutline} color="accent" size={32} />
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {detail ? (
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          ) : null}
        </Column>
        <IconButton icon={mdiClose} label={closeLabel} onPress={onClose} />
      </Row>
      {children}
    </Panel>
  );
}
