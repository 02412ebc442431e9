import { availableParallelism } from 'node:os';
import { findTestModel } from '../../../scripts/test-model/test-model';

export const TEST_THREADS =
  Number(process.env.MODEL_THREADS) || Math.min(2, Math.max(1, availableParallelism() - 1));

export function testModelPath(): string {
  const path = findTestModel();
  if (!path) throw new Error('There is no test model yet. Run `npm run test:model` to make it.');
  return path;
}
