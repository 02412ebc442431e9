import { stripLatinAccents } from '@flashcard-quiz/core/text/fold';
import { isStopWord } from '@flashcard-quiz/core/text/language';

const WORD = /\d+(?:[.,]\d+)+|[\p{L}\p{M}\p{N}]+/gu;
/** Spelled like function words: "US", "Na", the "A" of "vitamin A". */
const SYMBOL = /^([A-Z]{1,3}|Na|Ba|Ni|Mo|Pa)$/;

/** "When did…" turns a past tense back into its plain form. */
const PLAIN_VERBS = new Map(
  `became:become began:begin bought:buy broke:break brought:bring built:build came:come chose:choose
   died:die drew:draw fell:fall fled:flee fought:fight gave:give grew:grow held:hold kept:keep
   led:lead lost:lose made:make met:meet paid:pay ran:run sank:sink sent:send sold:sell spent:spend
   struck:strike taught:teach took:take went:go won:win wrote:write`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

/** Enough to match "adjusts", "adjusted" and "adjusting", but never "hypo-" with "hyper-". */
function stem(form: string): string {
  const word = PLAIN_VERBS.get(form) ?? form;
  if (word.length < 3 || /\d/.test(word)) return word;
  return word
    .replace(/([aeou])ng$/, '$1')
    .replace(/ie[sd]$/, 'y')
    .replace(/(.{2}[^s])s$/, '$1')
    .replace(/(.{2})(?:ing|ed)$/, '$1')
    .replace(/(.{2})e$/, '$1')
    .replace(/(.)\1$/, '$1');
}

/** The words that carry a text's meaning, in order and in the form that the checks compare. */
export function termsOf(text: string): string[] {
  const words = stripLatinAccents(text).match(WORD) ?? [];
  const carriesMeaning = (word: string, index: number) =>
    !isStopWord(word.toLowerCase()) || (SYMBOL.test(word) && (index > 0 || word !== 'A'));
  return words.filter(carriesMeaning).map((word) => stem(word.toLowerCase()));
}

/** An answer may be a function word or look like one, as "Iba" and "she" do. */
export function answerTermsOf(answer: string): string[] {
  const terms = termsOf(answer);
  return terms.length > 0 ? terms : (answer.toLowerCase().match(WORD) ?? []);
}

export function wordCount(text: string): number {
  return text.split(/\s+/).filter((piece) => /[\p{L}\p{N}]/u.test(piece)).length;
}

/** The share of `terms` that `others` holds too; 0 when there are no terms. */
export function shareIn(terms: string[], others: string[]): number {
  const known = new Set(others);
  return terms.filter((term) => known.has(term)).length / Math.max(1, terms.length);
}
