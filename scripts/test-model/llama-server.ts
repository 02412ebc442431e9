import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE_FOLDER } from './cache';
import { run } from './run';

const ENVIRONMENT = join(CACHE_FOLDER, 'llama-server');

const runs = (command: string) => spawnSync(command, ['--version']).status === 0;

export function findLlamaServer(): string | undefined {
  const installed = join(ENVIRONMENT, 'bin', 'llama-server');
  return process.env.LLAMA_SERVER || [installed, 'llama-server'].find(runs);
}

export function installLlamaServer(): void {
  if (!runs('micromamba')) {
    console.error('Skipping the llama-server tests: set LLAMA_SERVER or install micromamba.');
    return;
  }
  rmSync(ENVIRONMENT, { recursive: true, force: true });
  run('micromamba', 'create', '-yq', '-p', ENVIRONMENT, '-c', 'conda-forge', 'llama.cpp=*=cpu*');
}
