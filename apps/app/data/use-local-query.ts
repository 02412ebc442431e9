import type { Client } from '@flashcard-quiz/client/create-client';
import type { DeviceTable } from '@flashcard-quiz/client/store/schema';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useClient } from './client';

/**
 * Reads from the device, and again whenever one of `tables` changes. A screen that is covered by
 * another waits until it is back in front. `read` gives null, never undefined, for "not there".
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  tables: readonly DeviceTable[],
  read: (client: Client) => Promise<Data>,
  { keepPrevious = false } = {},
) {
  const client = useClient();
  return useQuery({
    queryKey: key,
    queryFn: () => read(client),
    meta: { tables },
    staleTime: Infinity,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
