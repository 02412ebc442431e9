import { pino } from 'pino';
import { readConfig } from '../config';
import { connect, openDatabase } from '../db/database';
import { startNewEpoch } from '../features/sync/cursor';

export async function newEpoch(env = process.env) {
  const config = readConfig(env);
  const db = await openDatabase(await connect(config, pino({ level: config.logLevel })));
  const accounts = await startNewEpoch(db).finally(() => db.destroy());
  console.log(`Devices will send all that they hold at their next sync. Accounts: ${accounts}`);
}
