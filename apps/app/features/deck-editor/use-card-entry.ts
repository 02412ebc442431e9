import { cardSidesSchema, type CardSides } from '@flashcard-quiz/core/library/forms';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClient } from '@/data/client';
import { keepSaving } from './form-drafts';

const BLANK: CardSides = { front: '', back: '' };

export const cardDraftName = (deckId?: string) => `new-card:${deckId ?? 'new'}`;

interface Options {
  deckId: string;
  exists: boolean;
  draft: CardSides | null;
  ensureDeck: () => Promise<unknown> | null;
  onAdded: () => void;
}

/** The card that is being typed. */
export function useCardEntry({ deckId, exists, draft, ensureDeck, onAdded }: Options) {
  const { library, drafts } = useClient();
  const form = useForm({ defaultValues: draft ?? BLANK });
  const [failure, setFailure] = useState<{ cards: CardSides[]; error: unknown }>();
  const lastSave = useRef(Promise.resolve(true));

  const draftName = useRef(cardDraftName(exists ? deckId : undefined));
  const storeDraft = useEffectEvent(async () => {
    // The draft of a card is given up only after the card itself is safe.
    await lastSave.current;
    const { front, back } = form.getValues();
    const name = cardDraftName(exists ? deckId : undefined);
    if (name !== draftName.current) await drafts.discard(draftName.current);
    draftName.current = name;
    await drafts.save(name, front || back ? { front, back } : undefined);
  });
  useEffect(() => keepSaving(form, () => storeDraft()), [form]);
  useEffect(() => void storeDraft().catch(() => {}), [exists]);

  function save(cards: CardSides[], deckReady: Promise<unknown>) {
    lastSave.current = Promise.all([deckReady, lastSave.current])
      .then(() => library.addCards(deckId, cards))
      .then(
        () => {
          onAdded();
          return true;
        },
        (error: unknown) => {
          setFailure((before) => ({ cards: [...(before?.cards ?? []), ...cards], error }));
          return false;
        },
      );
  }

  /**
   * Checks and clears the form within the key press, and saves afterwards, so the next keystroke
   * already belongs to the next card. False if the card was refused.
   */
  function add(): boolean {
    const { data: card, error } = cardSidesSchema.safeParse(form.getValues());
    if (error) {
      for (const { path, message } of [...error.issues].reverse()) {
        form.setError(path[0] as keyof CardSides, { message }, { shouldFocus: true });
      }
      return false;
    }
    const deckReady = ensureDeck();
    if (!deckReady) return false;
    save([card], deckReady);
    form.setValue('front', '');
    form.setValue('back', '');
    form.clearErrors();
    return true;
  }

  function retry() {
    const deckReady = ensureDeck();
    if (!failure || !deckReady) return;
    setFailure(undefined);
    save(failure.cards, deckReady);
  }

  /** Adds a card that was typed but not added. True once every card is saved. */
  async function finish(): Promise<boolean> {
    const { front, back } = form.getValues();
    if ((front.trim() || back.trim()) && !add()) return false;
    return (await lastSave.current) && !failure;
  }

  return { form, add, failure, retry, finish };
}

export type CardEntry = ReturnType<typeof useCardEntry>;
