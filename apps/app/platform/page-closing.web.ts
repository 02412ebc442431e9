import type { ClosingWatcher } from './page-closing';

export function watchPageClosing({ wouldLoseWork, onClose }: ClosingWatcher): () => void {
  const ask = (event: BeforeUnloadEvent) => {
    if (wouldLoseWork()) event.preventDefault();
  };
  addEventListener('beforeunload', ask);
  addEventListener('pagehide', onClose);
  return () => {
    removeEventListener('beforeunload', ask);
    removeEventListener('pagehide', onClose);
  };
}
