import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import type { FolderSummary } from '@flashcard-quiz/client/library/folders';
import {
  mdiFolderMoveOutline,
  mdiStarOffOutline,
  mdiStarOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useRemove } from '@/data/use-library';
import type { MenuItem } from '@/ui/menu';
import { MoveSheet } from './move-sheet';

/** What can be done to one deck from its menu, or to several that are selected. */
export function useDeckActions(folders: FolderSummary[], onDone: () => void) {
  const { t } = useTranslation();
  const [moving, setMoving] = useState<string[]>();
  const remove = useRemove('deck');
  const star = useAction(({ library }, { ids, starred }: { ids: string[]; starred: boolean }) =>
    library.setStarred(ids, starred),
  );

  function actionsFor(decks: DeckSummary[]): MenuItem[] {
    const ids = decks.map(({ id }) => id);
    const allStarred = decks.length > 0 && decks.every(({ starred }) => starred);
    return [
      { label: t('library.move'), icon: mdiFolderMoveOutline, onPress: () => setMoving(ids) },
      {
        label: t(allStarred ? 'library.unstar' : 'library.star'),
        icon: allStarred ? mdiStarOffOutline : mdiStarOutline,
        onPress: () => star.mutate({ ids, starred: !allStarred }, { onSuccess: onDone }),
      },
      {
        label: t('common.delete'),
        icon: mdiTrashCanOutline,
        destructive: true,
        onPress: () => remove(ids, { onSuccess: onDone }),
      },
    ];
  }

  const sheet = moving && (
    <MoveSheet
      deckIds={moving}
      folders={folders}
      onMoved={onDone}
      onClose={() => setMoving(undefined)}
    />
  );
  return { actionsFor, sheet };
}
