import { ApiError, type ApiErrorCode } from '@flashcard-quiz/core/api/api-error';
import type { Device } from '../device';
import type { DeviceTable } from '../store/schema';
import { exchange, type Bookmark } from './exchange';
import { countWaiting } from './outbox';
import { delayAfterChange, delayAfterFailures, delayAfterQuietPolls } from './pace';
import { countRefusals } from './refusals';
import { createStatusFeed, type SyncStatus } from './sync-status';

const ignore = () => {};

/** Decides when to talk to the server, one exchange at a time, and says how that is going. */
export class SyncEngine {
  private started = false;
  private online = true;
  private visible = true;
  private waiting = 0;
  private refused = 0;
  private lastSyncedAt: number | null;
  private failure?: { code: ApiErrorCode; count: number };
  private quietPolls = 0;

  private timer?: { handle: ReturnType<typeof setTimeout>; delay: number };
  private running?: AbortController;
  private nextRun?: Promise<void>;
  private lastRun = Promise.resolve();
  private stops = 0;

  readonly feed;

  constructor(
    private readonly device: Device,
    private bookmark: Bookmark,
  ) {
    this.lastSyncedAt = bookmark.syncedAt ?? null;
    this.feed = createStatusFeed(this.snapshot());
    device.store.subscribe((tables) => void this.onWrite(tables).catch(ignore));
  }

  start(): void {
    if (this.started) return;
    this.started = true;
    this.wake();
  }

  /** Resolves when nothing is using the database any more. */
  stop(): Promise<void> {
    this.started = false;
    this.stops += 1;
    this.clearTimer();
    this.running?.abort();
    return this.lastRun;
  }

  setOnline(online: boolean): void {
    if (online === this.online) return;
    this.online = online;
    this.publish();
    if (online) this.wake();
    else this.clearTimer();
  }

  setVisible(visible: boolean): void {
    if (visible === this.visible) return;
    this.visible = visible;
    // A hidden app may be frozen or killed at any moment, so what is waiting leaves now.
    if (visible || this.waiting > 0) this.wake();
    else this.clearTimer();
  }

  /** A run under way may have read the queue already, so callers share the one after it. */
  syncNow(): Promise<void> {
    if (this.device.userId === null) return Promise.resolve();
    if (this.nextRun) return this.nextRun;
    const { stops } = this;
    this.nextRun = this.lastRun.then(() => {
      this.nextRun = undefined;
      if (stops !== this.stops && !this.started) throw new ApiError('unreachable');
      return this.run();
    });
    this.lastRun = this.nextRun.catch(ignore);
    return this.nextRun;
  }

  async recount(): Promise<void> {
    const { db } = this.device.store;
    this.refused = await countRefusals(db);
    this.waiting = await countWaiting(db);
    this.publish();
  }

  private async run(): Promise<void> {
    const { signal } = (this.running = new AbortController());
    const { cursor } = this.bookmark;
    this.clearTimer();
    this.publish();
    try {
      for (let more = true; more || this.waiting > 0;) {
        ({ bookmark: this.bookmark, more } = await exchange(this.device, signal));
        this.failure = undefined;
        await this.recount();
      }
      this.lastSyncedAt = this.device.store.now();
      this.quietPolls = this.bookmark.cursor === cursor ? this.quietPolls + 1 : 0;
    } catch (error) {
      const code = error instanceof ApiError ? error.code : 'server_error';
      if (!signal.aborted) this.failure = { code, count: (this.failure?.count ?? 0) + 1 };
      throw error;
    } finally {
      this.running = undefined;
      this.publish();
      this.planNextRun();
    }
  }

  private planNextRun(): void {
    if (this.failure?.code === 'signed_out') return;
    if (!this.visible && this.waiting === 0) return;
    const { failure, quietPolls } = this;
    this.runIn(failure ? delayAfterFailures(failure.count) : delayAfterQuietPolls(quietPolls));
  }

  private async onWrite(tables: ReadonlySet<DeviceTable>): Promise<void> {
    if (!tables.has('outbox') && !tables.has('refusal')) return;
    await this.recount();
    if (this.waiting === 0 || this.running) return;
    // New work does not cut a backoff short.
    if (this.failure && (this.timer || this.failure.code === 'signed_out')) return;
    this.runIn(this.visible ? delayAfterChange(tables) : 0);
  }

  private wake(): void {
    this.quietPolls = 0;
    if (this.started && this.online) this.syncNow().catch(ignore);
  }

  /** Never puts off a run that was planned with a delay as short. */
  private runIn(delay: number): void {
    if (!this.started || !this.online || (this.timer && this.timer.delay <= delay)) return;
    this.clearTimer();
    this.timer = { delay, handle: setTimeout(() => void this.syncNow().catch(ignore), delay) };
  }

  private clearTimer(): void {
    clearTimeout(this.timer?.handle);
    this.timer = undefined;
  }

  private publish(): void {
    this.feed.publish(this.snapshot());
  }

  private snapshot(): SyncStatus {
    const { waiting, refused, lastSyncedAt } = this;
    const { pull } = this.bookmark;
    const progress = pull && Math.min(pull.done / Math.max(pull.total, 1), 1);
    return { state: this.state(), waiting, refused, progress, lastSyncedAt };
  }

  private state(): SyncStatus['state'] {
    if (this.device.userId === null) return 'local';
    if (this.failure?.code === 'signed_out') return 'signedOut';
    if (!this.online || this.failure?.code === 'unreachable') return 'offline';
    if (this.failure) return 'waiting';
    // A poll that finds nothing does not show.
    const behind = this.bookmark.pull !== undefined || this.lastSyncedAt === null;
    if (this.waiting === 0) return behind ? 'syncing' : 'synced';
    return this.running ? 'syncing' : 'waiting';
  }
}
