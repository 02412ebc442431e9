import { SECOND } from '@flashcard-quiz/core/time';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useClient } from '@/data/client';
import { useOnline } from '@/data/use-online';
import { useQuota } from '@/data/use-quota';

export interface Obstacle {
  kind:
    | 'offline'
    | 'needsAccount'
    | 'usedUp'
    | 'modelDownloading'
    | 'modelLoading'
    | 'modelUnavailable';
  downloaded?: number;
}

const ASK_AGAIN = { ready: false, loading: 3 * SECOND, unavailable: 20 * SECOND } as const;

/** What stands between the student and the AI right now, if anything. */
export function useObstacle(): Obstacle | null {
  const { api, userId } = useClient();
  const online = useOnline();
  const { usesLeft } = useQuota();
  const { data: health } = useQuery({
    queryKey: ['health'],
    queryFn: ({ signal }) => api.call('health', {}, { signal }),
    enabled: online && userId !== null,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => ASK_AGAIN[state.data?.model ?? 'unavailable'],
  });

  if (!online) return { kind: 'offline' };
  if (userId === null) return { kind: 'needsAccount' };
  if (usesLeft('generate') === 0) return { kind: 'usedUp' };
  if (health?.model === 'unavailable') return { kind: 'modelUnavailable' };
  if (health?.model !== 'loading') return null;
  const downloaded = health.modelDownloaded;
  return downloaded === undefined
    ? { kind: 'modelLoading' }
    : { kind: 'modelDownloading', downloaded };
}
