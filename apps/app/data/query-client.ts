import type { DeviceTable } from '@flashcard-quiz/client/store/schema';
import type { Store } from '@flashcard-quiz/client/store/store';
import { QueryClient, type Query } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: readonly DeviceTable[] };
  }
}

export function createQueryClient(): QueryClient {
  // By default TanStack Query would pause local reads and writes while offline.
  const always = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: always, mutations: always } });
}

export function refreshOnChange(queries: QueryClient, store: Store): () => void {
  return store.subscribe((changed) => {
    const predicate = ({ meta }: Query) =>
      meta?.tables?.some((table) => changed.has(table)) ?? false;
    // Invalidating does not restart a first read, which could then finish with what was there before.
    void queries.cancelQueries({ predicate }).then(() => queries.invalidateQueries({ predicate }));
  });
}
