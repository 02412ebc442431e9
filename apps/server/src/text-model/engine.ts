import type { ModelRequest, TextModel } from './text-model';

export type Prompt = Omit<ModelRequest, 'signal' | 'onText'> & { temperature: number };

/** Runs prompts. Queueing and deadlines are added around it by `queued-model.ts`. */
export interface Engine extends Omit<TextModel, 'complete'> {
  /** How many prompts it runs at once. */
  concurrency: number;
  /** Settles only when the engine is free again, which can be a while after an abort. */
  run(
    prompt: Prompt,
    signal: AbortSignal,
    onText: (piece: string) => void,
  ): Promise<{ cutOff: boolean }>;
}
