import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { projectFolder } from './project.js';

export const appFolder = join(projectFolder, 'apps', 'app');

/** Runs Expo's command line without an Expo account or telemetry. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const cli = createRequire(join(appFolder, 'package.json')).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cli, ...args], {
    cwd: appFolder,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const [code] = (await once(child, 'exit')) as [number | null];
  if (code) throw new Error(`expo ${args[0]} failed`);
}
