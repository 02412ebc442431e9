import type { ChildProcess } from 'node:child_process';
import { MINUTE, SECOND } from '@flashcard-quiz/core/time';
import type { Logger } from 'pino';
import { forkTypeScript } from '../../process/fork-typescript';
import type { Prompt } from '../engine';
import { ModelError } from '../text-model';
import type { FromChild, LocalSettings, ToChild } from './messages';

const CHILD_SCRIPT = new URL('./child.ts', import.meta.url);

/** How long the child may keep silent at each stage, and what the silence means. */
const PATIENCE = {
  loading: { ms: 5 * MINUTE, cause: 'it did not load within 5 minutes' },
  // The downloader itself would retry a dead connection for over ten minutes.
  downloading: { ms: 20 * SECOND, cause: 'its download got no data for 20 seconds' },
  stopping: { ms: 10 * SECOND, cause: 'its process was stuck' },
};

interface Run {
  onText(piece: string): void;
  resolve(result: { cutOff: boolean }): void;
  reject(error: Error): void;
}

/** One child process, from its start to its end. It is killed when it fails or hangs. */
export class ModelProcess {
  /** Resolves to the cause once the process is gone. */
  readonly ended: Promise<string>;
  private readonly child: ChildProcess;
  private currentRun?: Run;
  private watchdog?: NodeJS.Timeout;
  private endCause?: string;

  constructor(
    settings: LocalSettings,
    private readonly log: Logger,
    onMessage: (message: FromChild) => void,
  ) {
    this.child = forkTypeScript(CHILD_SCRIPT, { stdio: ['ignore', 'pipe', 'pipe', 'ipc'] });
    for (const output of [this.child.stdout, this.child.stderr]) {
      output?.on('data', (data) => log.debug(`llama.cpp: ${String(data).trim()}`));
    }
    this.child.on('message', (message: FromChild) => {
      if (this.endCause !== undefined) return;
      this.receive(message);
      onMessage(message);
    });
    this.ended = new Promise<string>((resolve) => {
      this.child.on('exit', (code, signal) => resolve(`its process ended with ${signal ?? code}`));
      this.child.on('error', (error) => resolve(error.message));
    }).then((cause) => this.finish(cause));

    this.watch('loading');
    this.send({ type: 'load', settings });
  }

  get pid() {
    return this.child.pid;
  }

  async run(prompt: Prompt, signal: AbortSignal, onText: Run['onText']) {
    const stop = () => {
      this.send({ type: 'stop' });
      this.watch('stopping');
    };
    signal.addEventListener('abort', stop);
    try {
      return await new Promise<{ cutOff: boolean }>((resolve, reject) => {
        this.currentRun = { onText, resolve, reject };
        this.send({ type: 'run', prompt });
      });
    } finally {
      signal.removeEventListener('abort', stop);
      clearTimeout(this.watchdog);
      this.currentRun = undefined;
    }
  }

  kill(cause: string): void {
    this.endCause ??= cause;
    this.child.kill('SIGKILL');
  }

  private receive(message: FromChild) {
    switch (message.type) {
      case 'downloading':
      case 'loading':
        return this.watch(message.type);
      case 'ready':
        return clearTimeout(this.watchdog);
      case 'failed':
        return this.kill(message.cause);
      case 'text':
        return this.currentRun?.onText(message.piece);
      case 'done':
        return this.currentRun?.resolve({ cutOff: message.cutOff });
      case 'refused':
        this.log.warn(`The AI model refused a call: ${message.cause}.`);
        return this.currentRun?.reject(new ModelError('unavailable', { cause: message.cause }));
    }
  }

  private finish(exitCause: string): string {
    const cause = this.endCause ?? exitCause;
    this.kill(cause);
    clearTimeout(this.watchdog);
    this.currentRun?.reject(new ModelError('unavailable', { cause }));
    return cause;
  }

  private watch(stage: keyof typeof PATIENCE) {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => this.kill(PATIENCE[stage].cause), PATIENCE[stage].ms);
  }

  private send(message: ToChild) {
    // A send fails only when the child is gone, and its exit tells why.
    this.child.send(message, () => undefined);
  }
}
