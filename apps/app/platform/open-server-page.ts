import { Linking } from 'react-native';
import { serverUrl } from './server';

/** In the phone's browser, or in a new tab. */
export function openServerPage(path: '/privacy' | '/delete-account'): void {
  void Linking.openURL(serverUrl + path);
}
