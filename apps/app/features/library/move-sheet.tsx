import type { FolderSummary } from '@flashcard-quiz/client/library/folders';
import { mdiFolderOutline, mdiFolderPlusOutline, mdiTrayFull } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { showToast } from '@/platform/toast';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { FolderSheet } from './folder-sheet';

interface Props {
  deckIds: string[];
  folders: FolderSummary[];
  onMoved: () => void;
  onClose: () => void;
}

export function MoveSheet({ deckIds, folders, onMoved, onClose }: Props) {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  const move = useAction(async ({ library }, to: { id: string | null; name: string }) => {
    await library.moveDecks(deckIds, to.id);
    showToast(t('library.movedTo', { name: to.name }));
    onMoved();
  });

  if (creating) return <FolderSheet onCreated={move.mutate} onClose={onClose} />;
  return (
    <Sheet title={t('library.moveToFolder')} onClose={onClose}>
      <Column gap="none">
        {[...folders, { id: null, name: t('library.unfiled') }].map((folder) => (
          <ListRow
            key={folder.id}
            title={folder.name}
            leading={<Icon path={folder.id ? mdiFolderOutline : mdiTrayFull} color="quiet" />}
            onPress={() => {
              move.mutate(folder);
              onClose();
            }}
          />
        ))}
        <ListRow
          title={t('library.newFolder')}
          leading={<Icon path={mdiFolderPlusOutline} color="accent" />}
          onPress={() => setCreating(true)}
        />
      </Column>
    </Sheet>
  );
}
