import type { Run } from '@flashcard-quiz/client/study/run';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { errorMessage } from '@/i18n/error-message';
import { showErrorToast } from '@/platform/toast';

/** Follows a run, and keeps its session in the address so that a reload carries on. */
export function useRun<State extends object>(run: Run<State>) {
  const state = useSyncExternalStore(run.subscribe, run.state);
  const session = state.isSaved ? run.session.id : undefined;
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront && session) router.setParams({ session });
  }, [inFront, session]);
  return state;
}

/** A step that could not be saved has been taken back already. This says so. */
export function reportUnsaved(step: Promise<void>): void {
  step.catch((error: unknown) => showErrorToast(errorMessage(error)));
}
