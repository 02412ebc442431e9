import { fold } from '@flashcard-quiz/core/text/fold';
import { contentWords, isStopWord, wordsOf } from '@flashcard-quiz/core/text/language';

/** Enough to match "adjusts", "adjusted" and "adjusting", but never "hypo-" with "hyper-". */
function stem(word: string): string {
  if (word.length < 4 || /\d/.test(word)) return word;
  return word
    .replace(/([aeiou])ng$/, (ending, vowel: string) => (vowel === 'i' ? ending : vowel))
    .replace(/ie[sd]$/, 'y')
    .replace(/([^s])s$/, '$1')
    .replace(/(.{3})(?:ing|ed|ly)$/, '$1')
    .replace(/(.{2})e$/, '$1')
    .replace(/(.)\1$/, '$1');
}

/** The words that carry a text's meaning, in order and in the form that the checks compare. */
export function termsOf(text: string): string[] {
  return contentWords(fold(text)).map(stem);
}

export function wordCount(text: string): number {
  return text.split(/\s+/).filter((piece) => wordsOf(piece).length > 0).length;
}

export function hasFunctionWord(text: string): boolean {
  return wordsOf(text).some(isStopWord);
}

/** The share of `terms` that `others` holds too; 0 when there are no terms. */
export function shareIn(terms: string[], others: string[]): number {
  const known = new Set(others);
  return terms.filter((term) => known.has(term)).length / Math.max(1, terms.length);
}
