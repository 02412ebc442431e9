import { ApiError } from '@flashcard-quiz/core/api/api-error';
import {
  isUnderWay,
  type generateRoutes,
  type GenerationProgress,
} from '@flashcard-quiz/core/api/routes/generate';
import type { GenerateRequest } from '@flashcard-quiz/core/generation/generate-request';
import { SECOND } from '@flashcard-quiz/core/time';
import { randomUUID } from 'node:crypto';
import { whenCallerGoes } from '../../http/caller-gone';
import type { Handlers } from '../../http/handlers';
import type { Queue } from '../../jobs/jobs';
import type { Services } from '../../services';
import { createQuota } from '../quota/quota';
import { createGenerations, quotaUse, type JobKey } from './generations';
import { makeCards, readSource, requireReadyModel } from './make-cards';
import { runGeneration } from './run-generation';

/** These jobs' model calls take turns, so each student's cards start coming at once. */
export const JOBS_AT_ONCE = 6;
/** Shorter than the idle limits of proxies and mobile networks. */
const LONGEST_SILENCE = 25 * SECOND;

export function generateHandlers(services: Services): Handlers<typeof generateRoutes> {
  const { db, jobs, model, clock } = services;
  const quota = createQuota(services);
  const queue: Queue<JobKey> = jobs.define<JobKey>(
    'generate',
    (key, { stopping }) => runGeneration(services, { quota, generations }, key, stopping),
    { concurrency: JOBS_AT_ONCE, retryLimit: 0, expireInHours: 2 },
  );
  const generations = createGenerations(services, quota, queue);
  jobs.define('revive-generations', generations.reviveLost, { schedule: '* * * * *' });
  jobs.define('remove-expired-generations', generations.removeExpired, { schedule: '43 * * * *' });

  async function readProgress(key: JobKey, after: number): Promise<GenerationProgress> {
    const job = await generations.read(key);
    if (!job) throw new ApiError('not_found');
    // A waiting student need not wait for the next sweep as well.
    if (job.leaseEndsAt !== null && job.leaseEndsAt <= clock()) await generations.reviveLost();
    return { status: job.status, cards: job.cards.slice(after), error: job.error ?? undefined };
  }

  /** Waits until the job has ended or has more than `after` cards, or `until` aborts. */
  async function waitForNews(key: JobKey, after: number, until: AbortSignal) {
    let wake = () => {};
    const unwatch = generations.watch(key, () => wake());
    const poll = setInterval(() => wake(), SECOND);
    try {
      for (;;) {
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const progress = await readProgress(key, after);
        if (progress.cards.length > 0 || !isUnderWay(progress.status)) return progress;
        await woken;
        if (until.aborted) return progress;
      }
    } finally {
      unwatch();
      clearInterval(poll);
    }
  }

  /** Without a request id nobody could come back for the deck, so it lives and dies with the call. */
  async function generateOnce(userId: string, request: GenerateRequest, signal: AbortSignal) {
    requireReadyModel(model);
    const source = await readSource(db, userId, request);
    const use = quotaUse({ userId, id: randomUUID() });
    await quota.reserve(use);
    try {
      const { count } = request;
      const cards = await quota.hold(use, () => makeCards({ model, source, count, signal }));
      await quota.settle(use);
      return { cards };
    } catch (error) {
      await quota.release(use);
      throw error;
    }
  }

  return {
    async generate({ requestId, ...request }, { caller: { userId }, response }) {
      const gone = whenCallerGoes(response);
      if (!requestId) return generateOnce(userId, request, gone);

      const key = { userId, id: requestId };
      await generations.start(key, request);
      await waitForNews(key, Infinity, gone);
      gone.throwIfAborted();
      const { cards, error } = await readProgress(key, 0);
      if (error) throw new ApiError(error);
      return { cards };
    },

    async startGeneration({ requestId, ...request }, { caller: { userId } }) {
      await generations.start({ userId, id: requestId }, request);
      return {};
    },

    async followGeneration({ requestId, after }, { caller: { userId }, response }) {
      const silence = new AbortController();
      const timer = setTimeout(() => silence.abort(), LONGEST_SILENCE);
      const until = AbortSignal.any([whenCallerGoes(response), silence.signal]);
      return waitForNews({ userId, id: requestId }, after, until).finally(() =>
        clearTimeout(timer),
      );
    },

    async stopGeneration({ requestId, after }, { caller: { userId } }) {
      const key = { userId, id: requestId };
      await generations.end(key, { status: 'stopped' });
      return readProgress(key, after);
    },
  };
}
