export interface ClosingWatcher {
  /** True makes the browser ask before it closes or reloads the page. */
  wouldLoseWork: () => boolean;
  onClose: () => void;
}

export const watchPageClosing = (_watcher: ClosingWatcher) => () => {};
