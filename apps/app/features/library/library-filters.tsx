import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import type { FolderSummary } from '@flashcard-quiz/client/library/folders';
import { topicsOf } from '@flashcard-quiz/core/library/topics';
import { fold } from '@flashcard-quiz/core/text/fold';
import { mdiFolderOutline, mdiFolderPlusOutline, mdiStarOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip';
import { ChipStrip } from '@/ui/chip-strip';
import { filterDecks, type DeckFilter } from './deck-filter';
import { FolderSheet } from './folder-sheet';

interface Props {
  decks: DeckSummary[];
  folders: FolderSummary[];
  filter: DeckFilter;
  onChange: (filter: DeckFilter) => void;
}

export function LibraryFilters({ decks, folders, filter, onChange }: Props) {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  const { folderId, starred = false, topic } = filter;
  const topics = topicsOf(filterDecks(decks, { folderId }));

  const place = (id: DeckFilter['folderId'], name: string) => (
    <Chip
      key={id}
      role="radio"
      label={name}
      icon={id ? mdiFolderOutline : undefined}
      selected={id === folderId}
      onPress={() => onChange({ folderId: id })}
    />
  );

  return (
    <>
      <ChipStrip label={t('library.folders')}>
        {place(undefined, t('library.allDecks'))}
        {folders.map(({ id, name }) => place(id, name))}
        {folders.length > 0 && place(null, t('library.unfiled'))}
        <Chip
          icon={mdiFolderPlusOutline}
          label={t('library.newFolder')}
          onPress={() => setCreating(true)}
        />
      </ChipStrip>
      <ChipStrip label={t('library.filters')}>
        <Chip
          icon={mdiStarOutline}
          label={t('library.starred')}
          selected={starred}
          onPress={() => onChange({ ...filter, starred: !starred })}
        />
        {topics.map((name) => {
          const selected = topic !== undefined && fold(topic) === fold(name);
          return (
            <Chip
              key={name}
              label={name}
              selected={selected}
              onPress={() => onChange({ ...filter, topic: selected ? undefined : name })}
            />
          );
        })}
      </ChipStrip>
      {creating && <FolderSheet onClose={() => setCreating(false)} />}
    </>
  );
}
