import { stripLatinAccents } from '../text/fold';

/** Letters and their marks, for use inside a character class. */
export const LETTERS = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3005\\u3040-\\ud7ff';

const TOKEN = new RegExp(`\\d+(?:\\.\\d+)*|[${LETTERS}]+|\\S`, 'g');
const WORD = new RegExp(`^[${LETTERS}]`);
const HYPHEN_IN_WORD = new RegExp(`([${LETTERS}]{2})-(?=[${LETTERS}])|-(?=[${LETTERS}]{2})`, 'g');
const APOSTROPHE_IN_WORD = new RegExp(`([${LETTERS}])'(?=[${LETTERS}])`, 'g');
const EXCLAMATION = new RegExp(`([${LETTERS}]{2}) ?[!?]+`, 'g');

/** The apostrophe that Unicode counts as a letter, which keeps "it's" one word. */
const APOSTROPHE_LETTER = '\u02bc';
const SEPARATORS = new Set([',', ';', '.', '"', '、', '。', '¿', '¡']);
const ARTICLE = /^(?:the|an?|ang(?: mga)?) (?=\S\S)/i;
/** Here the A is a name, as in blood type A positive. */
const LETTER_A = /^a (?:\d|(?:positive|negative|bands?|fib(?:er|re)s?|major|minor|and|or|to)\b)/i;

/** Rewrites typeset characters as a phone's keyboard would give them. */
function asTyped(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[⁰¹²³⁴-⁻ⁿ]+/g, '^$&')
    .replace(/(\d)([₀-₉])/g, '$1_$2')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/º/g, '°')
    .replace(/[‘’ʼ´`′]/g, "'")
    .normalize('NFKC')
    .replace(/[“”„«»]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/×/g, ' x ')
    .replace(/≤/g, '<=')
    .replace(/≥/g, '>=')
    .replace(/→/g, '->');
}

function withoutOptionalPunctuation(text: string): string {
  return (
    text
      .replace(/^\s*'(.+)'\.?\s*$/, '$1')
      .replace(/\d+(?:,\d+)+/g, (digits) =>
        /^[1-9]\d{0,2}(?:,\d{3})+$/.test(digits) ? digits.replace(/,/g, '') : digits,
      )
      .replace(/(^|[\s(=<>+-])\.(?=\d)/g, '$10.')
      .replace(
        HYPHEN_IN_WORD,
        (hyphen: string, before: string | undefined, at: number, all: string) => {
          if (before) return `${before} `;
          // A hyphen that follows no letter is a minus sign.
          return isWord(all.charAt(at - 1)) ? ' ' : hyphen;
        },
      )
      .replace(APOSTROPHE_IN_WORD, `$1${APOSTROPHE_LETTER}`)
      // A lone quote after a number means inches or seconds.
      .replace(/^([^"]*\d)"(?=[^"]*$)/, "$1''")
      .replace(EXCLAMATION, '$1 ')
  );
}

export function isWord(token: string): boolean {
  return WORD.test(token);
}

/**
 * The words, numbers and signs of an answer, one space apart, with their case and accents.
 * Typography, spacing, sentence punctuation and a leading article are gone.
 */
export function spelling(text: string): string {
  const tokens = withoutOptionalPunctuation(asTyped(text)).match(TOKEN) ?? [];
  const kept = tokens.filter((token) => !SEPARATORS.has(token));
  // An answer may itself be a punctuation mark.
  const joined = (kept.length > 0 ? kept : tokens).join(' ');
  const startsWithArticle = /^\W*[a-z]+\s/i.test(text) && !LETTER_A.test(joined);
  return startsWithArticle ? joined.replace(ARTICLE, '') : joined;
}

/** Two texts with the same key read as the same answer. */
export function answerKey(text: string, strictSpelling = false): string {
  const lowerCase = spelling(text).toLowerCase();
  return strictSpelling
    ? lowerCase
    : stripLatinAccents(lowerCase).replaceAll(APOSTROPHE_LETTER, '');
}

/** Capitals carry meaning in symbols (Co and CO, Aa and aa) but not in words (Luzon and luzon). */
function hasOrdinaryCase(word: string): boolean {
  const rest = word.slice(1);
  return rest === rest.toLowerCase() || (word.length > 4 && word === word.toUpperCase());
}

/** Whether two cards say the same thing, given that their author may tell them apart by a mark. */
export function isSameSpelling(a: string, b: string): boolean {
  const [first, second] = [spelling(a), spelling(b)];
  if (first === second) return true;
  if (first.toLowerCase() !== second.toLowerCase() || first.length <= 2) return false;

  const secondWords = second.split(' ');
  const isPhrase = first.length > 8 && secondWords.length > 1;
  return (
    isPhrase ||
    first.split(' ').every((word, index) => {
      const other = secondWords[index] ?? '';
      return word === other || (hasOrdinaryCase(word) && hasOrdinaryCase(other));
    })
  );
}

/** The keys of the items in "to meet, to see". An answer that is no list has one. */
export function listItemKeys(text: string, strictSpelling = false): string[] {
  return text
    .replace(/\s\([^()]*\)/g, '')
    .split(/[;\n、]|,(?!\d)| \/ /)
    .map((item) => answerKey(item, strictSpelling))
    .filter((key) => key !== '');
}
