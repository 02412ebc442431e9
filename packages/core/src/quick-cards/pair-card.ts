import { splitSentences } from '../text/sentences';
import type { FoundCard, Setting } from './found-card';
import { ATTRIBUTE, HANDOUT_LABEL, SKIPPED_SECTION } from './labels';
import type { NoteLine } from './note-lines';
import {
  givesAway,
  hasHigherMaths,
  hasWord,
  isTerm,
  isTitleCase,
  pointsElsewhere,
  withoutAsides,
  wordCount,
} from './phrases';
import { type Section, subjectOf } from './sections';
import type { Pair } from './split-pair';

const NO_MEANING = /:$|^=|^\([^()]*\)$|https?:|www\.|\S@\S|_{3}/;
const LONGEST_WHOLE_MEANING = 300;
const LONGEST_VALUE_WORDS = 4;

/** Makes a card of the "term – meaning" line at `index`. */
export function pairCard(section: Section, index: number, setting: Setting): FoundCard | undefined {
  const line = section.lines[index];
  if (!line?.pair) return undefined;
  const { term, meaning, separator } = line.pair;
  const neighbours = [section.lines[index - 1], section.lines[index + 1]];
  const inGlossary = neighbours.some((other) => other?.pair?.separator === separator);
  if (!isEntry(line.pair, inGlossary, setting)) return undefined;
  if (!setting.isPasted && isStrayInFile(line, line.pair, section, inGlossary)) return undefined;

  const back =
    meaning.length > LONGEST_WHOLE_MEANING ? (splitSentences(meaning)[0] ?? '') : meaning;
  const card = (front: string) => ({ front, back, quote: line.written });
  const subject = subjectOf(section);

  if (ATTRIBUTE.test(term) && separator === 'colon') {
    const isSibling = ATTRIBUTE.test(section.name) && !line.marker;
    const owner =
      (setting.isPasted && termAbove(section.lines, index)) ||
      (isSibling ? section.parent : subject);
    return owner ? card(`${owner}: ${term}`) : undefined;
  }
  // "Nagaland: 1.5%" is no definition; it answers a question that the heading asks.
  const isValue = !setting.isPasted && wordCount(back) <= LONGEST_VALUE_WORDS;
  const needsSubject = separator === 'colon' && (isValue || section.heading?.text.endsWith(':'));
  if (
    needsSubject &&
    subject &&
    isTerm(section.name || section.parent) &&
    !givesAway(subject, back)
  ) {
    return card(`${subject}: ${term}`);
  }
  if (/^[A-Z]$/.test(term) && /^[A-Za-z -]{3,40}$/.test(back)) {
    return card(
      setting.language === 'fil'
        ? `Ano ang kinakatawan ng ${term}?`
        : `What does ${term} stand for?`,
    );
  }
  return card(term);
}

function isEntry({ term, meaning, separator }: Pair, inGlossary: boolean, { isPasted }: Setting) {
  if (NO_MEANING.test(meaning) || !/[^\s\-–—=:.?]/.test(meaning)) return false;
  // In a word list, "note – tala" and "he – siya" are entries like any other.
  const inWordList =
    inGlossary && (isPasted ? separator !== 'colon' : separator === 'dash' && wordCount(term) <= 3);
  if (inWordList && !/^(?:Name|Date|Subject)$/.test(term)) return true;

  if (HANDOUT_LABEL.test(term) || SKIPPED_SECTION.test(term)) return false;
  if (term.endsWith('?')) return !pointsElsewhere(term);
  if (separator === 'colon' && /^(?:the|ang) /i.test(term) && wordCount(term) > 5) return false;
  return isTerm(term) && !pointsElsewhere(withoutAsides(meaning).slice(0, 60));
}

/** Formulas, diagram labels, footnotes and subtitles have the shape of an entry too. */
function isStrayInFile(line: NoteLine, pair: Pair, section: Section, inGlossary: boolean): boolean {
  const name = withoutAsides(pair.term);
  if (pair.isTight || hasHigherMaths(line.text) || /^[*†⁰¹²³⁴-⁹]/.test(name)) return true;
  if (
    pair.separator === 'colon' &&
    section.lines.length === 1 &&
    section.opensPage &&
    isTitleCase(line.text)
  )
    return true;

  const isListed = line.marker !== '' || inGlossary;
  const isSymbol = !hasWord(name) && !/\d{4}/.test(name);
  const endsInVariable = /(?:^| )\S{1,2}$/.test(name) && /[=→]/.test(line.text);
  if (pair.separator === 'equals') return !isListed || isSymbol || endsInVariable;
  if (endsInVariable || (isSymbol && !hasWord(pair.meaning) && !line.marker)) return true;
  return !isListed && (isSymbol || wordCount(name) > 5 || wordCount(pair.meaning) < 3);
}

/** The entry that "Example: …" belongs to. */
function termAbove(lines: NoteLine[], index: number): string | undefined {
  const entry = lines
    .slice(Math.max(0, index - 5), index)
    .reverse()
    .find((line) => !line.pair || !ATTRIBUTE.test(line.pair.term));
  return entry?.pair?.term;
}
