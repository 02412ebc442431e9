import diff from 'fast-diff';
import { collapseSpaces, stripLatinAccents } from '../text/fold';

export interface Segment {
  text: string;
  differs: boolean;
}

/** Each side's segments join up to its whole text. */
export interface Difference {
  typed: Segment[];
  expected: Segment[];
}

/** Folds letter by letter, so that a position in the result is the same position in the text. */
function foldInPlace(text: string, strictSpelling: boolean): string {
  const foldLetter = (letter: string) => {
    const folded = (strictSpelling ? letter : stripLatinAccents(letter)).toLowerCase();
    return folded.length === letter.length ? folded : letter;
  };
  return Array.from(text, foldLetter).join('');
}

function segmentsOf(text: string, changes: diff.Diff[], otherSideOnly: number): Segment[] {
  const segments: Segment[] = [];
  let start = 0;
  for (const [change, { length }] of changes) {
    if (change === otherSideOnly) continue;
    segments.push({ text: text.slice(start, start + length), differs: change !== diff.EQUAL });
    start += length;
  }
  return segments;
}

/** Where two answers differ, or null when they share too little for that to help. */
export function differenceBetween(
  typedText: string,
  expectedText: string,
  strictSpelling: boolean,
): Difference | null {
  const typed = collapseSpaces(typedText).normalize('NFC');
  const expected = collapseSpaces(expectedText).normalize('NFC');
  const folded = [typed, expected].map((text) => foldInPlace(text, strictSpelling));
  // When only case or an accent is wrong, that is what has to be shown.
  const [from = '', to = ''] = folded[0] === folded[1] ? [typed, expected] : folded;

  const changes = diff(from, to, undefined, true);
  const shared = changes
    .filter(([change]) => change === diff.EQUAL)
    .reduce((sum, [, text]) => sum + text.length, 0);
  if (shared * 4 < typed.length + expected.length) return null;

  return {
    typed: segmentsOf(typed, changes, diff.INSERT),
    expected: segmentsOf(expected, changes, diff.DELETE),
  };
}
