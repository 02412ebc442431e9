import { readFile, stat } from 'node:fs/promises';
import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { LIMITS } from '@flashcard-quiz/core/limits';
import PQueue from 'p-queue';
import { forkTypeScript } from '../process/fork-typescript';
import { DocumentError } from './document-error';
import { type DocumentKind, documentKind } from './document-kind';
import { DOCUMENT_LIMITS } from './document-limits';
import type { ReaderReply, ReaderRequest } from './reader-process';

interface ReadOptions {
  signal?: AbortSignal;
  /** Counts from the start of the read, not from joining the queue. */
  timeoutMs?: number;
}

const READER = new URL('./reader-process.ts', import.meta.url);
const WASM_PAGE_BYTES = 65_536;
const MEMORY_FLAGS = [
  `--max-old-space-size=${DOCUMENT_LIMITS.heapBytes / 1024 / 1024}`,
  `--wasm-max-mem-pages=${DOCUMENT_LIMITS.wasmBytes / WASM_PAGE_BYTES}`,
];

const reads = new PQueue({ concurrency: DOCUMENT_LIMITS.readsAtOnce });

/**
 * Reads a PDF or PPTX in a process of its own. Pages without text are kept, hidden slides are not.
 * Throws a `DocumentError` for a fault of the file, and the signal's reason when aborted.
 */
export async function readDocument(
  path: string,
  options: ReadOptions = {},
): Promise<{ kind: DocumentKind; pages: SourcePage[] }> {
  if ((await stat(path)).size > LIMITS.uploadBytes) throw new DocumentError('file_too_large');

  return reads.add(
    async () => {
      const file = await readFile(path, { signal: options.signal });
      const kind = documentKind(file);
      const pages = await runReader({ kind, file }, options);
      if (!pages.some((page) => /\p{L}/u.test(page.text))) throw new DocumentError('file_no_text');
      return { kind, pages };
    },
    // No timeout is set here; the flag only tells the queue's types that a result always comes.
    { signal: options.signal, throwOnTimeout: true },
  );
}

function runReader(
  request: ReaderRequest,
  { signal, timeoutMs = DOCUMENT_LIMITS.milliseconds }: ReadOptions,
): Promise<SourcePage[]> {
  return new Promise((resolve, reject) => {
    const reader = forkTypeScript(READER, {
      execArgv: MEMORY_FLAGS,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      signal,
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    });
    reader.on('error', reject);
    reader.once('message', (reply: ReaderReply) => {
      if ('pages' in reply) resolve(reply.pages);
      else reject(new DocumentError(reply.code, { cause: reply.cause }));
      reader.kill('SIGKILL');
    });
    // Running out of time or memory ends the reader with a signal; an exit code is our own fault.
    reader.once('close', (exitCode, killedBy) => {
      if (killedBy) reject(new DocumentError('file_too_complex'));
      else reject(new Error(`The document reader stopped with exit code ${exitCode}`));
    });
    reader.send(request, () => {
      // A send fails only when the reader has gone, which "close" reports.
    });
  });
}
