import type { DeckSummary } from '@flashcard-quiz/client/library/decks';
import {
  BLANK_DECK,
  deckDetailsSchema,
  type DeckDetails,
} from '@flashcard-quiz/core/library/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useClient } from '@/data/client';
import { useAction } from '@/data/use-action';
import { keepSaving } from './form-drafts';

const FIELDS = deckDetailsSchema.keyof().options;

function detailsOf({ title, topic, folderId, visibility, strictSpelling }: DeckDetails) {
  return { title, topic, folderId, visibility, strictSpelling };
}

function changesTo(before: DeckDetails, after: DeckDetails): Partial<DeckDetails> {
  const changed = FIELDS.filter((field) => before[field] !== after[field]);
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

export const detailsDraftName = (deckId?: string) => `deck-details:${deckId ?? 'new'}`;

interface Options {
  deckId: string;
  /** Null for a deck that does not exist yet. */
  deck: DeckSummary | null;
  /** Typed earlier and not saved. */
  draft: Partial<DeckDetails>;
  onCreated: () => void;
}

/** The form of a deck's details. Only what the student changed is saved. */
export function useDeckDetails({ deckId, deck, draft, onCreated }: Options) {
  const { library, drafts } = useClient();
  const [opened] = useState(() => detailsOf(deck ?? BLANK_DECK));
  const saved = useRef(opened);
  const creation = useRef<Promise<unknown>>(deck && Promise.resolve());
  const form = useForm({
    resolver: zodResolver(deckDetailsSchema),
    defaultValues: { ...opened, ...draft },
    mode: 'onChange',
  });

  function storeDraft() {
    const changes = changesTo(saved.current, form.getValues());
    const name = detailsDraftName(creation.current ? deckId : undefined);
    return drafts.save(name, Object.keys(changes).length > 0 ? changes : undefined);
  }

  const edit = useAction(async () => {
    const changes = Object.entries(changesTo(saved.current, form.getValues())).filter(
      ([field, value]) =>
        deckDetailsSchema.shape[field as keyof DeckDetails].safeParse(value).success,
    );
    if (!creation.current || changes.length === 0) return;
    const valid = Object.fromEntries(changes);
    await creation.current;
    await library.editDeck(deckId, valid);
    saved.current = { ...saved.current, ...valid };
    await storeDraft();
  });

  /** Resolves once the deck exists. Null, with the error shown, if it cannot be made like this. */
  function ensureDeck(): Promise<unknown> | null {
    if (creation.current) return creation.current;
    const details = deckDetailsSchema.safeParse(form.getValues()).data;
    if (!details) {
      void form.trigger(undefined, { shouldFocus: true });
      return null;
    }
    creation.current = library.createDeck({ ...details, id: deckId }).then(
      () => {
        saved.current = details;
        onCreated();
        drafts.discard(detailsDraftName()).catch(() => {});
      },
      (error: unknown) => {
        creation.current = null;
        throw error;
      },
    );
    return creation.current;
  }

  // An edit from another device shows up in each field that the student has left alone.
  const follow = useEffectEvent((latest: DeckDetails) => {
    const touched = changesTo(saved.current, form.getValues());
    const arrived = changesTo(saved.current, latest);
    for (const field of FIELDS) {
      if (!(field in arrived) || field in touched) continue;
      saved.current = { ...saved.current, [field]: latest[field] };
      form.setValue(field, latest[field]);
    }
  });
  useEffect(() => {
    if (deck) follow(deck);
  }, [deck]);

  const onChange = useEffectEvent(storeDraft);
  const onLeave = useEffectEvent(() => edit.mutate());
  useEffect(() => {
    const stop = keepSaving(form, () => onChange());
    return () => {
      stop();
      onLeave();
    };
  }, [form]);

  return { form, ensureDeck, save: () => edit.mutate(), saveAndWait: () => edit.mutateAsync() };
}

export type DeckDetailsForm = ReturnType<typeof useDeckDetails>;
