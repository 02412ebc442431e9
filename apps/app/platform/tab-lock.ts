const NAME = 'database';
const ASK_EVERY_MS = 250;

/** Waits until this tab alone may use the files. It has them until the signal aborts. */
export function takeTabLock(signal: AbortSignal, onWanted: () => void): Promise<void> {
  const channel = new BroadcastChannel(NAME);
  const ask = () => channel.postMessage('wanted');
  const asking = setInterval(ask, ASK_EVERY_MS);
  const released = new Promise<void>((release) => {
    signal.addEventListener('abort', () => {
      clearInterval(asking);
      // A message to an open channel would evict the page from the back/forward cache.
      channel.close();
      release();
    });
  });
  ask();
  return new Promise((resolve, reject) => {
    const hold = () => {
      clearInterval(asking);
      channel.onmessage = onWanted;
      resolve();
      return released;
    };
    navigator.locks.request(NAME, { signal }, hold).catch(reject);
  });
}
