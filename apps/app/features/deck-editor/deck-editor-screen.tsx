import type { CardSides, DeckDetails } from '@flashcard-quiz/core/library/forms';
import { idSchema } from '@flashcard-quiz/core/records/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useDeck } from '@/data/use-library';
import { Loaded } from '@/ui/loaded';
import { MissingDeck } from '@/ui/missing-deck';
import { Screen } from '@/ui/screen';
import { DeckEditor } from './deck-editor';
import { useStoredDraft } from './form-drafts';
import { cardDraftName } from './use-card-entry';
import { detailsDraftName } from './use-deck-details';

type Params = { id?: string; created?: string; folderId?: string; add?: string };

/**
 * Serves both New deck and Edit deck. A new deck is made with its first card, and its id joins the
 * address as `created`, so the screen stays as it is and a reload comes back to the same deck.
 */
export function DeckEditorScreen() {
  const { id, created } = useLocalSearchParams<Params>();
  // The sidebar's New deck drops `created` from the address while this screen is still open.
  const [visit, setVisit] = useState({ created, number: 0 });
  if (visit.created !== created) setVisit({ created, number: visit.number + (created ? 0 : 1) });
  return <LoadedEditor key={id ?? visit.number} />;
}

function LoadedEditor() {
  const { t } = useTranslation();
  const { newId } = useClient();
  const { id, created, folderId, add } = useLocalSearchParams<Params>();
  const [givenId] = useState(id ?? created);
  const [deckId] = useState(() => givenId ?? newId());
  const query = useDeck(deckId);
  const detailsDraft = useStoredDraft<Partial<DeckDetails>>(detailsDraftName(givenId));
  const cardDraft = useStoredDraft<CardSides>(cardDraftName(givenId));

  // A deck deleted elsewhere meanwhile stays open: more work on it brings it back.
  const [found, setFound] = useState(givenId === undefined);
  if (query.data && !found) setFound(true);

  if (!found || query.data === undefined || detailsDraft === undefined || cardDraft === undefined) {
    return (
      <Screen title={t(id ? 'editor.editDeck' : 'shell.newDeck')} parent="/library">
        <Loaded query={query}>{() => !found && <MissingDeck />}</Loaded>
      </Screen>
    );
  }

  const startsInFolder = !givenId && idSchema.safeParse(folderId).success;
  return (
    <DeckEditor
      deckId={deckId}
      deck={query.data}
      isNew={!id}
      startAt={!givenId ? 'title' : add || created ? 'front' : undefined}
      detailsDraft={{ ...detailsDraft, ...(startsInFolder && { folderId }) }}
      cardDraft={cardDraft}
    />
  );
}
