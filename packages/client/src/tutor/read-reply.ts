import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { TutorQuestion } from '@flashcard-quiz/core/api/routes/tutor';
import { SECOND } from '@flashcard-quiz/core/time';
import type { Api } from '../api/api-client';

/** Above the server's longest wait and deadline together. A dead connection often just hangs. */
const LONGEST_SILENCE = 75 * SECOND;

export interface Listener {
  /** Stops the reply where it is. */
  signal: AbortSignal;
  onText: (replySoFar: string) => void;
}

/** Gives the reply, or as much of it as came before a stop. Rejects if it was cut short. */
export async function readReply(api: Api, question: TutorQuestion, { signal, onText }: Listener) {
  if (signal.aborted) return '';
  const request = new AbortController();
  const abort = () => request.abort();
  signal.addEventListener('abort', abort);
  let silence = setTimeout(abort, LONGEST_SILENCE);
  let reply = '';

  try {
    const { body } = await api.open('askTutor', question, request.signal);
    if (!body) throw new ApiError('unreachable');
    const reader = body.getReader();
    const decoder = new TextDecoder();
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(abort, LONGEST_SILENCE);
      reply += decoder.decode(piece.value, { stream: true });
      onText(reply);
    }
    // Some versions of fetch end an aborted body as if it were whole.
    if (request.signal.aborted) throw new ApiError('unreachable');
    return reply;
  } catch (cause) {
    if (signal.aborted) return reply;
    throw cause instanceof ApiError ? cause : new ApiError('tutor_cut_off', undefined, { cause });
  } finally {
    clearTimeout(silence);
    signal.removeEventListener('abort', abort);
  }
}
