import { type Clock, MINUTE, SECOND } from '@flashcard-quiz/core/time';
import PQueue from 'p-queue';
import { ModelError, type ModelRequest } from './text-model';

type Purpose = ModelRequest['purpose'];

/**
 * Each purpose has its own places, so neither can crowd the other out. A generation call queues as
 * if it had come a minute later: tutors pass it for that long and no longer.
 */
const RULES = {
  tutor: { placesPerSlot: 8, longestWait: 30 * SECOND, handicap: 0 },
  generate: { placesPerSlot: 16, longestWait: 10 * MINUTE, handicap: MINUTE },
} satisfies Record<Purpose, unknown>;

export class CallQueue {
  private readonly queue: PQueue;
  private readonly waiting = { tutor: 0, generate: 0 };

  constructor(
    concurrency: number,
    private readonly clock: Clock,
  ) {
    this.queue = new PQueue({ concurrency });
  }

  /** Waits for a free slot and returns the function that gives it back. */
  async takeSlot(purpose: Purpose, signal: AbortSignal): Promise<() => void> {
    const { placesPerSlot, longestWait, handicap } = RULES[purpose];
    signal.throwIfAborted();
    if (this.waiting[purpose] >= placesPerSlot * this.queue.concurrency) {
      throw new ModelError('busy');
    }

    return new Promise((resolve, reject) => {
      let isWaiting = true;
      const stopWaiting = () => {
        isWaiting = false;
        this.waiting[purpose] -= 1;
        clearTimeout(timer);
        signal.removeEventListener('abort', onAbort);
      };
      const leave = (reason: Error) => {
        stopWaiting();
        reject(reason);
      };
      const onAbort = () => leave(signal.reason as Error);
      const holdSlot = async () => {
        if (!isWaiting) return;
        stopWaiting();
        await new Promise<void>((release) => resolve(release));
      };

      this.waiting[purpose] += 1;
      const timer = setTimeout(() => leave(new ModelError('busy')), longestWait);
      signal.addEventListener('abort', onAbort);
      void this.queue.add(holdSlot, { priority: -(this.clock() + handicap) });
    });
  }
}
