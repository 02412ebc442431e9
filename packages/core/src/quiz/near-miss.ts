import editDistance from 'damerau-levenshtein';
import { isWord } from './answer-key';

/** Swapping one member of a group for another gives a different term, however few letters change. */
const CONTRASTS = [
  '^hyper ^hypo',
  '^inter ^intra ^extra ^intro ^extro',
  '^micro ^macro ^milli',
  '^endo ^exo ^ecto',
  '^homo ^hetero ^hemo',
  '^ab ^ad',
  '^af ^ef',
  '^in ^ex ^de',
  '^im ^ex ^em',
  '^inv ^ev',
  '^asc ^desc',
  '^pre ^post ^pro ^peri',
  '^ante ^anti',
  '^sub ^super ^supra',
  '^mono ^uni ^bi ^di ^tri',
  '^meth ^eth',
  '^hex ^hept',
  '^max ^min',
  '^mito ^meio',
  '^ana ^cata',
  '^dys ^a',
  '^myo ^myelo ^myco',
  '^ile ^ili',
  '^ureter ^urethr',
  '^north ^south',
  '^east ^west',
  '^million ^billion ^trillion',
  'blast clast',
  'phag phas plas',
  'kalemi calcemi natremi',
  'genesis$ genolysis$ neogenesis$',
  'ates?$ ites?$ ides?$ ines?$',
  'anes?$ enes?$ ynes?$ ones?$',
  'oses?$ ases?$',
  'ols?$ als?$',
  'ic$ ous$',
  'ectomy$ ostomy$ otomy$',
  'gram$ graph$',
  'ees?$ [eo]rs?$',
  'teen$ ty$ th$',
].map((group) => group.split(' ').map((part) => new RegExp(part)));

const MEANINGFUL_PREFIX = /^(?:a|an|ab|un|in|im|ir|il|de|di|bi|re|non|nor|dis)$/;
const LATIN_WORD = /^[a-z]+$/;
const ROMAN_NUMERAL = /^[ivxlc]+$/;
const METRIC_UNIT = /^(?:nano|micro|milli|centi|deci|deca|kilo|mega|giga)/;

function addsPrefix(longer: string, shorter: string): boolean {
  return longer.endsWith(shorter) && MEANINGFUL_PREFIX.test(longer.slice(0, -shorter.length));
}

function changesMeaning(a: string, b: string): boolean {
  if (addsPrefix(a, b) || addsPrefix(b, a)) return true;
  return CONTRASTS.some(
    (group) =>
      group.some((part) => part.test(a) && !part.test(b)) &&
      group.some((part) => part.test(b) && !part.test(a)),
  );
}

function allowedSlips(typed: string, expected: string, followsNumber: boolean): number {
  const length = Math.max(typed.length, expected.length);
  const isUnit = followsNumber && (expected.length <= 7 || METRIC_UNIT.test(expected));
  const isLatin = LATIN_WORD.test(typed) && LATIN_WORD.test(expected);
  if (length < 5 || isUnit || !isLatin || ROMAN_NUMERAL.test(expected)) return 0;
  if (changesMeaning(typed, expected)) return 0;
  return length < 9 ? 1 : 2;
}

const numbersAndSigns = (tokens: string[]) => tokens.filter((token) => !isWord(token)).join(' ');

/** Whether one answer key looks like a slip of the finger for the other. */
export function isNearMiss(typedKey: string, expectedKey: string): boolean {
  const typed = typedKey.split(' ');
  const expected = expectedKey.split(' ');
  if (numbersAndSigns(typed) !== numbersAndSigns(expected)) return false;
  if (typed.join('') === expected.join('')) return true;
  if (typed.length !== expected.length) return false;

  return expected.every((word, index) => {
    const typedWord = typed[index] ?? '';
    if (typedWord === word) return true;
    const allowed = allowedSlips(typedWord, word, /^\d/.test(expected[index - 1] ?? ''));
    if (allowed === 0 || Math.abs(typedWord.length - word.length) > allowed) return false;
    return editDistance(typedWord, word).steps <= allowed;
  });
}
