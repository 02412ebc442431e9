/** Handlers by lower-case `KeyboardEvent.key`, with `mod+` in front for Ctrl or Cmd. */
export type KeyHandlers = Record<string, (() => void) | undefined>;
