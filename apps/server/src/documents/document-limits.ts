const MEGABYTE = 1024 * 1024;

export const DOCUMENT_LIMITS = {
  readsAtOnce: 2,
  milliseconds: 60_000,
  heapBytes: 512 * MEGABYTE,
  wasmBytes: 512 * MEGABYTE,
  pages: 2000,
  inflatedBytes: 100 * MEGABYTE,
  xmlDepth: 200,
  characters: 5_000_000,
} as const;
