import type { FolderSummary } from '@flashcard-quiz/client/library/folders';
import { folderFormSchema } from '@flashcard-quiz/core/library/forms';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';

interface Props {
  /** The folder to rename. Without one a folder is created. */
  folder?: FolderSummary;
  onCreated?: (folder: FolderSummary) => void;
  onClose: () => void;
}

export function FolderSheet({ folder, onCreated, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(folderFormSchema),
    defaultValues: { name: folder?.name ?? '' },
  });
  const { isDirty } = form.formState;
  const saving = useAction(
    async ({ library }, name: string) => {
      if (!folder) {
        const id = await library.createFolder(name);
        onCreated?.({ id, name });
      } else if (isDirty) await library.renameFolder(folder.id, name);
      onClose();
    },
    { showsOwnError: true },
  );
  const save = form.handleSubmit(({ name }) => {
    if (!saving.isPending) saving.mutate(name);
  });

  return (
    <Sheet title={t(folder ? 'library.renameFolder' : 'library.newFolder')} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t('library.folderName')}
        limit={LIMITS.folderName}
        autoFocus
        onSubmitEditing={save}
      />
      {saving.error && <Notice tone="wrong" message={errorMessage(saving.error)} />}
      <Button
        kind="primary"
        label={t(folder ? 'common.save' : 'library.createFolder')}
        busy={saving.isPending}
        onPress={save}
      />
    </Sheet>
  );
}
