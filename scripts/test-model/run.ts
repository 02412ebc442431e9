import { execFileSync } from 'node:child_process';

/** Sends the command's output to stderr, which leaves stdout for the script's result. */
export function run(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: ['ignore', process.stderr, process.stderr] });
}
