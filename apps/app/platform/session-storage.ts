import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export const readStoredSession = () => SecureStore.getItemAsync(KEY);

export const writeStoredSession = (value: string | null) =>
  value === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, value);
