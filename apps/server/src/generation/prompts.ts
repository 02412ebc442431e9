import type { Language } from '@flashcard-quiz/core/text/language';
import type { ChatMessage, ModelRequest } from '../text-model/text-model';
import { NOTE_EXAMPLES, type TopicExample } from './examples';
import type { Fact } from './facts';
import { contextFor } from './find-gaps';
import type { Gap } from './gap';
import type { WrittenCard } from './read-reply';

export type CardRequest = Pick<
  ModelRequest,
  'messages' | 'maxTokens' | 'temperature' | 'jsonSchema'
>;

const TOKENS_PER_CARD = 90;

const NOTE_INSTRUCTIONS: Record<Language, string> = {
  en: 'Rewrite the note as one flashcard question that asks for the part in brackets. Keep all of its words and add no facts. If it has no brackets, also copy a short answer from it.',
  fil: 'Rewrite the note as one question in Filipino that asks for the part in brackets. Keep all of its words and add no facts. If it has no brackets, also copy a short answer from it.',
};

const TOPIC_INSTRUCTIONS =
  'You write flashcards for students, in the language of their topic. Each front is one question about a well-known fact. Each back is its answer in one to five words. Write no yes-or-no questions.';

function objectOf(properties: Record<string, unknown>) {
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

const TEXT = { type: 'string' };
// Under a key named "front", a small model tends to write a statement.
const QUESTION = objectOf({ question: TEXT });
export const QUESTION_AND_ANSWER = objectOf({ question: TEXT, answer: TEXT });
const CARD = objectOf({ front: TEXT, back: TEXT });

export function cardsSchema(count: number, card = CARD) {
  return objectOf({ cards: { type: 'array', items: card, minItems: count, maxItems: count } });
}

const noteMessage = (heading: string | undefined, note: string): ChatMessage => ({
  role: 'user',
  text: heading ? `(${heading}) ${note}` : note,
});

/** These question words open a question, wherever their answer stood. */
const OPENS_QUESTION = /^(when|how|why|kailan)$/;

function noteOf({ before, asks, after }: Gap): string {
  // "Ay" follows a subject that comes first; after a question word, Filipino has "ang".
  if (!OPENS_QUESTION.test(asks)) return `${before}[${asks}]${after.replace(/^ ay /, ' ang ')}`;
  return `[${asks}] ${(before + after.replace(/^,? /, '')).trim()}`;
}

/**
 * With a gap, the model never sees the answer and so cannot give it away or alter it.
 * Only the last message differs between facts, so the model reads the rest once.
 */
export function factRequest(fact: Fact, gap: Gap | null): CardRequest {
  const note = gap ? noteOf(gap) : fact.text;
  const heading = gap ? contextFor(gap, fact) : fact.heading;
  return {
    messages: [
      { role: 'system', text: NOTE_INSTRUCTIONS[fact.language] },
      ...NOTE_EXAMPLES[fact.language].flatMap(({ heading, note, card }): ChatMessage[] => [
        noteMessage(heading, note),
        { role: 'assistant', text: JSON.stringify(card) },
      ]),
      noteMessage(heading, note),
    ],
    maxTokens: TOKENS_PER_CARD,
    temperature: 0,
    jsonSchema: gap ? QUESTION : QUESTION_AND_ANSWER,
  };
}

function topicMessage(topic: string, made: readonly WrittenCard[], count: number): ChatMessage {
  const asked = made.map((card) => `\n- ${card.front}`).join('');
  const text = `Topic: ${topic}${asked && `\nAlready asked:${asked}`}\nWrite ${count} new flashcards.`;
  return { role: 'user', text };
}

export function topicRequest(
  topic: string,
  example: TopicExample,
  made: readonly WrittenCard[],
  count: number,
): CardRequest {
  return {
    messages: [
      { role: 'system', text: TOPIC_INSTRUCTIONS },
      topicMessage(example.topic, [], example.cards.length),
      { role: 'assistant', text: JSON.stringify({ cards: example.cards }) },
      topicMessage(topic, made, count),
    ],
    maxTokens: count * TOKENS_PER_CARD,
    temperature: 0.5,
    jsonSchema: cardsSchema(count),
  };
}
