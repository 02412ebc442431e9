import nlp from 'compromise/two';

/**
 * An English sentence with one letter for each word or comma, so that a regular expression can
 * find its phrases:
 *
 *     D article   J adjective   N noun   H person's name   # number   r pronoun   A adverb
 *     C is, are   M can, has    V verb   E verb in -ed     G verb in -ing
 *     o of        b by          t to     p other preposition    & and, or    w if, that, which
 */
export interface PhraseShape {
  letters: string;
  /** Where the words from `first` up to, but not including, `end` stand in the sentence. */
  span(first: number, end: number): [start: number, end: number];
}

interface TaggedTerm {
  tags: string[];
  offset: { start: number; length: number };
}

const WORD_LETTERS: [RegExp, string][] = [
  [/^,$/, ','],
  [/^(a|an|the|each|every)$/, 'D'],
  [/^of$/, 'o'],
  [/^by$/, 'b'],
  [/^to$/, 't'],
  [/^(and|or|&|\+)$/, '&'],
  [/^(has|have|had|not|cannot)$/, 'M'],
  [/^(this|these|those|there|such|some|many|most|other|another|both|all|several|much)$/, 'r'],
  [/^(if|when|once|because|while|although|that|which|who|where|whether|unless|but|so)$/, 'w'],
];

const TAG_LETTERS = Object.entries({
  Pronoun: 'r',
  Copula: 'C',
  Modal: 'M',
  Auxiliary: 'M',
  Gerund: 'G',
  PastTense: 'E',
  Particle: 'p',
  Verb: 'V',
  Person: 'H',
  Value: '#',
  Adjective: 'J',
  Noun: 'N',
  Date: 'N',
  Adverb: 'A',
  Preposition: 'p',
  Conjunction: 'p',
});

function letterOf(word: string, tags: string[]): string {
  const fixed = WORD_LETTERS.find(([pattern]) => pattern.test(word.toLowerCase()))?.[1];
  if (fixed) return fixed;
  if (/^\W?\d/.test(word)) return '#';
  if (/[a-z]-[a-z]/i.test(word)) return 'N';
  return TAG_LETTERS.find(([tag]) => tags.includes(tag))?.[1] ?? '?';
}

export function questionWordFor(phrase: string): string {
  const tagged = nlp(phrase);
  if (tagged.has('^the? #Country+$')) return 'which country';
  return tagged.has('(#Person|#Demonym|#Actor)$') && /^([Tt]he )?(?!The |An? )[A-Z]/.test(phrase)
    ? 'who'
    : 'what';
}

export function shapeOf(sentence: string): PhraseShape {
  const tagged = nlp(sentence).json({ offset: true }) as { terms: TaggedTerm[] }[];
  const terms = tagged.flatMap(({ terms }) => terms);
  const words = [...sentence.matchAll(/(?:[^\s,]|,(?=\d))+|,/g)].map(({ 0: text, index }) => {
    const term = terms.find(({ offset }) => offset.start + offset.length > index);
    return { start: index, end: index + text.length, letter: letterOf(text, term?.tags ?? []) };
  });
  const letters = words
    .map(({ letter }) => letter)
    .join('')
    // Straight after an article or a preposition, a verb form belongs to a noun phrase.
    .replace(/(?<=[Do])[EG](?=[JN])|(?<=[Dobp]J?)V|(?<=D)G/g, 'N');
  return {
    letters,
    span: (first, end) => [words[first]?.start ?? 0, words[end - 1]?.end ?? 0],
  };
}
