import Constants from 'expo-constants';
import { fetch as streamingFetch } from 'expo/fetch';

// During development the server runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL ??
  `http://${developmentHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`;

/** React Native's own fetch cannot read a reply while it arrives. */
export const serverFetch = streamingFetch as unknown as typeof fetch;
