// Holds only who is signed in. The token is in a cookie that scripts cannot read.
const KEY = 'session';

export const readStoredSession = () => Promise.resolve(localStorage.getItem(KEY));

export function writeStoredSession(value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, value);
  return Promise.resolve();
}
