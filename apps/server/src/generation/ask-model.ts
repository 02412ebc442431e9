import { type ChatMessage, ModelError, type TextModel } from '../text-model/text-model';
import { cardsSchema } from './prompts';
import { readCards, type WrittenCard } from './read-reply';

const TOKENS_PER_CARD = 90;

export interface CardRequest {
  messages: ChatMessage[];
  count: number;
  temperature: number;
}

async function askOnce(model: TextModel, request: CardRequest, signal?: AbortSignal) {
  const { messages, count, temperature } = request;
  let streamed = '';
  try {
    const reply = await model.complete({
      purpose: 'generate',
      messages,
      temperature,
      maxTokens: count * TOKENS_PER_CARD,
      jsonSchema: cardsSchema(count),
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
): Promise<WrittenCard[]> {
  try {
    return await askOnce(model, request, signal);
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    return askOnce(model, request, signal);
  }
}
