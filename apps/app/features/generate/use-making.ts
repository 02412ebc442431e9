import type { Client } from '@flashcard-quiz/client/create-client';
import { isUnfinished } from '@flashcard-quiz/client/generation/generation';
import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { quickCards } from '@flashcard-quiz/core/quick-cards/quick-cards';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '@/data/client';
import { useAction } from '@/data/use-action';
import { useDeckDraft, useFollowDraft } from '@/data/use-deck-draft';
import { useQuota } from '@/data/use-quota';
import { KEPT_FORM, requestOf, titleOf, type GenerateForm } from './generate-form';

async function makeQuickCards({ api }: Client, form: GenerateForm) {
  const request = requestOf(form);
  if (request.source === 'file') {
    const { fileId, pages } = request;
    return (await api.call('fileQuickCards', { fileId, pages })).cards;
  }
  return quickCards([{ number: null, text: request.text }], LIMITS.quickCards);
}

/**
 * Starts a draft and opens it at its first card. Until then the student stays with the form, so
 * that a failure shows beside what they entered.
 */
export function useMaking() {
  const { t } = useTranslation();
  const { generation, plan } = useClient();
  const { isUsedUp } = useQuota();
  const focused = useIsFocused();

  async function startWithAi(form: GenerateForm, title: string) {
    try {
      if (!(await isUsedUp('generate'))) return await generation.start(requestOf(form), title);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'quota')) throw error;
      plan.refresh().catch(() => {});
    }
    router.push('/paywall');
    return undefined;
  }

  const making = useAction(
    async (client, { form, quick }: { form: GenerateForm; quick: boolean }) => {
      const title = titleOf(form) || t('draft.untitled');
      const cards = quick ? await makeQuickCards(client, form) : null;
      if (cards?.length === 0) return { foundNothing: true };
      const draftId = await (cards
        ? generation.addQuickDraft(cards, title)
        : startWithAi(form, title));
      await client.drafts.save(KEPT_FORM, { ...form, draftId });
      return { draftId };
    },
    { showsOwnError: true },
  );
  const draftId = making.data?.draftId;
  const { data: draft } = useDeckDraft(draftId);
  const connected = useFollowDraft(draft);

  const hasCards = Boolean(draft?.cards.length);
  useEffect(() => {
    if (hasCards && focused) router.replace(`/drafts/${draftId}`);
  }, [hasCards, focused, draftId]);

  // An empty draft whose end was seen here would only clutter Home.
  const cameToNothing = Boolean(draft && !hasCards && !isUnfinished(draft));
  useEffect(() => {
    if (cameToNothing && draftId) return () => void generation.discard(draftId).catch(() => {});
  }, [cameToNothing, draftId, generation]);

  const isBusy = making.isPending || (draftId !== undefined && draft !== null && !cameToNothing);
  return {
    start: making.mutate,
    reset: making.reset,
    busyWith: isBusy ? (making.variables?.quick ? 'quick' : 'ai') : null,
    awaited: draft && isUnfinished(draft) ? draft : null,
    connected,
    foundNothing: making.data?.foundNothing ?? false,
    error: making.error ?? (draft?.error ? new ApiError(draft.error) : null),
  };
}
