import { afterAll, beforeAll, expect, test } from 'vitest';
import { openSimulationDatabase, simulate } from './simulate';

let db;
beforeAll(async () => void (db = await openSimulationDatabase()));
afterAll(() => db.destroy());

test('nothing is lost, diverges or comes back under faults', async () => {
  const { counts, findings } = await simulate(db, { seed: 1, accounts: [1, 2, 3, 4] });
  expect(findings).toEqual([]);
  for (const fault of ['droppedReplies', 'kills', 'offlineSpells', 'purges', 'restores']) {
    expect(counts[fault], fault).toBeGreaterThan(0);
  }
});

test('merging whole rows loses edits', async () => {
  const { counts } = await simulate(db, { seed: 1, accounts: [1, 2], wholeRow: true });
  expect(counts.lost).toBeGreaterThan(0);
});
