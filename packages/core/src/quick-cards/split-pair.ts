import { hasBalancedBrackets } from './phrases';

export interface Pair {
  term: string;
  meaning: string;
  separator: 'dash' | 'colon' | 'equals';
  /** The separator has no space around it, so it may only be joining two words. */
  isTight?: boolean;
}

const SEPARATOR = / ?-{2,3}>? ?| ?[–—] ?| - ?|- | (?:->|=>|→) | ?::? ?| ?= ?/g;
const SPACED_SEPARATOR = / [-–—=] |: | (?:is|are) /;
const LONGEST_TERM = 200;

/** Splits "term – meaning" at the first mark that is not part of a time, ratio, range or address. */
export function splitPair(text: string): Pair | undefined {
  // Nobody types three hyphens by chance, so they outrank any mark before them.
  const [, left, right] = /^(.{1,200}?) ?-{3,} ?([^-].*)/.exec(text) ?? [];
  if (left && right && !left.startsWith('-'))
    return { term: left, meaning: right, separator: 'dash' };

  for (const { 0: mark, index } of text.slice(0, LONGEST_TERM).matchAll(SEPARATOR)) {
    const term = text.slice(0, index);
    const meaning = text.slice(index + mark.length);
    if (term === '' || meaning === '') return undefined;
    if (!hasBalancedBrackets(term) || isInsideValue(term, mark, meaning)) continue;

    const isTight = mark === ':' || mark === '–';
    if (mark.includes(':')) return { term, meaning, separator: 'colon', isTight };
    return { term, meaning, separator: mark.trim() === '=' ? 'equals' : 'dash', isTight };
  }
  return undefined;
}

function isInsideValue(before: string, mark: string, after: string): boolean {
  if (mark === ':') return /^[\d/\\]/.test(after) && !(/[a-z]$/i.test(before) && /^\d/.test(after));
  if (mark.includes(':')) return mark === ' : ' && /\d$/.test(before) && /^\d/.test(after);
  if (mark.includes('=')) return /[<>!]$/.test(before) || (mark === '=' && after.includes(': '));

  const isRange = /\d$/.test(before) && /^\d/.test(after);
  const isNegative = mark === ' -' && /^\d/.test(after);
  const isOpenCompound = mark === '- ' && /^(?:and|or|to|at) /.test(after);
  // An unspaced dash joins two words (acid–base), or is one of two around an aside.
  const joinsWords = mark === '–' && SPACED_SEPARATOR.test(after);
  const setsAside = mark === '—' && (after.includes('—') || before.includes('—'));
  return isRange || isNegative || isOpenCompound || joinsWords || setsAside;
}
