import type { DeckDraft } from '@flashcard-quiz/client/generation/deck-draft';
import { isUnfinished } from '@flashcard-quiz/client/generation/generation';
import { SECOND } from '@flashcard-quiz/core/time';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useClient } from './client';
import { useLocalQuery } from './use-local-query';
import { useOnline } from './use-online';

const PAUSE = SECOND / 4;
const PAUSE_AFTER_FAILURE = 3 * SECOND;

export const useDeckDraft = (id: string | undefined) =>
  useLocalQuery(['deckDraft', id], ['local'], async ({ generation }) =>
    id ? generation.draft(id) : null,
  );

/** Brings in a draft's cards while its screen is in front. Says whether the server is answering. */
export function useFollowDraft(draft: DeckDraft | null | undefined): boolean {
  const { generation, plan } = useClient();
  const online = useOnline();
  const { isError } = useQuery({
    queryKey: ['deckDraftNews', draft?.id],
    async queryFn({ signal }) {
      if (!draft) return null;
      await generation.fetchNews(draft.id, signal);
      const latest = await generation.draft(draft.id);
      if (latest && !isUnfinished(latest)) plan.refresh().catch(() => {});
      return null;
    },
    enabled: online && Boolean(draft && isUnfinished(draft)),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => (state.error ? PAUSE_AFTER_FAILURE : PAUSE),
  });
  return online && !isError;
}
