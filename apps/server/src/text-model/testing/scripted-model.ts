import { setTimeout as sleep } from 'node:timers/promises';
import {
  ModelError,
  type ModelReply,
  type ModelRequest,
  type ModelStatus,
  type TextModel,
} from '../text-model';

type Reply = string | ModelReply;
type Script = (request: ModelRequest, callIndex: number) => Reply | Promise<Reply>;

/** A `TextModel` for tests. Its fields can be changed at any time. */
export class ScriptedModel implements TextModel {
  readonly calls: ModelRequest[] = [];
  state: ModelStatus['state'] = 'ready';
  downloaded?: number;
  budgetChars = 16_000;
  /** The pause before each streamed word. */
  pieceDelayMs = 0;
  /** Fails every call, after streaming `failAfterPieces` words. */
  failure?: ModelError['reason'];
  failAfterPieces = 0;

  /** The script may throw, or return a promise that the test settles when it likes. */
  constructor(public script: Script = () => 'A scripted reply.') {}

  status(): ModelStatus {
    return { state: this.state, downloaded: this.downloaded };
  }

  promptBudgetChars() {
    return this.budgetChars;
  }

  async complete(request: ModelRequest): Promise<ModelReply> {
    const { signal } = request;
    signal?.throwIfAborted();
    const callIndex = this.calls.push(request) - 1;
    if (this.state !== 'ready') throw new ModelError('unavailable');

    const scripted = await unlessAborted(this.script(request, callIndex), signal);
    const reply = typeof scripted === 'string' ? { text: scripted, cutOff: false } : scripted;
    const { failure } = this;
    const pieces = reply.text.match(/\s*\S+|\s+/g) ?? [];
    for (const piece of failure ? pieces.slice(0, this.failAfterPieces) : pieces) {
      await unlessAborted(this.pieceDelayMs > 0 && sleep(this.pieceDelayMs), signal);
      request.onText?.(piece);
    }
    if (failure) throw new ModelError(failure);
    return reply;
  }

  async close() {
    this.state = 'unavailable';
  }
}

function unlessAborted<T>(work: T | Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const onAbort = () => reject(signal?.reason);
    signal?.addEventListener('abort', onAbort);
    Promise.resolve(work)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', onAbort));
  });
}
