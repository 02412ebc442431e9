import type { Clock } from '@flashcard-quiz/core/time';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Db } from './db/schema';
import type { Jobs } from './jobs/jobs';
import type { TextModel } from './text-model/text-model';

/** What each feature is built from. */
export interface Services {
  config: Config;
  /** Inside a transaction use only that transaction: the embedded database has one connection. */
  db: Db;
  jobs: Jobs;
  model: TextModel;
  clock: Clock;
  log: Logger;
}
