import type { Language } from '@flashcard-quiz/core/text/language';
import type { ChatMessage } from '../text-model/text-model';
import type { Fact } from './facts';
import type { WrittenCard } from './read-reply';

interface Example extends WrittenCard {
  heading: string;
  text: string;
}

const FACT_INSTRUCTIONS: Record<Language, string> = {
  en: "Turn the student's note into one flashcard. The front is a question that reuses the note's own words and makes sense alone. The back is the short part of the note that the question leaves out.",
  fil: 'Gawing isang flashcard sa Filipino ang tala. Ang front ay tanong na gumagamit ng mga salita ng tala at nauunawaan nang mag-isa. Ang back ay ang maikling bahagi ng tala na sumasagot dito.',
};

const EXAMPLES: Record<Language, Example[]> = {
  en: [
    {
      heading: 'Weather',
      text: 'A barometer is an instrument that measures air pressure.',
      front: 'Which instrument measures air pressure?',
      back: 'A barometer',
    },
    {
      heading: 'Printing',
      text: 'In Mainz, Johannes Gutenberg built the first printing press, which made books cheap.',
      front: 'Who built the first printing press in Mainz?',
      back: 'Johannes Gutenberg',
    },
    {
      heading: 'Music',
      text: 'tempo: the speed at which a piece is played',
      front: 'What is the term for the speed at which a piece is played?',
      back: 'tempo',
    },
    {
      heading: 'Bees',
      text: 'a queen bee lays about 1,500 eggs a day',
      front: 'How many eggs does a queen bee lay a day?',
      back: 'about 1,500',
    },
    {
      heading: 'Rocks',
      text: 'If magma cools slowly underground, it forms granite.',
      front: 'What does magma form if it cools slowly underground?',
      back: 'granite',
    },
  ],
  fil: [
    {
      heading: 'Panahon',
      text: 'Ang barometro ay kasangkapang sumusukat sa presyon ng hangin.',
      front: 'Ano ang kasangkapang sumusukat sa presyon ng hangin?',
      back: 'barometro',
    },
    {
      heading: 'Paglilimbag',
      text: 'Si Johannes Gutenberg ang gumawa ng unang limbagan.',
      front: 'Sino ang gumawa ng unang limbagan?',
      back: 'Johannes Gutenberg',
    },
    {
      heading: 'Musika',
      text: 'tempo: bilis o bagal ng tugtog',
      front: 'Ano ang tawag sa bilis o bagal ng tugtog?',
      back: 'tempo',
    },
  ],
};

const noteOf = ({ heading, text }: Pick<Fact, 'heading' | 'text'>) =>
  heading ? `Topic: ${heading}\nNote: ${text}` : `Note: ${text}`;

/** Only the last message differs between facts, so the model reads the rest once. */
export function factPrompt(fact: Fact): ChatMessage[] {
  return [
    { role: 'system', text: FACT_INSTRUCTIONS[fact.language] },
    ...EXAMPLES[fact.language].flatMap(({ front, back, ...note }): ChatMessage[] => [
      { role: 'user', text: noteOf(note) },
      { role: 'assistant', text: JSON.stringify({ cards: [{ front, back }] }) },
    ]),
    { role: 'user', text: noteOf(fact) },
  ];
}

export function topicPrompt(topic: string, made: WrittenCard[], count: number): ChatMessage[] {
  const asked = made.map((card) => `\n- ${card.front}`).join('');
  return [
    {
      role: 'system',
      text: 'You write flashcards for students, in the language of their topic. Each front is one question about a well-known fact. Each back is its answer in one to five words. Write no yes-or-no questions.',
    },
    {
      role: 'user',
      text: `Topic: ${topic}${asked && `\nAlready asked:${asked}`}\nWrite ${count} new flashcards.`,
    },
  ];
}

export function cardsSchema(count: number) {
  const card = {
    type: 'object',
    properties: { front: { type: 'string' }, back: { type: 'string' } },
    required: ['front', 'back'],
    additionalProperties: false,
  };
  return {
    type: 'object',
    properties: { cards: { type: 'array', items: card, minItems: count, maxItems: count } },
    required: ['cards'],
    additionalProperties: false,
  };
}
