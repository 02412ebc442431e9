// NetInfo listens to navigator.connection in Chromium and so misses these two events.
export function watchConnection(listener: (online: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  report();
  addEventListener('online', report);
  addEventListener('offline', report);
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}
