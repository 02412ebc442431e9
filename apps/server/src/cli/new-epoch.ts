import { startNewEpoch } from '../features/sync/cursor';
import { withDatabase } from './with-database';

export async function newEpoch() {
  const accounts = await withDatabase(startNewEpoch);
  console.log(`Devices will send all that they hold at their next sync. Accounts: ${accounts}`);
}
