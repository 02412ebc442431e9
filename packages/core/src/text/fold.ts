// Ranges are spelled out because Hermes may lack \p{…}.
const MARKS_ON_LATIN_LETTERS = /([A-Za-z])[\u0300-\u036f]+/g;

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Marks on other scripts and on symbols change the meaning (か and が, = and ≠), so they stay. */
export function stripLatinAccents(text: string): string {
  return text.normalize('NFD').replace(MARKS_ON_LATIN_LETTERS, '$1').normalize('NFC');
}

/** The form that search and duplicate checks compare: no case, accents or extra spaces. */
export function fold(text: string): string {
  return collapseSpaces(stripLatinAccents(text).toLowerCase());
}
