import { openDatabaseAsync } from 'expo-sqlite';
import { StorageError, storageProblem } from './storage-error';

const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;
const SPARE_FILES = 4;
const FILES_HELD = /NoModificationAllowedError|InvalidStateError/;
const RETRY_MS = 100;
const MAX_TRIES = 60;

let createWorker: (() => Worker) | undefined;
let worker: Worker | undefined;
let running = false;
const unanswered = new Set<number>();

/**
 * expo-sqlite makes one worker for the page's life, and that worker holds every file. It is given
 * this in its place, so that the real one can be ended and replaced.
 */
const facade = Object.assign(new EventTarget(), {
  postMessage(message: { id: number }) {
    unanswered.add(message.id);
    if (!running || !createWorker) return stopWorker();
    worker ??= listenTo(createWorker());
    worker.postMessage(message);
  },
});

function answer(data: { id: number; error?: string }) {
  unanswered.delete(data.id);
  facade.dispatchEvent(new MessageEvent('message', { data }));
}

function listenTo(created: Worker): Worker {
  created.onmessage = (event: MessageEvent<{ id: number }>) => answer(event.data);
  created.onerror = stopWorker;
  return created;
}

function interceptNextWorker() {
  const RealWorker = Worker;
  globalThis.Worker = new Proxy(RealWorker, {
    construct(_, parameters: ConstructorParameters<typeof Worker>) {
      globalThis.Worker = RealWorker;
      createWorker = () => new RealWorker(...parameters);
      return facade;
    },
  });
}

/** Frees the files, and fails the calls in flight. */
export function stopWorker(): void {
  running = false;
  worker?.terminate();
  worker = undefined;
  for (const id of unanswered) answer({ id, error: 'The database worker was stopped' });
}

/** Each database and journal takes a file from a pool that expo-sqlite never grows. */
async function addSpareFiles() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  let files = 0;
  let spare = 0;
  for await (const handle of pool as unknown as AsyncIterable<[string, FileSystemFileHandle]>) {
    files++;
    if ((await handle[1].getFile()).size <= POOL_HEADER_BYTES) spare++;
  }
  if (files === 0) return;
  for (; spare < SPARE_FILES; spare++)
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
}

/** Another tab's worker frees the files a moment after it ends, and a failed worker stays broken. */
export async function startWorker(signal: AbortSignal): Promise<void> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    try {
      await addSpareFiles();
      signal.throwIfAborted();
      if (!createWorker) interceptNextWorker();
      running = true;
      const probe = await openDatabaseAsync(':memory:', { useNewConnection: true });
      return await probe.closeAsync();
    } catch (error) {
      stopWorker();
      if (storageProblem(error) || !FILES_HELD.test(String(error))) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
  throw new StorageError('busy');
}
