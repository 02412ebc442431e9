import { EventEmitter, once } from 'node:events';
import { MINUTE, SECOND } from '@flashcard-quiz/core/time';
import type { Logger } from 'pino';
import type { Engine, Prompt } from '../engine';
import { PromptBudget } from '../prompt-budget';
import { ModelError, type ModelStatus } from '../text-model';
import type { FromChild, LocalSettings } from './messages';
import { ModelProcess } from './model-process';

const FIRST_RETRY_DELAY = 5 * SECOND;
const LONGEST_RETRY_DELAY = 15 * MINUTE;
/** A process that ends more often than this, with no reply between, is restarted with delays. */
const PROMPT_RESTARTS = 2;

/** Keeps one model process running on this machine. */
export class LocalEngine implements Engine {
  /** Batching gains little on a CPU, and would slow the reply that a student is waiting for. */
  readonly concurrency = 1;
  private readonly budget = new PromptBudget();
  private readonly events = new EventEmitter();
  private process: ModelProcess;
  private current: ModelStatus = { state: 'loading' };
  private failures = 0;
  private loggedCause?: string;
  private loggedTenth = -1;
  private retry?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly settings: LocalSettings,
    private readonly log: Logger,
  ) {
    this.process = this.start();
  }

  status() {
    return this.current;
  }

  promptBudgetChars() {
    return this.budget.chars();
  }

  async run(prompt: Prompt, signal: AbortSignal, onText: (piece: string) => void) {
    while (this.current.state === 'loading' && this.current.downloaded === undefined) {
      await once(this.events, 'status', { signal });
    }
    signal.throwIfAborted();
    if (this.current.state !== 'ready') throw new ModelError('unavailable');
    return this.process.run(prompt, signal, onText);
  }

  async close() {
    this.isClosed = true;
    clearTimeout(this.retry);
    this.process.kill('the server is stopping');
    await this.process.ended;
  }

  private start(): ModelProcess {
    const process = new ModelProcess(this.settings, this.log, (message) => this.receive(message));
    void process.ended.then((cause) => this.replace(cause));
    return process;
  }

  private receive(message: FromChild) {
    switch (message.type) {
      case 'downloading':
        return this.showDownload(message.bytes, message.totalBytes);
      case 'loading':
        // A retry stays "unavailable" until it gets further than the attempt before it.
        if (this.current.state === 'loading') this.setStatus({ state: 'loading' });
        return;
      case 'read':
        this.log.debug(message, 'The AI model read a prompt.');
        return this.budget.record(message.tokens, message.ms);
      case 'ready':
        this.budget.contextTokens = message.contextTokens;
        this.loggedCause = undefined;
        this.log.info(
          { modelPid: this.process.pid },
          `The AI model is ready on ${message.device}.`,
        );
        return this.setStatus({ state: 'ready' });
      case 'done':
        this.failures = 0;
    }
  }

  private showDownload(bytes: number, totalBytes: number) {
    if (totalBytes === 0) {
      if (this.current.state === 'loading') this.setStatus({ state: 'loading', downloaded: 0 });
      return;
    }
    const downloaded = bytes / totalBytes;
    this.setStatus({ state: 'loading', downloaded });

    const tenth = Math.floor(downloaded * 10);
    if (tenth <= this.loggedTenth) return;
    this.loggedTenth = tenth;
    this.failures = 0;
    const size = `${(totalBytes / 1e9).toFixed(2)} GB`;
    this.log.info(`Downloading the AI model: ${Math.floor(downloaded * 100)}% of ${size}.`);
  }

  private replace(cause: string) {
    if (this.isClosed) return this.setStatus({ state: 'unavailable' });
    this.failures += 1;

    if (this.current.state === 'ready' && this.failures <= PROMPT_RESTARTS) {
      this.log.warn(`Restarting the AI model: ${cause}.`);
      this.setStatus({ state: 'loading' });
      this.process = this.start();
      return;
    }

    if (cause !== this.loggedCause) {
      this.log.warn(
        `The AI model is unavailable: ${cause}. The rest of the app works, and the server will try again.`,
      );
    }
    this.loggedCause = cause;
    this.setStatus({ state: 'unavailable' });
    const delay = Math.min(FIRST_RETRY_DELAY * 3 ** (this.failures - 1), LONGEST_RETRY_DELAY);
    this.retry = setTimeout(() => (this.process = this.start()), delay);
  }

  private setStatus(status: ModelStatus) {
    this.current = status;
    this.events.emit('status');
  }
}
