import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import { mdiDotsVertical } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { CheckMark } from '@/ui/check-row';
import { DeckRow } from '@/ui/deck-row';
import { PageList } from '@/ui/page-list';
import type { Selection } from '@/ui/selection';

interface Props {
  decks: DeckSummary[];
  selection: Selection;
  header: ReactElement;
  empty: ReactElement;
  onMenu: (deck: DeckSummary) => void;
}

export function DeckShelf({ decks, selection, header, empty, onMenu }: Props) {
  const { t } = useTranslation();

  function row(deck: DeckSummary) {
    if (selection.ids) {
      const checked = selection.ids.has(deck.id);
      return (
        <DeckRow
          deck={deck}
          role="checkbox"
          aria-checked={checked}
          leading={<CheckMark checked={checked} />}
          onPress={() => selection.toggle(deck.id)}
        />
      );
    }
    return (
      <DeckRow
        deck={deck}
        onPress={() => router.push(`/decks/${deck.id}`)}
        onLongPress={() => onMenu(deck)}
        trailing={
          <IconButton
            icon={mdiDotsVertical}
            color="quiet"
            label={t('library.optionsFor', { name: deck.title })}
            onPress={() => onMenu(deck)}
          />
        }
      />
    );
  }
  return (
    <PageList data={decks} keyExtractor={({ id }) => id} header={header} empty={empty} row={row} />
  );
}
