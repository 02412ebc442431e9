import type * as z from 'zod';

export interface Route<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** `:name` segments are filled from the input. The rest is the query of a GET, or the JSON body. */
  path: string;
  access: 'public' | 'user';
  input: Input;
  output: Output;
  /** Unset, both directions are JSON. An upload sends multipart; a stream replies bit by bit. */
  transport?: 'upload' | 'stream';
  /** For JSON bodies that may be larger than the usual limit. */
  maxBodyBytes?: number;
}

export type RouteTable = Record<string, Route>;
export type InputOf<R extends Route> = z.input<R['input']>;
export type OutputOf<R extends Route> = z.output<R['output']>;
