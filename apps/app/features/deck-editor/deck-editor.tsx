import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import type { CardSides, DeckDetails } from '@flashcard-quiz/core/library/forms';
import { mdiTrashCanOutline } from '@mdi/js';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useAction } from '@/data/use-action';
import { useRemove } from '@/data/use-library';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Screen } from '@/ui/screen';
import { SelectionBar, useSelection } from '@/ui/selection';
import { AddCardForm } from './add-card-form';
import { DetailsFields } from './details-fields';
import { EditorCards } from './editor-cards';
import { useCardEntry } from './use-card-entry';
import { useDeckDetails } from './use-deck-details';

interface Props {
  deckId: string;
  deck: DeckSummary | null;
  isNew: boolean;
  /** The field that has the focus at first. */
  startAt?: 'title' | 'front';
  detailsDraft: Partial<DeckDetails>;
  cardDraft: CardSides | null;
}

export function DeckEditor({ deckId, deck, isNew, startAt, detailsDraft, cardDraft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const frontRef = useRef<TextInput>(null);
  const backRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<number>>(null);
  const [exists, setExists] = useState(deck !== null);
  const [added, setAdded] = useState(0);
  const selection = useSelection();
  const removeCards = useRemove('card');

  const details = useDeckDetails({
    deckId,
    deck,
    draft: detailsDraft,
    onCreated() {
      setExists(true);
      navigation.setParams({ created: deckId });
    },
  });
  const entry = useCardEntry({
    deckId,
    exists,
    draft: cardDraft,
    ensureDeck: details.ensureDeck,
    onAdded: () => setAdded((count) => count + 1),
  });

  const selectAll = useAction(async ({ library }) =>
    selection.select(await library.cardIds(deckId)),
  );
  const finish = useAction(async () => {
    if (!(await details.form.trigger(undefined, { shouldFocus: true }))) return;
    if (!(await entry.finish())) return;
    await details.ensureDeck();
    await details.saveAndWait();
    if (isNew) router.replace(`/decks/${deckId}`);
    else goBack(`/decks/${deckId}`);
  });

  const selected = selection.ids && [...selection.ids];
  const footer = selected ? (
    <SelectionBar count={selected.length} onSelectAll={selectAll.mutate} onEnd={selection.end}>
      <Button
        grow
        tone="wrong"
        icon={mdiTrashCanOutline}
        label={t('common.delete')}
        disabled={selected.length === 0}
        onPress={() => removeCards(selected, { onSuccess: selection.end })}
      />
    </SelectionBar>
  ) : (
    <AddCardForm
      deckId={deckId}
      entry={entry}
      autoFocus={startAt === 'front' && added === 0}
      frontRef={frontRef}
      backRef={backRef}
    />
  );

  return (
    <Screen
      title={t(isNew ? 'shell.newDeck' : 'editor.editDeck')}
      parent={isNew ? '/library' : `/decks/${deckId}`}
      scrolls={false}
      actions={
        <Button
          kind="plain"
          label={t('common.done')}
          busy={finish.isPending}
          onPress={() => finish.mutate()}
        />
      }
      footer={footer}
    >
      <EditorCards
        deckId={deckId}
        total={deck?.counts.cards ?? 0}
        added={added}
        selection={selection}
        listRef={listRef}
        header={
          <DetailsFields
            details={details}
            autoFocus={startAt === 'title'}
            onSubmit={() => frontRef.current?.focus()}
          />
        }
      />
    </Screen>
  );
}
