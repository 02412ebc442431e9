import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { hasHigherMaths } from '@flashcard-quiz/core/quick-cards/phrases';
import {
  detectLanguage,
  isStopWord,
  type Language,
  wordsOf,
} from '@flashcard-quiz/core/text/language';
import { type Passage, readPassages } from './passages';
import { termsOf, wordCount } from './terms';

export interface Fact extends Passage {
  language: Language;
  /** Higher for what a teacher would more likely ask. Only the order matters. */
  worth: number;
}

const SMALL_PRINT =
  /https?:|www\.|\S@\S|©|(\. ?){4}|\b(copyright|all rights reserved|creative commons|isbn|doi|et al|office hours|deadline|due (on|by|date)|these materials)\b/i;
const POINTS_AT_THE_DOCUMENT =
  /\b(figure|fig\.|table|slide|chapter|equation|exercise) \(?\d|\b(this|next|previous|last) (slide|chapter|section|lecture|lesson|module|course|week|paper|book)\b|\b(shown|see) (above|below|here)\b|\b(above|below)[.,)]/i;
const INSTRUCTION =
  /^(let|suppose|consider|assume|recall|find|show|prove|calculate|explain|describe|discuss|identify|list|write|read|see|submit|bring|please|try|imagine)\b/i;

const SIGNALS: [RegExp, number][] = [
  [/^(\S+ ){1,5}(is|are) (a|an|the) |\b(called|known as|defined as|refers to|means)\b/i, 2],
  [/^Ang (\S+ ){1,4}ay |\b(tinatawag|tumutukoy|tawag)\b/, 2],
  [/^(\S+ ){0,5}\S+(:| [-–—=]) \S/, 2],
  [/\b(1[0-9]|20)\d\d\b|\d ?(%|°)/, 0.5],
  [/\b(causes?|produces?|prevents?|consists? of|contains?|controls?|measures?|because)\b/i, 1],
  [/\b(it|they|he|she|this|these|those|such|that is|ito|siya|sila|niya|nila|iyon)\b/i, -1.5],
  [/^(it|its|they|their|he|his|she|her|this|that|these|those|here|ito|siya|sila)\b/i, -3],
  [/^(for (example|instance)|however|but|so|thus|also|again|halimbawa|ngunit)\b/i, -1.5],
  [/^(then|and) /i, -5],
  [/\b(I|[Ww]e|[Yy]ou|[Yy]our|[Oo]ur|ako|ko|mo|kami)\b/, -2],
  [/^["“]|!$/, -2],
];

const WORDS = { fewest: 3, comfortable: 22, most: 70 };

/** Formulas and chart labels come out of a PDF as scattered letters, digits and signs. */
function isMostlyWords(text: string): boolean {
  const pieces = text.split(/\s+/).filter((piece) => !/^[-–—=+&]$/.test(piece));
  const words = pieces.filter((piece) => /^\W{0,2}([A-Za-zÀ-ÿ'’/-]{2,}|[aA])\W{0,3}$/.test(piece));
  const figures = pieces.filter((piece) => /^\W?\d[\d.,-]*\S{0,4}$/.test(piece));
  return words.length >= 2 && words.length + Math.min(figures.length, 3) >= pieces.length * 0.75;
}

function statesSomething({ kind, text, quote }: Passage): boolean {
  if (quote.length > LIMITS.sourceQuote || text.length > LIMITS.sourceQuote) return false;
  if (SMALL_PRINT.test(text) || hasHigherMaths(text) || /[:,-]$| (of|the|and|to)$/.test(text))
    return false;
  if (kind === 'cell' || kind === 'pair') return /^\p{L}{2}[\p{L}\d .,'’/%()-]*: /u.test(text);
  if (POINTS_AT_THE_DOCUMENT.test(text) || INSTRUCTION.test(text) || /\?\W?$/.test(text)) {
    return false;
  }
  const words = wordCount(text);
  const fewest = /(: | [-–—=] )/.test(text) ? 2 : WORDS.fewest;
  return words >= fewest && words <= WORDS.most && isMostlyWords(text);
}

/** From 0 to 1: how much of the text is about things that the document keeps coming back to. */
function centrality(text: string, mentions: Map<string, number>): number {
  const terms = termsOf(text);
  const recurring = terms.filter((term) => (mentions.get(term) ?? 0) >= 3);
  return recurring.length / Math.max(1, terms.length);
}

function worthOf({ text }: Passage, mentions: Map<string, number>): number {
  const signals = SIGNALS.reduce((sum, [sign, worth]) => sum + (sign.test(text) ? worth : 0), 0);
  const wordiness = Math.max(0, wordCount(text) - WORDS.comfortable) / 6;
  return signals + 2 * centrality(text, mentions) - wordiness;
}

/** One function word proves nothing: "ng" is also a nanogram, and "Na" is sodium. */
function languageOf(text: string): Language | null {
  return wordsOf(text).filter(isStopWord).length >= 2 ? detectLanguage(text) : null;
}

/** What a card could be written about, in the document's order, each statement once. */
export function findFacts(pages: SourcePage[]): Fact[] {
  const seen = new Set<string>();
  const mentions = new Map<string, number>();
  const passages = readPassages(pages).filter((passage) => {
    if (seen.has(passage.text) || !statesSomething(passage)) return false;
    seen.add(passage.text);
    for (const term of termsOf(passage.text)) mentions.set(term, (mentions.get(term) ?? 0) + 1);
    return true;
  });

  const mainLanguage = detectLanguage(pages.map((page) => page.text).join('\n')) ?? 'en';
  return passages.map((passage) => ({
    ...passage,
    language: languageOf(passage.text) ?? mainLanguage,
    worth: worthOf(passage, mentions),
  }));
}
