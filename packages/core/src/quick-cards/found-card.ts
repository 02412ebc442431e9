import type { Language } from '../text/language';
import type { NoteLine } from './note-lines';

export interface FoundCard {
  front: string;
  back: string;
  quote: string;
}

/** What a rule knows of the notes beyond the lines that it reads. */
export interface Setting {
  language: Language;
  /** Pasted notes are written to be studied; a file also holds captions, formulas and small print. */
  isPasted: boolean;
  /** Words that the notes write in lower case somewhere, which are therefore no names. */
  commonWords: Set<string>;
}

export function quoteOf(lines: NoteLine[]): string {
  return lines.map((line) => line.written).join('\n');
}
