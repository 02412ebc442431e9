import { ModelError, type TextModel } from '../text-model/text-model';
import type { CardRequest } from './prompts';
import { readCards, type WrittenSides } from './read-reply';

async function askOnce(model: TextModel, request: CardRequest, signal?: AbortSignal) {
  let streamed = '';
  try {
    const reply = await model.complete({
      ...request,
      purpose: 'generate',
      signal,
      onText: (piece) => (streamed += piece),
    });
    return readCards(reply.text);
  } catch (error) {
    const finished = readCards(streamed);
    if (error instanceof ModelError && finished.length > 0) return finished;
    throw error;
  }
}

/** A failed call keeps the cards that it finished. With none, it is tried once more. */
export async function askModel(
  model: TextModel,
  request: CardRequest,
  signal?: AbortSignal,
): Promise<WrittenSides[]> {
  try {
    return await askOnce(model, request, signal);
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    return askOnce(model, request, signal);
  }
}
