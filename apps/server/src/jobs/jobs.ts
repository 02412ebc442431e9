import { SECOND } from '@flashcard-quiz/core/time';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Connection } from '../db/connection';
import type { Db } from '../db/schema';

interface QueueOptions extends PgBoss.RetryOptions, PgBoss.ExpirationOptions {
  /** How many jobs this process runs at once. */
  concurrency?: number;
  /** A cron expression, in UTC, that sends an empty job. */
  schedule?: string;
}

interface SendOptions extends Omit<PgBoss.SendOptions, 'db'> {
  /** The job exists only if this transaction commits. Required while one is open. */
  transaction?: Db;
}

export interface Queue<Data> {
  send(data: Data, options?: SendOptions): Promise<void>;
  /** Makes idle workers look now. Needed only after a transaction that sent a job. */
  wake(): void;
}

/** `stopping` aborts when the server shuts down. Work that throws is tried again. */
type Work<Data> = (data: Data, job: { id: string; stopping: AbortSignal }) => Promise<unknown>;

interface Definition {
  options: QueueOptions;
  work: Work<object>;
  workers: string[];
}

const RETRIES = { retryLimit: 5, retryDelay: 30, retryBackoff: true };

/** Durable background work. Name a job's user as `userId` in its data, so that it is erased with them. */
export class Jobs {
  private readonly boss: PgBoss;
  private readonly queues = new Map<string, Definition>();
  private readonly stopping = new AbortController();

  /** With `automatic` off, nothing runs until `runWaiting` or `runNow`. */
  constructor(
    { executeSql }: Connection,
    private readonly log: Logger,
    private readonly automatic: boolean,
  ) {
    this.boss = new PgBoss({ db: { executeSql }, supervise: automatic, schedule: automatic });
    this.boss.on('error', (error) => log.error({ err: error }, 'The job queue failed'));
  }

  /** Call while the server is being wired, before `start`. */
  define<Data extends object>(
    name: string,
    work: Work<Data>,
    options: QueueOptions = {},
  ): Queue<Data> {
    const workers: string[] = [];
    this.queues.set(name, { options, work: work as Work<object>, workers });
    const { concurrency, schedule, ...jobOptions } = options;
    const wake = () => workers.forEach((worker) => this.boss.notifyWorker(worker));

    const send = async (data: Data, { transaction, ...sendOptions }: SendOptions = {}) => {
      const db = transaction && {
        executeSql: (text: string, values: unknown[]) =>
          transaction.executeQuery(CompiledQuery.raw(text, values)),
      };
      await this.boss.send(name, data, { ...RETRIES, ...jobOptions, ...sendOptions, db });
      wake();
    };
    return { send, wake };
  }

  async start() {
    await this.boss.start();
    for (const [name, { options, workers }] of this.queues) {
      await this.boss.createQueue(name);
      if (!this.automatic) continue;
      if (options.schedule) await this.boss.schedule(name, options.schedule, {});
      while (workers.length < (options.concurrency ?? 1)) {
        const worker = await this.boss.work<object>(name, async (batch) => {
          for (const job of batch) await this.run(name, job);
          // More may be waiting, and a worker would otherwise sleep between jobs.
          this.boss.notifyWorker(worker);
        });
        workers.push(worker);
      }
    }
  }

  /** Runs every job that is due, one by one. Rejects with the first failure. */
  async runWaiting() {
    for (const name of this.queues.keys()) {
      for (;;) {
        const [job] = await this.boss.fetch<object>(name);
        if (!job) break;
        await this.run(name, job).catch(async (error: unknown) => {
          await this.boss.fail(name, job.id);
          throw error;
        });
        await this.boss.complete(name, job.id);
      }
    }
  }

  /** Does a queue's work here and now, without a stored job. */
  runNow(name: string, data: object = {}) {
    return this.run(name, { id: crypto.randomUUID(), data });
  }

  async stop() {
    this.stopping.abort();
    await this.boss.stop({ graceful: this.automatic, timeout: 5 * SECOND });
  }

  private async run(name: string, { id, data }: { id: string; data: object }) {
    const queue = this.queues.get(name);
    if (!queue) throw new Error(`No queue is named ${name}`);
    try {
      await queue.work(data, { id, stopping: this.stopping.signal });
    } catch (error) {
      this.log.error({ err: error, queue: name }, 'A job failed');
      throw error;
    }
  }
}
