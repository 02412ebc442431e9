import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import {
  mdiCheckboxMarkedOutline,
  mdiFilterOutline,
  mdiFolderOutline,
  mdiMagnify,
  mdiTrashCanOutline,
} from '@mdi/js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecks, useFolders } from '@/data/use-library';
import { useOnline } from '@/data/use-online';
import { Button, IconButton } from '@/ui/button';
import { CreateButtons } from '@/ui/create-buttons';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Menu } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { SelectionBar, useSelection } from '@/ui/selection';
import { Heading } from '@/ui/text';
import { space, TOUCH_TARGET, useIsWide } from '@/ui/theme';
import { filterDecks, type DeckFilter } from './deck-filter';
import { DeckShelf } from './deck-shelf';
import { FolderMenu } from './folder-menu';
import { LibraryFilters } from './library-filters';
import { useDeckActions } from './use-deck-actions';

export function LibraryScreen() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const online = useOnline();
  const query = useDecks();
  const decks = query.data ?? [];
  const folders = useFolders().data ?? [];
  const selection = useSelection();
  const { actionsFor, sheet } = useDeckActions(folders, selection.end);
  const [menuOf, setMenuOf] = useState<DeckSummary>();

  const [chosen, setFilter] = useState<DeckFilter>({});
  const folder = folders.find(({ id }) => id === chosen.folderId);
  const folderIsGone = chosen.folderId === null ? folders.length === 0 : chosen.folderId && !folder;
  const filter = folderIsGone ? { ...chosen, folderId: undefined } : chosen;
  const shown = filterDecks(decks, filter);
  // A deck that a filter hides is never acted on.
  const selected = shown.filter(({ id }) => selection.ids?.has(id));

  const header = (
    <Column gap="none">
      <LibraryFilters decks={decks} folders={folders} filter={filter} onChange={setFilter} />
      <Row gap="none" style={{ minHeight: TOUCH_TARGET, marginTop: space.xs }}>
        <Column grow>
          <Heading numberOfLines={1}>
            {folder?.name ?? t('library.decks', { count: shown.length })}
          </Heading>
        </Column>
        {!selection.ids && shown.length > 0 && (
          <Button kind="plain" label={t('library.select')} onPress={() => selection.select([])} />
        )}
        {folder && <FolderMenu folder={folder} />}
      </Row>
    </Column>
  );

  const empty =
    folder && !filter.starred && !filter.topic ? (
      <EmptyState
        icon={mdiFolderOutline}
        title={t('library.emptyFolder')}
        message={t('library.emptyFolderMessage')}
      >
        {wide && <CreateButtons online={online} folderId={folder.id} />}
      </EmptyState>
    ) : decks.length === 0 ? (
      <EmptyState title={t('library.empty')} message={t('library.emptyMessage')}>
        <CreateButtons online={online} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={mdiFilterOutline}
        title={t('library.noMatch')}
        message={t('library.noMatchMessage')}
      >
        <Button label={t('library.showAll')} onPress={() => setFilter({})} />
      </EmptyState>
    );

  const footer = selection.ids ? (
    <SelectionBar
      count={selected.length}
      onSelectAll={() => selection.select(shown.map(({ id }) => id))}
      onEnd={selection.end}
    >
      {actionsFor(selected).map(({ destructive, ...action }) => (
        <Button
          key={action.label}
          {...action}
          grow
          tone={destructive ? 'wrong' : 'accent'}
          disabled={selected.length === 0}
          style={{ paddingHorizontal: space.xs }}
        />
      ))}
    </SelectionBar>
  ) : (
    !wide &&
    (decks.length > 0 || folder) && <CreateButtons compact online={online} folderId={folder?.id} />
  );

  return (
    <Screen
      title={t('shell.library')}
      scrolls={false}
      actions={!wide && <PhoneLinks />}
      footer={footer}
    >
      <Loaded query={query}>
        {() =>
          decks.length === 0 && folders.length === 0 ? (
            empty
          ) : (
            <DeckShelf
              decks={shown}
              selection={selection}
              header={header}
              empty={empty}
              onMenu={setMenuOf}
            />
          )
        }
      </Loaded>
      {menuOf && (
        <Menu
          title={menuOf.title}
          onClose={() => setMenuOf(undefined)}
          items={[
            {
              label: t('library.select'),
              icon: mdiCheckboxMarkedOutline,
              onPress: () => selection.select([menuOf.id]),
            },
            ...actionsFor([menuOf]),
          ]}
        />
      )}
      {sheet}
    </Screen>
  );
}

/** The places that a laptop has in its sidebar. */
function PhoneLinks() {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={mdiMagnify}
        label={t('shell.search')}
        onPress={() => router.push('/search')}
      />
      <IconButton
        icon={mdiTrashCanOutline}
        label={t('shell.trash')}
        onPress={() => router.push('/trash')}
      />
    </>
  );
}
