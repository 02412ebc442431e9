export interface SyncStatus {
  /** `local` is a device without an account. `waiting` also covers a server that is failing. */
  state: 'local' | 'synced' | 'syncing' | 'waiting' | 'offline' | 'signedOut';
  /** Changes that the server has not acknowledged. */
  waiting: number;
  refused: number;
  /** From 0 to 1 during a long pull. */
  progress?: number;
  lastSyncedAt: number | null;
}

/** Keeps one snapshot for as long as nothing in it changes, as `useSyncExternalStore` requires. */
export function createStatusFeed(initial: SyncStatus) {
  const listeners = new Set<() => void>();
  let current = initial;

  return {
    status: () => current,
    subscribe: (listener: () => void): (() => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publish: (next: SyncStatus) => {
      if (JSON.stringify(next) === JSON.stringify(current)) return;
      current = next;
      for (const listener of listeners) listener();
    },
  };
}
