import { SECOND } from '@flashcard-quiz/core/time';
import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { uptime } from 'node:os';
import { join } from 'node:path';

export class FolderInUseError extends Error {}

const heldHere = new Set<string>();

/** A file that names its owner's process, so that a killed server's lock is taken over at once. */
export function lockFolder(folder: string) {
  const file = join(folder, 'database.lock');
  const wasAbandoned = existsSync(file);
  if (wasAbandoned) {
    const owner = Number(readFileSync(file, 'utf8'));
    if (isHeld(file, owner)) {
      throw new FolderInUseError(
        `The data folder ${folder} is in use by another server (process ${owner}). Stop it, or set DATA_DIR to another folder.`,
      );
    }
  }
  writeFileSync(file, String(process.pid), { flag: wasAbandoned ? 'w' : 'wx', flush: true });
  heldHere.add(file);

  function release() {
    heldHere.delete(file);
    rmSync(file, { force: true });
  }
  return { wasAbandoned, release };
}

function isHeld(file: string, owner: number): boolean {
  // Process ids are reused, after a reboot and at every start of a container.
  if (owner === process.pid) return heldHere.has(file);
  const bootedAt = Date.now() - uptime() * SECOND;
  if (!owner || statSync(file).mtimeMs < bootedAt) return false;
  try {
    return process.kill(owner, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}
