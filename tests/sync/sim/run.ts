import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { openSimulationDatabase, simulate } from './simulate';

const ACCOUNTS_WORTH_A_PROCESS = 20;
const MOST_PROCESSES = 4;

function readOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      accounts: { type: 'string', default: '200' },
      first: { type: 'string', default: '1' },
      'whole-row': { type: 'boolean', default: false },
      verbose: { type: 'boolean', default: false },
    },
  });
  const counting = z.coerce.number().int().min(1);
  const numbers = z.object({ accounts: counting, first: counting }).safeParse(values);
  if (numbers.success) return { ...values, ...numbers.data };
  console.error(z.prettifyError(numbers.error));
  process.exit(2);
}

function inOwnProcess(job): Promise<any> {
  return new Promise((resolve, reject) => {
    const child = fork(import.meta.filename, ['--share']);
    child.once('message', resolve);
    child.once('close', (code) => reject(new Error(`A simulation stopped with code ${code}`)));
    child.send(job);
  });
}

async function runShare() {
  const [job] = await once(process, 'message');
  const db = await openSimulationDatabase();
  const result = await simulate(db, job);
  await db.destroy();
  process.send(result, () => process.exit());
}

async function runAll() {
  const { seed, accounts, first, verbose, 'whole-row': wholeRow } = readOptions();
  const all = Array.from({ length: accounts }, (_, index) => first + index);
  const wanted = Math.ceil(accounts / ACCOUNTS_WORTH_A_PROCESS);
  const length = Math.min(wanted, availableParallelism(), MOST_PROCESSES);
  const shares = Array.from({ length }, (_, share) => all.filter((n) => n % length === share));
  const results = await Promise.all(
    shares.map((accounts) => inOwnProcess({ seed, accounts, wholeRow })),
  );

  const totals: Record<string, number> = {};
  for (const [name, count] of results.flatMap(({ counts }) => Object.entries<number>(counts))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  const { edits, lost, diverged, resurrected, ...faults } = totals;
  if (verbose) console.error(results.flatMap(({ findings }) => findings).join('\n'), faults);
  console.log(JSON.stringify({ edits, lost, diverged, resurrected }));
  if (!wholeRow && lost + diverged + resurrected > 0) process.exitCode = 1;
}

await (process.argv.includes('--share') ? runShare() : runAll());
