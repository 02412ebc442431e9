import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import type { Logger } from 'pino';
import { LocalEngine } from './local/local-engine';
import { QueuedModel } from './queued-model';
import { RemoteEngine } from './remote/remote-engine';
import { ModelError, type TextModel } from './text-model';

const DEFAULT_MODEL = 'hf:google/gemma-4-E2B-it-qat-q4_0-gguf/gemma-4-E2B_q4_0-it.gguf';

interface TextModelOptions {
  /** An `hf:` address, a GGUF path or `none`; with `modelUrl`, the model's name on that server. */
  model?: string;
  /** Base address (`…/v1`) of an OpenAI-compatible server. */
  modelUrl?: string;
  apiKey?: string;
  /** Where a downloaded model is kept. */
  modelsFolder: string;
  threads?: number;
  log: Logger;
}

const NO_MODEL: TextModel = {
  status: () => ({ state: 'unavailable' }),
  promptBudgetChars: () => 0,
  complete: () => Promise.reject(new ModelError('unavailable')),
  close: () => Promise.resolve(),
};

/** Returns at once: the model downloads, loads or is probed in the background. */
export function createTextModel(options: TextModelOptions): TextModel {
  const { model, modelUrl, apiKey, modelsFolder, log } = options;
  if (model === 'none') return NO_MODEL;
  if (modelUrl) return new QueuedModel(new RemoteEngine({ url: modelUrl, model, apiKey, log }));

  const address = model || DEFAULT_MODEL;
  const settings = {
    model: address.startsWith('hf:') ? address : resolve(address),
    modelsFolder: resolve(modelsFolder),
    // One core stays free for the API, and llama.cpp slows badly when its threads must share one.
    threads: options.threads ?? Math.max(1, availableParallelism() - 1),
  };
  return new QueuedModel(new LocalEngine(settings, log));
}
