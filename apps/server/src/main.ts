import type { Routes } from '@flashcard-quiz/core/api/route-table';
import type { Clock } from '@flashcard-quiz/core/time';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import type { Config } from './config';
import type { Connection } from './db/connection';
import { connect, openDatabase } from './db/database';
import { createAccounts } from './features/accounts/accounts';
import { billingHandlers } from './features/billing/routes';
import { fileHandlers } from './features/files/routes';
import { generateHandlers } from './features/generate/routes';
import { healthHandlers } from './features/health/routes';
import { startNewEpoch } from './features/sync/cursor';
import { syncHandlers } from './features/sync/routes';
import { tutorHandlers } from './features/tutor/routes';
import { createApiRouter } from './http/api-router';
import { createApp } from './http/app';
import type { Handlers } from './http/handlers';
import { listen } from './http/listen';
import { createWebsite } from './http/website';
import { Jobs } from './jobs/jobs';
import type { Services } from './services';
import { loadSigningSecret } from './signing-secret';
import { createTextModel } from './text-model/create-text-model';
import type { TextModel } from './text-model/text-model';

const WEBSITE_FOLDER = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Parts that a test or a benchmark supplies in place of the usual ones. */
export interface ServerParts {
  clock?: Clock;
  model?: TextModel;
  connection?: Connection;
  websiteFolder?: string;
  googleKeysUrl?: string;
  /** Off, jobs wait for `services.jobs.runWaiting()`. */
  automaticJobs?: boolean;
}

export async function startServer(config: Config, parts: ServerParts = {}) {
  const { clock = Date.now, websiteFolder = WEBSITE_FOLDER, automaticJobs = true } = parts;
  const log = pino({ level: config.logLevel, base: undefined });

  const closers: (() => Promise<void>)[] = [];
  async function close() {
    for (const closePart of closers.splice(0).reverse()) await closePart();
  }

  try {
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    const secret = await loadSigningSecret(config.dataDir);
    const connection = parts.connection ?? (await connect(config, log));
    const db = await openDatabase(connection);
    closers.push(() => db.destroy());
    if (connection.stoppedUncleanly) await startNewEpoch(db);

    const model = parts.model ?? createTextModel({ ...config.textModel, log });
    closers.push(() => model.close());

    const jobs = new Jobs(connection, log, automaticJobs);
    const services: Services = { config, db, jobs, model, clock, log };
    const accounts = await createAccounts(services, secret, parts.googleKeysUrl);

    const handlers: Handlers<Routes> = {
      ...healthHandlers(services),
      ...syncHandlers(services),
      ...accounts.handlers,
      ...billingHandlers(services),
      ...fileHandlers(services),
      ...generateHandlers(services),
      ...tutorHandlers(services),
    };

    await jobs.start();
    closers.push(() => jobs.stop());
    await accounts.resumeDeletions();

    const api = createApiRouter(handlers, accounts.authenticate);
    const pages = [accounts.pages, createWebsite(websiteFolder)];
    const http = await listen(createApp(services, api, pages), config);
    closers.push(http.close);
    return { url: http.url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
