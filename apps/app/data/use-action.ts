import type { Client } from '@flashcard-quiz/client/create-client';
import { useMutation } from '@tanstack/react-query';
import { errorMessage } from '@/i18n/error-message';
import { showErrorToast } from '@/platform/toast';
import { useClient } from './client';

/** A write or a request. Its failure is toasted, unless the screen shows `error` itself. */
export function useAction<Result, Input = void>(
  run: (client: Client, input: Input) => Promise<Result>,
  { showsOwnError = false } = {},
) {
  const client = useClient();
  return useMutation({
    mutationFn: (input: Input) => run(client, input),
    onError: showsOwnError ? undefined : (error) => showErrorToast(errorMessage(error)),
  });
}
