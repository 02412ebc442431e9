import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { splitSentences } from '@flashcard-quiz/core/text/sentences';
import { hasFunctionWord, wordCount } from './terms';

/** A sentence, bullet, short list or table row, with what a reader needs to understand it. */
export interface Passage {
  kind: 'sentence' | 'list' | 'row';
  page: number | null;
  /** Counts pages and headings from the start of the document. */
  section: number;
  heading: string;
  /** What the model reads. */
  text: string;
  /** The document's own words. */
  quote: string;
}

type Wording = Pick<Passage, 'kind' | 'text' | 'quote'>;

const LIST_MARK = /^(?:[•*▪◦·–-]|\(?(?:\d{1,2}|[a-z])[.)])\s+/;
const LONGEST_HEADING_WORDS = 10;
const SHORT_LIST = { mostItems: 6, itemWords: 4 };
const WRAPPED_LINE_CHARS = 50;
const COLUMN_NAME =
  /^(term|word|name|type|item|definition|meaning|description|function|example|location|province|country|year|date|use|salita|kahulugan|uri|halimbawa)s?$/i;

const isRow = (line: string) => line.includes('\t');
const withoutMark = (line: string) => line.replace(LIST_MARK, '');
const cellsOf = (row: string) => row.split('\t').map((cell) => cell.trim());

/** Notes copied out of a PDF keep its line breaks in the middle of sentences. */
function linesOf({ number, text }: SourcePage): string[] {
  const lines: string[] = [];
  for (const written of text.split(/\r?\n/)) {
    const line = written.trim().replace(/^([•*-]|\d{1,2}[.)])\t/, '$1 ');
    const above = lines.at(-1) ?? '';
    const isWrapped =
      number === null &&
      above.length >= WRAPPED_LINE_CHARS &&
      /[a-z,]$/.test(above.slice(-1)) &&
      /^[a-z]/.test(line) &&
      !/^.{1,30}(\t|: | [-–=] )/.test(line) &&
      !LIST_MARK.test(line);
    if (isWrapped) lines[lines.length - 1] = `${above} ${line}`;
    else lines.push(line);
  }
  return lines.filter(Boolean);
}

function isHeading(line: string, opensPage: boolean): boolean {
  if (isRow(line) || /^[•*▪◦·–-]\s/.test(line) || /[.;,]["”)]?$/.test(line)) return false;
  if (wordCount(line) > LONGEST_HEADING_WORDS) return false;
  if (opensPage || line.startsWith('#')) return true;
  if (LIST_MARK.test(line) || /(: | [-–—=] )\S/.test(line)) return false;
  const isInTitleCase = !/\b[a-z]{5,}/.test(line);
  return /^[A-Z\d]/.test(line) && (isInTitleCase || wordCount(line) <= 4);
}

function tidyHeading(line: string): string {
  const heading = line.replace(/^#+\s*|^\d+(\.\d+)*\.?\s+|:$/g, '');
  const isShouted = heading === heading.toUpperCase() && heading.length > 6;
  return isShouted ? heading.charAt(0) + heading.slice(1).toLowerCase() : heading;
}

function namesColumns(first: string[], second: string[]): boolean {
  if (first.some((cell) => wordCount(cell) > 4)) return false;
  return first.some((cell, column) => {
    const below = second[column] ?? '';
    const startsFigures = /^\W?\d/.test(below) && !/\d/.test(cell);
    return COLUMN_NAME.test(cell) || startsFigures || wordCount(below) > wordCount(cell) + 4;
  });
}

/** One fact for each cell after the first, which says what the row is about. */
function readTable(rows: string[]): Wording[] {
  const [first = [], second = []] = rows.slice(0, 2).map(cellsOf);
  const columns = rows.length > 1 && namesColumns(first, second) ? first : [];
  return rows.slice(columns.length > 0 ? 1 : 0).flatMap((row) => {
    const [subject, ...cells] = cellsOf(row);
    return cells.flatMap((cell, index): Wording[] => {
      if (!subject || !cell) return [];
      const column = columns[index + 1];
      const label = column ? `${column} of ${subject}` : subject;
      return [{ kind: 'row', text: `${label}: ${cell}`, quote: row }];
    });
  });
}

function isShortList(items: string[]): boolean {
  return (
    items.length >= 2 &&
    items.length <= SHORT_LIST.mostItems &&
    items.every((item) => wordCount(item) <= SHORT_LIST.itemWords && !/[:=]| [-–] /.test(item))
  );
}

function readSentences(line: string): Wording[] {
  return splitSentences(withoutMark(line)).map((text) => ({ kind: 'sentence', text, quote: text }));
}

function readList(lines: string[], title: string): Wording[] {
  const items = lines.map(withoutMark);
  if (!title || !isShortList(items)) return lines.flatMap(readSentences);
  return [{ kind: 'list', text: `${title}: ${items.join(', ')}`, quote: lines.join('\n') }];
}

/** Neighbouring table rows, or neighbouring list items, form one block; other lines stand alone. */
function blocksOf(lines: string[]): string[][] {
  const blocks: string[][] = [];
  lines.forEach((line, index) => {
    const above = lines[index - 1] ?? '';
    const continues = isRow(line)
      ? isRow(above)
      : !isRow(above) && LIST_MARK.test(line) && LIST_MARK.test(above);
    if (continues) blocks.at(-1)?.push(line);
    else blocks.push([line]);
  });
  return blocks;
}

export function readPassages(pages: SourcePage[]): Passage[] {
  const passages: Passage[] = [];
  let section = 0;
  let heading = '';

  for (const page of pages) {
    section += 1;
    let leadIn = '';
    blocksOf(linesOf(page)).forEach((block, index) => {
      const [line = ''] = block;
      if (block.length === 1 && isHeading(line, index === 0 && hasNoMeaning(line))) {
        heading = tidyHeading(line);
        if (page.number === null) section += 1;
        leadIn = '';
        return;
      }
      const wordings = isRow(line) ? readTable(block) : readList(block, leadIn || heading);
      for (const wording of wordings) {
        passages.push({ ...wording, page: page.number, section, heading });
      }
      leadIn = line.endsWith(':') ? (wordings.at(-1)?.text.slice(0, -1) ?? '') : '';
    });
  }
  return passages;
}

/** A page can also open with "term – meaning" or with the end of the last page's sentence. */
function hasNoMeaning(line: string): boolean {
  const meaning = /(?:: | [-–—=] )(.*)/.exec(line)?.[1] ?? '';
  return !/^[a-z]/.test(line) && !(/^[a-z]/.test(meaning) && hasFunctionWord(meaning));
}
