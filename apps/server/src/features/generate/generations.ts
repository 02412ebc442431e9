import { ApiError, type ApiErrorCode } from '@flashcard-quiz/core/api/api-error';
import { isUnderWay } from '@flashcard-quiz/core/api/routes/generate';
import type { DraftCard } from '@flashcard-quiz/core/generation/draft-card';
import type { GenerateRequest } from '@flashcard-quiz/core/generation/generate-request';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { DAY, HOUR, MINUTE, SECOND } from '@flashcard-quiz/core/time';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Db } from '../../db/schema';
import type { Queue } from '../../jobs/jobs';
import type { Services } from '../../services';
import type { Quota, Use } from '../quota/quota';
import { isUsefulDeck, readSource, requireReadyModel } from './make-cards';

export const RUN_LEASE = 10 * SECOND;
const QUEUE_LEASE = MINUTE;
export const MOST_CRASHES = 3;
/** A job that is stopped before its third card is free, so these are what needs a rate. */
const STOPS_PER_HOUR = 30;

export interface JobKey {
  userId: string;
  id: string;
}

export interface Run extends JobKey {
  runId: string;
}

type Outcome = { status: 'done' | 'stopped' } | { status: 'failed'; error: ApiErrorCode };

export const quotaUse = ({ userId, id }: JobKey): Use => ({ userId, kind: 'generate', key: id });
const nameOf = ({ userId, id }: JobKey) => `${userId}/${id}`;

/**
 * A job's row is its only truth: the queue just says which row to look at, and may say so twice.
 * Every change of state is one conditional write, so any number of processes can share the rows.
 */
export function createGenerations(
  { db, model, clock }: Services,
  quota: Quota,
  queue: Queue<JobKey>,
) {
  const changes = new EventEmitter().setMaxListeners(0);
  const select = ({ userId, id }: JobKey, from = db) =>
    from.selectFrom('generations').where((row) => row.and({ userId, id }));
  const update = ({ userId, id }: JobKey, from = db) =>
    from.updateTable('generations').where((row) => row.and({ userId, id }));
  const queued = () => ({
    status: 'waiting' as const,
    runId: null,
    leaseEndsAt: clock() + QUEUE_LEASE,
  });
  const send = ({ userId, id }: JobKey, transaction: Db) =>
    queue.send({ userId, id }, { transaction });

  const read = (key: JobKey) =>
    select(key).select(['status', 'error', 'cards', 'leaseEndsAt']).executeTakeFirst();

  /** A job in a long queue outlives its reservation, so the quota alone does not bound these. */
  async function checkLimits(transaction: Db, { userId, id }: JobKey) {
    const recent = await transaction
      .selectFrom('generations')
      .select('status')
      .where('userId', '=', userId)
      .where('id', '<>', id)
      .where((row) =>
        row.or([
          row('leaseEndsAt', 'is not', null),
          row('status', '=', 'stopped').and('createdAt', '>', clock() - HOUR),
        ]),
      )
      .execute();
    const underWay = recent.filter(({ status }) => isUnderWay(status)).length;
    if (underWay >= LIMITS.aiCallsAtOnce) throw new ApiError('too_many_at_once');
    if (recent.length - underWay >= STOPS_PER_HOUR) throw new ApiError('rate_limited');
  }

  /** Does nothing for a job that is known, unless it failed: that one starts afresh. */
  async function start(key: JobKey, request: GenerateRequest) {
    const known = await read(key);
    if (known && known.status !== 'failed') return;
    requireReadyModel(model);
    await readSource(db, key.userId, request);

    await db.transaction().execute(async (transaction) => {
      if ((await quota.reserve(quotaUse(key), transaction)) !== 'granted') return;
      await checkLimits(transaction, key);
      const fresh = { request: JSON.stringify(request), cards: '[]', error: null, crashes: 0 };
      const row = { ...queued(), ...fresh, createdAt: clock() };
      await transaction
        .insertInto('generations')
        .values({ ...key, ...row })
        .onConflict((conflict) => conflict.constraint('generationsKey').doUpdateSet(row))
        .execute();
      await send(key, transaction);
    });
    queue.wake();
  }

  /** Takes a waiting job for this process. Gives nothing when it is not waiting any more. */
  async function claim(key: JobKey) {
    const run = { ...key, runId: randomUUID() };
    const job = await update(key)
      .set({ status: 'running', runId: run.runId, leaseEndsAt: clock() + RUN_LEASE })
      .where('status', '=', 'waiting')
      .returning(['request', 'cards'])
      .executeTakeFirst();
    return job?.request ? { run, request: job.request, cards: job.cards } : undefined;
  }

  /** Renews the lease and stores any cards. False when the job was stopped or taken over. */
  async function keep(run: Run, cards?: DraftCard[]) {
    const kept = await update(run)
      .set({ leaseEndsAt: clock() + RUN_LEASE, cards: cards && JSON.stringify(cards) })
      .where('runId', '=', run.runId)
      .returning('id')
      .executeTakeFirst();
    if (cards) changes.emit(nameOf(run));
    return kept !== undefined;
  }

  /** Puts a run at the back of the queue, with the cards that it has. */
  async function handBack(run: Run) {
    await db.transaction().execute(async (transaction) => {
      const handed = await update(run, transaction)
        .set(queued())
        .where('runId', '=', run.runId)
        .returning('id')
        .executeTakeFirst();
      if (handed) await send(run, transaction);
    });
    queue.wake();
  }

  /** Ends the job and settles its use together: charged for a deck, free for anything else. */
  async function end(job: JobKey | Run, outcome: Outcome) {
    await db.transaction().execute(async (transaction) => {
      const ended = await update(job, transaction)
        .set({ ...outcome, request: null, runId: null, leaseEndsAt: null })
        .where((row) =>
          'runId' in job ? row('runId', '=', job.runId) : row('leaseEndsAt', 'is not', null),
        )
        .returning('cards')
        .executeTakeFirst();
      if (!ended) return;
      const isCharged = outcome.status !== 'failed' && isUsefulDeck(ended.cards);
      await (isCharged ? quota.settle : quota.release)(quotaUse(job), transaction);
    });
    changes.emit(nameOf(job));
  }

  /** Queues again the jobs whose process died. One that keeps killing its process fails. */
  async function reviveLost() {
    const hopeless = await db.transaction().execute(async (transaction) => {
      const lost = await transaction
        .updateTable('generations')
        .set((row) => ({
          ...queued(),
          crashes: row('crashes', '+', row.cast<number>(row('status', '=', 'running'), 'integer')),
        }))
        .where('leaseEndsAt', '<=', clock())
        .returning(['userId', 'id', 'crashes'])
        .execute();
      for (const job of lost) if (job.crashes < MOST_CRASHES) await send(job, transaction);
      return lost.filter((job) => job.crashes >= MOST_CRASHES);
    });
    for (const job of hopeless) await end(job, { status: 'failed', error: 'server_error' });
    queue.wake();
  }

  async function isAnyWaiting() {
    const waiting = await db
      .selectFrom('generations')
      .select('id')
      .where('leaseEndsAt', 'is not', null)
      .where('status', '=', 'waiting')
      .limit(1)
      .executeTakeFirst();
    return waiting !== undefined;
  }

  async function removeExpired() {
    const before = clock() - LIMITS.uploadKeptDays * DAY;
    await db.deleteFrom('generations').where('createdAt', '<=', before).execute();
  }

  /** Hears only this process's changes. Another's are found by reading again. */
  function watch(key: JobKey, listener: () => void) {
    changes.on(nameOf(key), listener);
    return () => void changes.off(nameOf(key), listener);
  }

  return {
    read,
    start,
    claim,
    keep,
    handBack,
    end,
    reviveLost,
    isAnyWaiting,
    removeExpired,
    watch,
  };
}

export type Generations = ReturnType<typeof createGenerations>;
