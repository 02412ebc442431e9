import { openDatabase } from '@flashcard-quiz/server/db/database';
import { connectInMemory } from '@flashcard-quiz/server/testing/test-database';
import { simulateAccount } from './account';

export const openSimulationDatabase = async () => openDatabase(await connectInMemory());

/** `counts` holds the edits, each kind of fault, and each kind of finding. */
export async function simulate(db, { seed, accounts, wholeRow = false }) {
  const counts: Record<string, number> = { edits: 0, lost: 0, diverged: 0, resurrected: 0 };
  const count = (name: string) => (counts[name] = (counts[name] ?? 0) + 1);
  const findings: string[] = [];
  for (const account of accounts) {
    for (const { kind, what } of await simulateAccount(db, `${seed}/${account}`, wholeRow, count)) {
      count(kind);
      findings.push(`account ${account}, ${kind}: ${what}`);
    }
  }
  return { counts, findings };
}
