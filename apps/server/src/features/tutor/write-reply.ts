import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { toStorable } from '@flashcard-quiz/core/text/storable';
import { ModelError, type TextModel } from '../../text-model/text-model';
import { createHintGuard } from './hint-guard';
import { buildPrompt, type TutorContext } from './prompt';
import type { TutorCard } from './relevant-cards';

const MAX_TOKENS = { hint: 100, other: 400 };
const TEMPERATURE = 0.3;

interface Options {
  context: TutorContext;
  secretCards: TutorCard[];
  /** The student's stop. It ends the reply where it is, and is no failure. */
  signal: AbortSignal;
  onText: (piece: string) => void;
}

/** Gives exactly the text that was passed to `onText`, which is none after an early stop. */
export async function writeReply(model: TextModel, options: Options): Promise<string> {
  const { context, secretCards, signal, onText } = options;
  const guard = createHintGuard(secretCards);
  let reply = '';

  function send(text: string) {
    const clean = toStorable(text.slice(0, LIMITS.tutorReply - reply.length));
    const piece = reply ? clean : clean.trimStart();
    if (!piece || signal.aborted) return;
    reply += piece;
    onText(piece);
  }

  try {
    const { cutOff } = await model.complete({
      purpose: 'tutor',
      messages: buildPrompt(context, model.promptBudgetChars()),
      maxTokens: context.intent === 'hint' ? MAX_TOKENS.hint : MAX_TOKENS.other,
      temperature: TEMPERATURE,
      signal,
      onText: (piece) => send(guard.push(toStorable(piece))),
    });
    send(guard.end());
    if (cutOff && reply) send('…');
  } catch (error) {
    if (signal.aborted) return reply;
    if (!(error instanceof ModelError)) throw error;
    throw new ApiError(error.reason === 'unavailable' ? 'tutor_unavailable' : 'tutor_busy');
  }
  if (!reply && !signal.aborted) throw new ApiError('tutor_busy');
  return reply;
}
