import type { KeyHandlers } from './key-handlers';

/** Keyboard shortcuts exist on the website only. */
export function useKeys(_handlers: KeyHandlers): void {}
