import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../apps/server/src/cli/cli.ts', import.meta.url));

/** The real `serve` command, in a process of its own, on a free port. */
export async function startServerProcess(settings: Record<string, string | undefined>) {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, 'serve'], {
    env: { PATH: process.env.PATH, MODEL: 'none', PORT: '0', LOG_LEVEL: 'silent', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(line))?.[0];
  if (!url) throw new Error(`The server did not start: ${line}`);

  return {
    url,
    /** Resolves with the signal that ended the process. */
    kill() {
      child.kill('SIGKILL');
      return exited.then(([, signal]) => signal);
    },
  };
}
