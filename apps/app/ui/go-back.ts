import { router, type Href } from 'expo-router';

/** After a reload or a link there is no screen to go back to, so the parent opens instead. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
