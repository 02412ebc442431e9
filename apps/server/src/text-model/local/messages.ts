import type { Prompt } from '../engine';

export interface LocalSettings {
  /** An `hf:` address or an absolute path. */
  model: string;
  modelsFolder: string;
  threads: number;
}

/** The child runs one prompt at a time, and ends each with `done` or `refused`. */
export type ToChild =
  { type: 'load'; settings: LocalSettings } | { type: 'run'; prompt: Prompt } | { type: 'stop' };

export type FromChild =
  | { type: 'downloading'; bytes: number; totalBytes: number }
  | { type: 'loading' }
  | { type: 'ready'; contextTokens: number; device: string }
  | { type: 'failed'; cause: string }
  | { type: 'read'; tokens: number; ms: number }
  | { type: 'text'; piece: string }
  | { type: 'done'; cutOff: boolean }
  | { type: 'refused'; cause: string };

export type Report = (message: FromChild) => void;
