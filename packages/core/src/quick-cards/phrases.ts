import { contentWords, isStopWord, wordsOf } from '../text/language';

/** Matches a whole phrase from a list that is separated by commas. Entries may be patterns. */
export function oneOf(list: string): RegExp {
  return new RegExp(`^(?:${list.trim().split(/,\s+/).join('|')})$`, 'i');
}

const NEVER_STARTS_TERM = oneOf(`
  he, she, they, his, her, their, its, my, there, here, such, some, many, most, each, every, both,
  all, any, no, none, one, another, other, either, several, what, who, how, why, and, but, or, so,
  then, thus, hence, therefore, however, also, now, today, yet, still, only, even, just, again,
  finally, instead, once, if, as, in, on, at, for, to, by, with, from, of, after, before, during,
  since, although, though, despite, unlike, let, recall, note, notice, remember, consider, suppose,
  see, less, more, perhaps, sometimes, often, similarly, siya, sila, kanya, kanyang, kaniyang, kanilang, lahat,
  bawat, iba, ibang, ngunit, subalit, dahil, kaya, kapag, kung, sapagkat, noong, sa, para, ano`);

const MAKES_A_CLAUSE = oneOf(`
  is, are, was, were, be, been, has, have, had, can, cannot, could, may, might, must, shall, should,
  will, would, do, does, did, not, that, which, when, where, while, because, if, it, they, he, she,
  include, includes, including, said, says, ay, hindi`);

const DEICTIC_WORD = oneOf(
  'this, these, we, our, you, your, ito, itong, nito, iyon, natin, namin, ako, ko, latter, former',
);
const REFERENCE =
  /\b(?:(?:shown|given|listed|described|see) (?:above|below)|the following|as follows|sumusunod|(?:that|when|if) I |(?:figure|fig\.|table|eq\.|slide) \(?\d)/i;

const LONGEST_TERM_WORDS = 7;

export function wordCount(text: string): number {
  return text.split(' ').length;
}

export function withoutAsides(text: string): string {
  return text.replace(/ ?\([^()]{0,200}\)/g, '');
}

export function hasBalancedBrackets(text: string): boolean {
  return text.split('(').length === text.split(')').length;
}

/** Set notation and calculus come out of a PDF in pieces that make no sense as cards. */
export function hasHigherMaths(text: string): boolean {
  return /[∈∀∃⊆∂∫⇒⇔∩∪∅∼◦đ{}]/.test(text);
}

export function hasWord(text: string): boolean {
  return /[A-Za-zÀ-ÖØ-öø-ɏ]{3}/.test(text);
}

export function hasLetter(text: string): boolean {
  return /[A-Za-zÀ-ɏͰ-ӿ\u3040-\ud7af]/.test(text);
}

/** Whether the text leans on something that a card will not show. */
export function pointsElsewhere(text: string): boolean {
  return REFERENCE.test(text) || wordsOf(text).some((word) => DEICTIC_WORD.test(word));
}

/** A short noun phrase that means something on its own. */
export function isTerm(text: string): boolean {
  const name = withoutAsides(text);
  if (name === '' || wordCount(name) > LONGEST_TERM_WORDS) return false;
  if (/[,;:!?=<>{}|“”"]|[a-z]{4}\. /.test(name) || !hasBalancedBrackets(text)) return false;

  // Capitals mark names such as IT, WHO and May 1898, which only look like function words.
  const words = name.split(' ').filter((word) => !/^(?:[A-Z]{2,3}|May)$/.test(word));
  const startsBadly = name.startsWith(words[0] ?? '') && NEVER_STARTS_TERM.test(words[0] ?? '');
  // An article straight after a content word follows a verb: "banks set the rate".
  const hasObject = words.some(
    (word, index) =>
      index > 0 &&
      /^(?:the|ang)$/.test(word) &&
      /^[a-z]/.test(words[index - 1] ?? '') &&
      !isStopWord(words[index - 1] ?? ''),
  );
  return (
    !startsBadly &&
    !hasObject &&
    !words.some((word) => MAKES_A_CLAUSE.test(word)) &&
    !pointsElsewhere(name)
  );
}

export function isTitleCase(text: string): boolean {
  return !/(?:^| )(?!with|from|para)[a-z][a-z-]{3}/.test(text) && /^[^a-z]/.test(text);
}

export function givesAway(question: string, answer: string): boolean {
  const asked = new Set(wordsOf(question));
  const words = contentWords(answer);
  return words.length > 0 && words.every((word) => asked.has(word));
}

export function withoutEndMark(text: string): string {
  return text.replace(/(?:[.,;:]|[,;] (?:and|or|at))$/, '');
}
