import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { HANDOUT_LABEL } from '@flashcard-quiz/core/quick-cards/labels';
import { type NoteLine, noteLines } from '@flashcard-quiz/core/quick-cards/note-lines';
import { type Section, toSections } from '@flashcard-quiz/core/quick-cards/sections';
import { tableCards } from '@flashcard-quiz/core/quick-cards/table-cards';
import { splitSentences } from '@flashcard-quiz/core/text/sentences';
import { wordCount } from './terms';

/** A sentence, bullet, short list or table cell, with what a reader needs to understand it. */
export interface Passage {
  /** A `pair` is a row of a table whose columns have no names. */
  kind: 'sentence' | 'list' | 'cell' | 'pair';
  page: number | null;
  /** Counts pages or, in pasted notes, headings and paragraphs. */
  section: number;
  heading: string;
  /** The passages before it under the same heading. Null once there are more than a few. */
  earlier: string[] | null;
  /** What the model reads. */
  text: string;
  /** The document's own words. */
  quote: string;
}

type Wording = Pick<Passage, 'kind' | 'text' | 'quote'>;

const MOST_EARLIER = 3;
const SHORT_LIST = { mostItems: 6, itemWords: 4 };
const TITLE_PAGE_WORDS = 30;
const MEANING_COLUMN = /^(definition|meaning|description|kahulugan)s?$/i;
const BACK_MATTER = /^(references|bibliography|works cited|index|(mga )?sanggunian)$/i;
const PRACTICE = /^(exercises?|(review|study|practice) (questions|problems)|quiz|gawain)\b/i;

/** A heading in capitals keeps them only for the abbreviations that its section uses. */
function tidyHeading(name: string, lines: NoteLine[]): string {
  const heading = name.replace(/ \(.*\)$/, '');
  if (heading !== heading.toUpperCase() || heading.length < 5) return heading;
  const written = new Set(lines.flatMap(({ text }) => text.match(/\p{L}+/gu) ?? []));
  const quiet = heading.replace(/\p{L}+/gu, (word) =>
    word.length > 1 && written.has(word) ? word : word.toLowerCase(),
  );
  return heading.charAt(0) + quiet.slice(1);
}

/** One passage for each cell after the first, which says what the row is about. */
function readTable(lines: NoteLine[], isPasted: boolean): Wording[] {
  // The table rules of Quick cards know a header, and a grid of figures, from rows worth learning.
  const setting = { language: 'en' as const, commonWords: new Set<string>(), isPasted };
  const learnable = new Set(tableCards(lines, setting).flatMap(({ quote }) => quote.split('\n')));
  const [first] = lines;
  const columns = first && !learnable.has(first.written) ? (first.cells ?? []) : [];

  return lines
    .filter(({ written }) => learnable.has(written))
    .flatMap(({ cells = [], written: quote }) => {
      const key = cells.length > 2 && /^\d{0,3}\.?$/.test(cells[0] ?? '') ? 1 : 0;
      return cells.flatMap((cell, index): Wording[] => {
        if (index <= key || !cell) return [];
        const text = `${cells[key]}: ${cell}`;
        const column = columns[index];
        if (column && !MEANING_COLUMN.test(column)) {
          return [{ kind: 'cell', text: `${column} of ${text}`, quote }];
        }
        return [{ kind: column || wordCount(cell) > 4 ? 'sentence' : 'pair', text, quote }];
      });
    });
}

function isShortList(lines: NoteLine[]): boolean {
  const isShortItem = ({ marker, pair, text }: NoteLine) =>
    marker !== '' &&
    !pair &&
    wordCount(text) <= SHORT_LIST.itemWords &&
    !/^\w+[^s]s [a-z]+ /.test(text);
  return lines.length >= 2 && lines.length <= SHORT_LIST.mostItems && lines.every(isShortItem);
}

function readLine({ text, written, pair }: NoteLine, isPasted: boolean): Wording[] {
  const isAboutHandout = pair && HANDOUT_LABEL.test(pair.term) && wordCount(pair.meaning) < 6;
  const isChartLabel = pair?.isTight && !isPasted && !text.includes(' ');
  if (isAboutHandout || isChartLabel) return [];
  const sentences = splitSentences(text);
  // A paragraph that stops without a full stop goes on in the next column or page.
  if (!isPasted && sentences.length > 2 && /[a-z]$/.test(text)) sentences.pop();
  return sentences.map((sentence) => ({
    kind: 'sentence',
    text: pair && sentence === text ? withPlainSeparator(pair) : sentence,
    quote: written.includes(sentence) ? sentence : written,
  }));
}

function withPlainSeparator({ term, meaning, separator }: NonNullable<NoteLine['pair']>): string {
  return term + { colon: ': ', dash: ' – ', equals: ' = ' }[separator] + meaning;
}

function readSection({ name, lines }: Section, isPasted: boolean): Wording[] {
  if (name && isShortList(lines)) {
    const items = lines.map(({ text }) => text).join(', ');
    const quote = lines.map(({ written }) => written).join('\n');
    return [{ kind: 'list', text: `${name}: ${items}`, quote }];
  }
  let tableStart = 0;
  return lines.flatMap((line, index) => {
    if (!line.cells) return readLine(line, isPasted);
    if (!lines[index - 1]?.cells) tableStart = index;
    return lines[index + 1]?.cells ? [] : readTable(lines.slice(tableStart, index + 1), isPasted);
  });
}

function isTitlePage({ number, text }: SourcePage): boolean {
  return number === 1 && wordCount(text) < TITLE_PAGE_WORDS && !/[•\t]|\.$/.test(text);
}

/** References run on over pages without repeating their heading. */
function withoutBackMatter(pages: SourcePage[]): SourcePage[] {
  const opensBackMatter = ({ text }: SourcePage, index: number) =>
    index >= pages.length * 0.8 - 1 && text.split('\n').some((line) => BACK_MATTER.test(line));
  const last = pages.findLastIndex(opensBackMatter);
  return last < 0 ? pages : pages.slice(0, last + 1);
}

/** Everything that the document says about its subject, in order. */
export function readPassages(pages: SourcePage[]): Passage[] {
  const body = withoutBackMatter(pages).filter((page) => pages.length <= 2 || !isTitlePage(page));
  return body.flatMap((page, pageIndex) => {
    const isPasted = page.number === null;
    return toSections(noteLines(page), isPasted).flatMap((part, partIndex) => {
      if (PRACTICE.test(part.name)) return [];
      const heading = tidyHeading(part.parent || part.name, part.lines);
      const section = isPasted ? partIndex : pageIndex;
      return readSection(part, isPasted).map((wording, index, all) => {
        const follows = index <= MOST_EARLIER && !part.parent;
        const earlier = follows ? all.slice(0, index).map(({ text }) => text) : null;
        return { ...wording, page: page.number, section, heading, earlier };
      });
    });
  });
}
