import type { FolderSummary } from '@flashcard-quiz/client/library/folders';
import { mdiDotsVertical, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemove } from '@/data/use-library';
import { IconButton } from '@/ui/button';
import { Menu } from '@/ui/menu';
import { FolderSheet } from './folder-sheet';

export function FolderMenu({ folder }: { folder: FolderSummary }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'menu' | 'rename'>();
  const remove = useRemove('folder');
  const close = () => setOpen(undefined);
  return (
    <>
      <IconButton
        icon={mdiDotsVertical}
        label={t('library.optionsFor', { name: folder.name })}
        onPress={() => setOpen('menu')}
      />
      {open === 'rename' && <FolderSheet folder={folder} onClose={close} />}
      {open === 'menu' && (
        <Menu
          title={folder.name}
          onClose={close}
          items={[
            {
              label: t('library.renameFolder'),
              icon: mdiPencilOutline,
              onPress: () => setOpen('rename'),
            },
            {
              label: t('library.deleteFolder'),
              icon: mdiTrashCanOutline,
              destructive: true,
              onPress: () => remove([folder.id]),
            },
          ]}
        />
      )}
    </>
  );
}
