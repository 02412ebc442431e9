import type { Client } from '@flashcard-quiz/client/create-client';
import { AppState } from 'react-native';
import { watchConnection } from '@/platform/network';

/** Starts syncing, and tells the engine when the connection or the student comes and goes. */
export function keepInSync({ sync }: Client): () => void {
  const followAppState = (state: string) => sync.setVisible(state !== 'background');
  followAppState(AppState.currentState);
  const appState = AppState.addEventListener('change', followAppState);
  const stopWatching = watchConnection(sync.setOnline);
  sync.start();

  return () => {
    appState.remove();
    stopWatching();
    void sync.stop();
  };
}
