export type StorageProblem = 'insecure' | 'blocked' | 'full' | 'busy';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`Storage is ${problem}`);
  }
}

// SQLite's errors arrive as text. In a browser it reports a used-up quota as an I/O error.
const FULL = /disk is full|disk I\/O error|QuotaExceeded/;

export function storageProblem(error: unknown): StorageProblem | undefined {
  if (error instanceof StorageError) return error.problem;
  return FULL.test(String(error)) ? 'full' : undefined;
}
