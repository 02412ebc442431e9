import type { Span } from './spans';

export type JoinLines = (lines: Span[]) => string;

const WORD = /\p{L}+(?:-\p{L}+)*/gu;
const LONGEST_WORD = 60;
// Filipino keeps a hyphen between these prefixes and a root that starts with a vowel.
const FILIPINO_PREFIX = /^(?:\p{L}*[pnmt]ag|pang|mang|nang|may)$/u;
const COMPOUND_START = /^(?:self|well|non|half|cross|ill|high|low|long|short|ika|taga|\p{L})$/u;

/** Joins wrapped lines. The document's own words tell a split word from a true compound. */
export function createLineJoiner(spans: Span[]): JoinLines {
  const words = new Set<string>();
  const breaks: { head: string; tail: string }[] = [];
  let head: string | undefined;
  for (const { text } of spans) {
    const lineWords: string[] = text.toLowerCase().match(WORD) ?? [];
    const tail = head === undefined ? undefined : lineWords.shift();
    if (head && tail) breaks.push({ head, tail });
    head = brokenWord(text) ? lineWords.pop() : undefined;
    for (const word of lineWords) words.add(word);
  }

  const isCompound = (start: string, end: string): boolean | undefined => {
    if (words.has(`${start}-${end}`)) return true;
    if (words.has(start + end)) return false;
    if (start.includes('-') || COMPOUND_START.test(start)) return true;
    if (FILIPINO_PREFIX.test(start) && /^[aeiou]/.test(end)) return true;
    // Doubled words: araw-araw, iba't-iba, kani-kanila.
    if (start.length > 3 && (end.startsWith(start) || start.endsWith(end))) return true;
    if (start.length > 3 && end.length > 3 && words.has(start) && words.has(end)) return true;
    return undefined;
  };
  // Word processors split no words by default, so there every hyphen at a line's end is meant.
  const verdicts = breaks.map((each) => isCompound(each.head, each.tail));
  const splitsWords = verdicts.includes(false) || !verdicts.includes(true);

  const ending = (line: string, next: string): string => {
    if (!/\S[-–—/]$/.test(line)) return `${line} `;
    if (/^(?:and|or|at|und|oder) /.test(next)) return `${line} `;
    const start = brokenWord(line);
    const end = /^\p{Ll}+(?:-\p{L}+)*/u.exec(next)?.[0].toLowerCase();
    if (!start || !end) return line;
    return (isCompound(start, end) ?? !splitsWords) ? line : line.slice(0, -1);
  };

  return (lines) =>
    lines
      .map(({ text }, index) => {
        const next = lines[index + 1];
        return next ? ending(text, next.text) : text;
      })
      .join('');
}

function brokenWord(line: string): string | undefined {
  if (!/\p{L}-$/u.test(line.slice(-3))) return undefined;
  return line.slice(-LONGEST_WORD).toLowerCase().match(WORD)?.at(-1);
}
