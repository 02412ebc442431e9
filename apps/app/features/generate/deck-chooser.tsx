import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import { fold } from '@flashcard-quiz/core/text/fold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeckRow } from '@/ui/deck-row';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

const SEARCH_FROM = 7;
const MOST_SHOWN = 30;

interface Props {
  decks: DeckSummary[];
  onChoose: (deckId: string) => void;
  onClose: () => void;
}

export function DeckChooser({ decks, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [sought, setSought] = useState('');
  const found = decks.filter(({ title }) => fold(title).includes(fold(sought)));

  return (
    <Sheet title={t('draft.chooseDeck')} onClose={onClose}>
      {decks.length >= SEARCH_FROM && (
        <TextField label={t('draft.findDeck')} value={sought} onChangeText={setSought} />
      )}
      <Column gap="none">
        {found.slice(0, MOST_SHOWN).map((deck) => (
          <DeckRow
            key={deck.id}
            deck={deck}
            onPress={() => {
              onClose();
              onChoose(deck.id);
            }}
          />
        ))}
        {found.length === 0 && <Text color="quiet">{t('draft.noSuchDeck')}</Text>}
      </Column>
    </Sheet>
  );
}
