import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import { MINUTE, SECOND } from '@flashcard-quiz/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../../services';
import type { Quota } from '../quota/quota';
import { quotaUse, RUN_LEASE, type Generations, type JobKey } from './generations';
import { makeCards, readSource } from './make-cards';

/** After this long, a job gives its place to one that is waiting. */
export const TURN = 30 * SECOND;
const LONGEST_MODEL_LOAD = 5 * MINUTE;

/** One run of a job: until it ends, is stopped, has had its turn, or the server shuts down. */
export async function runGeneration(
  { db, model, clock, log }: Services,
  { quota, generations }: { quota: Quota; generations: Generations },
  key: JobKey,
  stopping: AbortSignal,
) {
  const job = await generations.claim(key);
  if (!job) return;
  const { run, request, cards } = job;
  const startedAt = clock();
  const interrupt = new AbortController();
  const signal = AbortSignal.any([interrupt.signal, stopping]);

  async function keep(changed?: DraftCard[]) {
    if (!(await generations.keep(run, changed))) interrupt.abort();
  }
  const checkIn = () =>
    void keep().catch((error: unknown) => log.warn({ err: error }, "Couldn't renew a generation"));

  async function onCard(card: DraftCard) {
    cards.push(card);
    await keep(cards);
    const hasHadTurn = clock() - startedAt >= TURN && cards.length < request.count;
    if (hasHadTurn && (await generations.isAnyWaiting())) interrupt.abort();
  }

  async function work() {
    // A job that resumes after a restart is there before the model is.
    while (model.status().state === 'loading' && clock() - startedAt < LONGEST_MODEL_LOAD) {
      await sleep(SECOND / 4, undefined, { signal });
    }
    const source = await readSource(db, key.userId, request);
    const alreadyMade = [...cards];
    await makeCards({ model, source, count: request.count, signal, onCard, alreadyMade });
  }

  const heartbeat = setInterval(checkIn, RUN_LEASE / 5);
  const unwatch = generations.watch(key, checkIn);
  try {
    await quota.reserve(quotaUse(key));
    await quota.hold(quotaUse(key), work);
    await generations.end(run, { status: 'done' });
  } catch (error) {
    // Handing back does nothing to a job that was stopped or taken over.
    if (signal.aborted) return await generations.handBack(run);
    if (!(error instanceof ApiError)) log.error({ err: error }, 'A generation failed');
    const code = error instanceof ApiError ? error.code : 'server_error';
    await generations.end(run, { status: 'failed', error: code });
  } finally {
    clearInterval(heartbeat);
    unwatch();
  }
}
