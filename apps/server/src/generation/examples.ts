import type { Language } from '@flashcard-quiz/core/text/language';
import type { WrittenCard } from './read-reply';

interface Example {
  heading?: string;
  note: string;
  card: { question: string; answer?: string };
}

/** On subjects that few students take, so that a copy of one is easy to tell from a real card. */
export const NOTE_EXAMPLES: Record<Language, Example[]> = {
  en: [
    {
      note: 'If magma cools slowly underground, it forms [what]',
      card: { question: 'If magma cools slowly underground, what does it form?' },
    },
    {
      note: '[when] Gutenberg built the first printing press in Mainz',
      card: { question: 'When did Gutenberg build the first printing press in Mainz?' },
    },
    {
      heading: 'State capitals',
      note: 'Ohio: Columbus',
      card: { question: 'Which city is the capital of Ohio?', answer: 'Columbus' },
    },
    {
      note: 'in spring, a queen lays [how many] eggs a day',
      card: { question: 'In spring, how many eggs does a queen lay a day?' },
    },
    {
      heading: 'Glass',
      note: '[what] is Melting point',
      card: { question: 'What is the melting point of glass?' },
    },
    {
      note: '[what] keep the soil loose and rich in nutrients',
      card: { question: 'What keeps the soil loose and rich in nutrients?' },
    },
    {
      note: 'bread dough is softened with [what]',
      card: { question: 'What is bread dough softened with?' },
    },
    {
      note: '[what] is the term for speed at which a piece is played',
      card: { question: 'What is the term for the speed at which a piece is played?' },
    },
  ],
  fil: [
    {
      note: '[ano] ang kasangkapang sumusukat sa presyon ng hangin',
      card: { question: 'Ano ang kasangkapang sumusukat sa presyon ng hangin?' },
    },
    {
      heading: 'Mga kabisera',
      note: 'Hapon: Tokyo',
      card: { question: 'Anong lungsod ang kabisera ng Hapon?', answer: 'Tokyo' },
    },
    {
      note: '[kailan] ginawa ni Gutenberg ang unang limbagan',
      card: { question: 'Kailan ginawa ni Gutenberg ang unang limbagan?' },
    },
    {
      note: '[sino] ang lumikha ng biyolin',
      card: { question: 'Sino ang lumikha ng biyolin?' },
    },
    {
      note: '[ano] ang tawag sa bilis ng tugtog',
      card: { question: 'Ano ang tawag sa bilis ng tugtog?' },
    },
  ],
};

export interface TopicExample {
  topic: string;
  cards: WrittenCard[];
}

export const TOPIC_EXAMPLES: Record<Language, TopicExample> = {
  en: {
    topic: 'Beekeeping',
    cards: [
      { front: 'Which bee lays all the eggs in a hive?', back: 'The queen' },
      { front: 'What do bees collect to make honey?', back: 'Nectar' },
      { front: 'How many sides does a honeycomb cell have?', back: 'Six' },
    ],
  },
  fil: {
    topic: 'Pag-aalaga ng mga bubuyog',
    cards: [
      { front: 'Aling bubuyog ang nangingitlog sa pugad?', back: 'Ang reyna' },
      { front: 'Ano ang iniipon ng mga bubuyog upang gawing pulot?', back: 'Nektar' },
      { front: 'Ilan ang pakpak ng bubuyog?', back: 'Apat' },
    ],
  },
};
