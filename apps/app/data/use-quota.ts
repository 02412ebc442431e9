import type { UseKind } from '@flashcard-quiz/core/api/routes/billing';
import { MINUTE } from '@flashcard-quiz/core/time';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useClient } from './client';
import { useLocalQuery } from './use-local-query';
import { useOnline } from './use-online';

/**
 * The last known plan, asked for again when a screen comes to the front and when the free uses
 * come back. After an AI call, `client.plan.refresh()` updates every screen.
 */
export function useQuota() {
  const client = useClient();
  const online = useOnline();
  const { data: plan } = useLocalQuery(['plan'], ['local'], () => client.plan.lastKnown());

  useQuery({
    queryKey: ['plan', 'refresh'],
    queryFn: () => client.plan.refresh(),
    enabled: online && client.userId !== null,
    subscribed: useIsFocused(),
    refetchInterval: ({ state: { data } }) =>
      Math.max(MINUTE, (data?.quota.resetsAt ?? 0) - client.store.now()),
  });

  /** Null when there is no count to show: for a subscriber, a guest, or before the first answer. */
  const usesLeft = (kind: UseKind) => (plan && !plan.isSubscriber ? plan.quota[kind].left : null);

  /** A count of none may be out of date, so the server is asked before anyone is turned away. */
  async function isUsedUp(kind: UseKind): Promise<boolean> {
    if (usesLeft(kind) !== 0) return false;
    const latest = await client.plan.refresh().catch(() => null);
    return !latest || (!latest.isSubscriber && latest.quota[kind].left === 0);
  }

  return { plan, usesLeft, isUsedUp };
}
