import type { Device } from '../device';
import type { DeviceTable } from '../store/schema';
import type { Writer } from '../store/writer';
import type { Session } from './sessions';
import { earnToday } from './study-days';

export interface Progress {
  /** The session has a record, so its id can be returned to. */
  isSaved: boolean;
  /** The streak, once this run has made today count. */
  earnedStreak: number | null;
}

/** Writes one step, and says whether the session's work is now enough for a studied day. */
type Step = (writer: Writer) => Promise<boolean>;

const WATCHED: DeviceTable[] = ['deck', 'card', 'review'];

/**
 * A sitting of flashcards or a quiz. A step shows at once and is written behind, in order. The
 * database stays the truth: the state is read again after a failed write or a change from elsewhere.
 */
export abstract class Run<State extends object> {
  private readonly listeners = new Set<() => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private unwritten = 0;
  private isStale = false;
  private isRefreshQueued = false;
  private isCommitting = false;
  private current: State & Progress;

  constructor(
    protected readonly device: Device,
    readonly session: Session,
    state: State,
    isSaved: boolean,
  ) {
    this.current = { ...state, isSaved, earnedStreak: null };
  }

  protected abstract read(): Promise<Partial<State>>;

  /** Whether the part of the session that is held in memory is running out. */
  protected isRunningLow(): boolean {
    return false;
  }

  readonly state = (): State & Progress => this.current;

  /** Follows edits and sync for as long as someone listens. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    const stopWatching = this.device.store.subscribe((tables) => {
      if (this.isCommitting) return;
      if (WATCHED.some((table) => tables.has(table))) this.refresh();
    });
    return () => {
      this.listeners.delete(listener);
      stopWatching();
    };
  };

  /** Resolves when everything so far is written and read back. */
  async settled(): Promise<void> {
    for (let seen; seen !== this.queue;) await (seen = this.queue);
  }

  /** Rejects when the write fails, with the step already taken back. */
  protected perform(change: Partial<State>, step: Step): Promise<void> {
    const before = this.current;
    this.show(change);
    this.unwritten++;

    const written = this.queue.then(async () => {
      try {
        const streak = await this.write(step);
        if (streak !== null || !this.current.isSaved) {
          this.show({ isSaved: true, earnedStreak: streak ?? this.current.earnedStreak });
        }
      } catch (error) {
        const { isSaved, earnedStreak } = this.current;
        this.show({ ...before, isSaved, earnedStreak });
        this.isStale = true;
        throw error;
      } finally {
        this.unwritten--;
        if (this.isStale || this.isRunningLow()) this.refresh();
      }
    });
    this.queue = written.catch(() => {});
    return written;
  }

  protected show(change: Partial<State> | Partial<Progress>): void {
    this.current = { ...this.current, ...change };
    for (const listener of this.listeners) listener();
  }

  protected refresh(): void {
    this.isStale = true;
    if (this.isRefreshQueued) return;
    this.isRefreshQueued = true;
    this.queue = this.queue.then(async () => {
      this.isRefreshQueued = false;
      // A failed read leaves the state stale, and the next step tries again.
      const state = this.unwritten === 0 && (await this.read().catch(() => null));
      // What was read lacks any step taken meanwhile. That step asks again when it is written.
      if (!state || this.unwritten > 0) return;
      this.isStale = false;
      this.show(state);
    });
  }

  private write(step: Step): Promise<number | null> {
    return this.device.store
      .write(async (writer) => {
        const streak = (await step(writer)) ? await earnToday(this.device, writer) : null;
        this.isCommitting = true;
        return streak;
      })
      .finally(() => (this.isCommitting = false));
  }
}
