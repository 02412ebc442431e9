// Holds only who is signed in. The token is in a cookie that scripts cannot read.
const KEY = 'session';

// Blocked storage throws, and that must reach the caller as a rejection.
export const readStoredSession = () =>
  Promise.resolve().then(() => sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY));

export function writeStoredSession(value: string | null, untilClosed?: boolean): Promise<void> {
  const [storage, other] = untilClosed
    ? [sessionStorage, localStorage]
    : [localStorage, sessionStorage];
  other.removeItem(KEY);
  if (value === null) storage.removeItem(KEY);
  else storage.setItem(KEY, value);
  return Promise.resolve();
}

/** Tells when another tab may have signed in or out. */
export function watchStoredSession(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
