import { type Clock, SECOND } from '@flashcard-quiz/core/time';
import { CallQueue } from './call-queue';
import type { Engine, Prompt } from './engine';
import { CALL_DEADLINE } from './prompt-budget';
import { breakSpecialTokens, removeTokenBreaks } from './special-tokens';
import { ModelError, type ModelReply, type ModelRequest, type TextModel } from './text-model';

/** A reply that has been silent for longer than this at the deadline has stalled. */
const LONGEST_PAUSE = 5 * SECOND;

/** Gives an engine the queue and the deadline that callers of `TextModel` rely on. */
export class QueuedModel implements TextModel {
  private readonly queue: CallQueue;
  private readonly openCalls = new Set<AbortController>();
  private isClosed = false;

  constructor(
    private readonly engine: Engine,
    private readonly clock: Clock = () => performance.now(),
  ) {
    this.queue = new CallQueue(engine.concurrency, clock);
  }

  status() {
    return this.isClosed ? { state: 'unavailable' as const } : this.engine.status();
  }

  promptBudgetChars() {
    return this.engine.promptBudgetChars();
  }

  async complete(request: ModelRequest): Promise<ModelReply> {
    request.signal?.throwIfAborted();
    const { state, downloaded } = this.status();
    if (state === 'unavailable' || downloaded !== undefined) throw new ModelError('unavailable');

    const call = new AbortController();
    const passOnAbort = () => call.abort(request.signal?.reason);
    request.signal?.addEventListener('abort', passOnAbort);
    this.openCalls.add(call);
    try {
      const releaseSlot = await this.queue.takeSlot(request.purpose, call.signal);
      return await this.runToDeadline(request, call, releaseSlot);
    } finally {
      request.signal?.removeEventListener('abort', passOnAbort);
      this.openCalls.delete(call);
    }
  }

  async close() {
    this.isClosed = true;
    for (const call of this.openCalls) call.abort(new ModelError('unavailable'));
    await this.engine.close();
  }

  /** Answers the caller at once on an abort, but holds the slot until the engine is free. */
  private runToDeadline(request: ModelRequest, call: AbortController, releaseSlot: () => void) {
    if (call.signal.aborted) releaseSlot();
    call.signal.throwIfAborted();

    let text = '';
    let lastPieceAt = -Infinity;
    const onText = (rawPiece: string) => {
      const piece = removeTokenBreaks(rawPiece);
      if (call.signal.aborted || piece === '') return;
      text += piece;
      lastPieceAt = this.clock();
      try {
        request.onText?.(piece);
      } catch (error) {
        call.abort(error);
      }
    };

    return new Promise<ModelReply>((resolve, reject) => {
      const deadline = setTimeout(() => {
        const isFlowing = this.clock() - lastPieceAt <= LONGEST_PAUSE;
        if (request.purpose === 'tutor' && isFlowing) resolve({ text, cutOff: true });
        call.abort(new ModelError('timeout'));
      }, CALL_DEADLINE);
      call.signal.addEventListener('abort', () => reject(call.signal.reason as Error));

      void this.engine
        .run(toPrompt(request), call.signal, onText)
        .then(({ cutOff }) => resolve({ text, cutOff }), reject)
        .finally(() => {
          clearTimeout(deadline);
          releaseSlot();
        });
    });
  }
}

function toPrompt(request: ModelRequest): Prompt {
  const { purpose, messages, maxTokens, temperature = 0, jsonSchema } = request;
  return {
    purpose,
    messages: messages.map(({ role, text }) => ({ role, text: breakSpecialTokens(text) })),
    maxTokens,
    temperature,
    jsonSchema,
  };
}
