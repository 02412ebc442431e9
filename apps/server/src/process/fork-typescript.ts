import { type ChildProcess, fork, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

// A bare "tsx" would be looked up from the working folder, and Vitest has no import.meta.resolve.
const TSX_LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs a TypeScript file in a child process that inherits none of this process's Node flags. */
export function forkTypeScript(script: URL, options: ForkOptions = {}): ChildProcess {
  return fork(script, [], {
    ...options,
    execArgv: ['--import', TSX_LOADER, ...(options.execArgv ?? [])],
  });
}
