import { DAY } from '@flashcard-quiz/core/time';
import { Command, InvalidArgumentError } from 'commander';
import { issueCodes, listBatches, revokeBatch } from '../features/billing/prepaid-codes';
import { withDatabase } from './with-database';

const upTo = (most: number) => (text: string) => {
  const number = Number(text);
  if (Number.isInteger(number) && number >= 1 && number <= most) return number;
  throw new InvalidArgumentError(`It must be a whole number from 1 to ${most}.`);
};

interface IssueOptions {
  count: number;
  days: number;
  validFor: number;
  batch?: string;
}

export const codesCommand = new Command('codes').description('manage prepaid subscription codes');

codesCommand
  .command('issue')
  .description('print new single-use codes, one a line; they cannot be shown again')
  .option('--count <number>', 'how many codes', upTo(10_000), 1)
  .option('--days <number>', 'how long a subscription each buys', upTo(3650), 30)
  .option('--valid-for <days>', 'how soon each must be used', upTo(3650), 90)
  .option('--batch <name>', 'a name to list and revoke them by (default: the time of issue)')
  .action(async ({ count, days, validFor, batch = new Date().toISOString() }: IssueOptions) => {
    const expiresAt = Date.now() + validFor * DAY;
    const codes = await withDatabase((db) => issueCodes(db, { batch, count, days, expiresAt }));
    console.log(codes.join('\n'));
  });

codesCommand
  .command('list')
  .description('print each batch with its counts, as JSON')
  .action(async () => {
    const batches = await withDatabase(listBatches);
    const dated = batches.map((batch) => ({ ...batch, expiresAt: new Date(batch.expiresAt) }));
    console.log(JSON.stringify(dated, null, 2));
  });

codesCommand
  .command('revoke')
  .description("withdraw a batch's unused codes")
  .argument('<batch>', 'the name of the batch')
  .action(async (batch: string) => {
    const revoked = await withDatabase((db) => revokeBatch(db, batch));
    if (revoked === 0) throw new Error(`There are no unused codes in a batch named ${batch}.`);
    console.log(`Codes revoked: ${revoked}`);
  });
