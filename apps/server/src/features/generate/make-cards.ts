import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { GenerateRequest } from '@flashcard-quiz/core/generation/generate-request';
import { LIMITS } from '@flashcard-quiz/core/limits';
import type { Db } from '../../db/schema';
import { generateCards, type GenerateOptions } from '../../generation/generate-cards';
import { ModelError, type TextModel } from '../../text-model/text-model';
import { readFilePages } from '../files/file-pages';

export const isUsefulDeck = (cards: unknown[]) => cards.length >= LIMITS.aiCards.fewestUseful;

export function requireReadyModel(model: TextModel) {
  const { state } = model.status();
  if (state === 'loading') throw new ApiError('model_loading');
  if (state === 'unavailable') throw new ApiError('model_unavailable');
}

export async function readSource(
  db: Db,
  userId: string,
  request: GenerateRequest,
): Promise<GenerateOptions['source']> {
  if (request.source === 'topic') return { kind: 'topic', topic: request.text };
  if (request.source === 'notes') {
    return { kind: 'pages', pages: [{ number: null, text: request.text }] };
  }
  return { kind: 'pages', pages: await readFilePages(db, userId, request) };
}

/** A deck that is worth a use, or else an `ApiError` that says why there is none. */
export async function makeCards(options: GenerateOptions) {
  const cards = await generateCards(options).catch((cause: unknown) => {
    if (!(cause instanceof ModelError)) throw cause;
    const code = cause.reason === 'unavailable' ? 'model_unavailable' : 'model_busy';
    throw new ApiError(code, undefined, { cause });
  });
  if (!isUsefulDeck(cards)) throw new ApiError('too_few_cards');
  return cards;
}
