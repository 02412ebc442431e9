import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export const readStoredSession = () => SecureStore.getItemAsync(KEY);

export const writeStoredSession = (value: string | null, _untilClosed?: boolean) =>
  value === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, value);

/** Only a browser has other tabs that could change it. */
export const watchStoredSession = (_listener: () => void) => () => {};
