import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { Response } from 'express';

/** Aborts when the connection closes, with a reason that is not logged as the server's fault. */
export function whenCallerGoes(response: Response): AbortSignal {
  const gone = new AbortController();
  const abort = () => gone.abort(new ApiError('invalid_input', 'The request was abandoned.'));
  if (response.destroyed) abort();
  response.once('close', abort);
  return gone.signal;
}
