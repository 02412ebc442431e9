import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import {
  mdiDotsVertical,
  mdiPencilOutline,
  mdiStar,
  mdiStarOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/use-action';
import { useDeck, useRemove } from '@/data/use-library';
import { IconButton } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Loaded } from '@/ui/loaded';
import { Menu } from '@/ui/menu';
import { MissingDeck } from '@/ui/missing-deck';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { DeckCards } from './deck-cards';
import { StudyButtons } from './study-buttons';

export function DeckScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const wide = useIsWide();
  const query = useDeck(id);
  const deck = query.data;

  return (
    <Screen
      title={deck?.title ?? t('deck.title')}
      titleInContent={Boolean(deck)}
      parent="/library"
      scrolls={false}
      actions={deck && <DeckActions deck={deck} />}
      footer={!wide && deck && deck.counts.cards > 0 && <StudyButtons deckId={id} />}
    >
      <Loaded query={query}>
        {(found) => (found ? <DeckCards deck={found} /> : <MissingDeck />)}
      </Loaded>
    </Screen>
  );
}

function DeckActions({ deck }: { deck: DeckSummary }) {
  const { t } = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  const star = useAction(({ library }) => library.setStarred([deck.id], !deck.starred));
  const remove = useRemove('deck');

  function deleteAndLeave() {
    remove([deck.id]);
    goBack('/library');
  }

  return (
    <>
      <IconButton
        icon={deck.starred ? mdiStar : mdiStarOutline}
        color={deck.starred ? 'accent' : 'ink'}
        label={t(deck.starred ? 'library.unstar' : 'library.star')}
        onPress={() => star.mutate()}
      />
      <IconButton
        icon={mdiPencilOutline}
        label={t('common.edit')}
        onPress={() => router.push(`/decks/${deck.id}/edit`)}
      />
      <IconButton
        icon={mdiDotsVertical}
        label={t('library.more')}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && (
        <Menu
          title={deck.title}
          onClose={() => setMenuOpen(false)}
          items={[
            {
              label: t('deck.delete'),
              icon: mdiTrashCanOutline,
              destructive: true,
              onPress: deleteAndLeave,
            },
          ]}
        />
      )}
    </>
  );
}
