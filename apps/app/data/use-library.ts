import type { RatedCard } from '@flashcard-quiz/client/library/cards';
import type { Deletable } from '@flashcard-quiz/client/library/trash';
import type { CardSides } from '@flashcard-quiz/core/library/forms';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/platform/toast';
import { useClient } from './client';
import { useAction } from './use-action';
import { useLocalQuery } from './use-local-query';

const CARDS_PER_PAGE = 50;

export const useDecks = () =>
  useLocalQuery(['library', 'decks'], ['deck', 'card', 'folder', 'studySession'], ({ library }) =>
    library.decks(),
  );

export const useDeck = (id: string) =>
  useLocalQuery(['library', 'deck', id], ['deck', 'card', 'folder'], ({ library }) =>
    library.deck(id),
  );

export const useFolders = () =>
  useLocalQuery(['library', 'folders'], ['folder'], ({ library }) => library.folders());

/** A list of cards holds only their places. Each row then reads its own with `useCardAt`. */
export const useCardIndexes = (count: number) =>
  useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);

/** Neighbouring rows share a page, so only the pages on screen are read, and read again. */
export function useCardAt(deckId: string, index: number, { findRepeats = false } = {}) {
  const offset = index - (index % CARDS_PER_PAGE);
  const { data } = useLocalQuery(
    ['library', 'cardPage', deckId, offset, findRepeats],
    ['card'],
    async ({ library }): Promise<(RatedCard & { repeated: boolean })[]> => {
      const cards = await library.cards(deckId, { offset, limit: CARDS_PER_PAGE });
      const fronts = cards.map(({ front }) => front);
      const repeated = findRepeats ? await library.repeatedFronts(deckId, fronts) : [];
      return cards.map((card) => ({ ...card, repeated: repeated.includes(card.front) }));
    },
  );
  return data?.[index - offset];
}

/** Deletes at once and offers Undo. */
export function useRemove(table: Deletable) {
  const { t } = useTranslation();
  const undoing = useAction((_, undo: () => Promise<void>) => undo());
  const removing = useAction(async ({ library }, ids: string[]) => {
    const undo = await library.remove(table, ids);
    showToast(t(`library.deleted.${table}`, { count: ids.length }), {
      label: t('common.undo'),
      onPress: () => undoing.mutate(undo),
    });
  });
  return removing.mutate;
}

/** What a `CardSheet` does to a card of the library. */
export function useCardActions() {
  const { library } = useClient();
  const remove = useRemove('card');
  return (id: string) => ({
    onSave: (changed: Partial<CardSides>) => library.editCard(id, changed),
    onDelete: () => remove([id]),
  });
}
