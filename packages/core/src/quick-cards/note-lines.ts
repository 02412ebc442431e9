import type { SourcePage } from '../generation/source-page';
import { collapseSpaces } from '../text/fold';
import { toStorable } from '../text/storable';
import { isTerm, wordCount } from './phrases';
import { type Pair, splitPair } from './split-pair';

export interface NoteLine {
  /** Without its list marker and Markdown. */
  text: string;
  /** As it was written, for quoting. */
  written: string;
  /** Such as "•", "1." or "b)"; empty for a line that is no list item. */
  marker: string;
  indent: number;
  afterBlank: boolean;
  markedAsHeading: boolean;
  pair: Pair | undefined;
  cells: string[] | undefined;
  /** Set once a question has been merged with the lines that answer it. */
  answer?: string;
}

const MARKER =
  /^(?:[•◦▪●○■➢➤►✓❖·\uf0a7\uf0b7\uf0d8]\s*|[-–—*+>]\s+|-(?=[A-Za-z])|o\t)?(?:(?:\(?(?:\d{1,3}|[a-zA-Z]|[ivxIVX]{2,4})(?:\.\)|[.)]))(?:\s+|(?=[A-Z][a-z])))?/;
const DEFINITION_NUMBER = /^Definition \d[\d.]{0,8}[.:] /;
const BOLD = /(\*\*|__)(?=[^\s_*])([^*_]{1,200})\1/g;
const BOLD_TERM = /^\*\*([^*]{1,80})\*\* (?!is |are |ay |refers |means )(.+)/;
const ENDS_MID_PHRASE =
  /(?:,| (?:of|the|an?|and|or|in|to|by|for|with|is|are|that|ng|sa|ang|mga|ay|na))$/;
const SHORTEST_WRAPPED_LINE = 35;
const FULL_LINE = 45;

export function noteLines(page: SourcePage): NoteLine[] {
  const rows = page.text
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
    .map((row) => toStorable(row).replace(/[\u200b\ufeff\u00ad]/g, ''));
  const whole = page.number === null ? unwrap(rows) : rows;
  return whole.flatMap((row, index) =>
    row.trim() === '' ? [] : [parseLine(row, whole[index - 1]?.trim() === '')],
  );
}

/** Text that is copied from a PDF or an e-mail has a line break wherever it was wrapped. */
function unwrap(rows: string[]): string[] {
  const paragraphs: { rows: string[]; entry: Pair | undefined }[] = [];
  for (const row of rows) {
    const line = parseLine(row, false);
    const paragraph = paragraphs[paragraphs.length - 1];
    const above = paragraph?.rows[paragraph.rows.length - 1]?.trim() ?? '';
    if (paragraph && runsOn(above, line, paragraph.entry)) paragraph.rows.push(line.written);
    else paragraphs.push({ rows: [row], entry: line.pair });
  }
  return paragraphs.map((paragraph) => paragraph.rows.map((row) => row.trimEnd()).join(' '));
}

/** `entry` is what the paragraph so far began with, if that was a "term – meaning" line. */
function runsOn(above: string, line: NoteLine, entry: Pair | undefined): boolean {
  const { text, pair } = line;
  if (above.length < SHORTEST_WRAPPED_LINE || text === '') return false;
  if (line.marker || line.markedAsHeading || line.cells) return false;
  if (/[.!?:]["”)]?$|^#/.test(above) || /[\t|]/.test(above)) return false;

  const isMidSentence = /^[a-z(]/.test(text) || ENDS_MID_PHRASE.test(above);
  const isFull = above.length >= FULL_LINE;
  if (pair && (wordCount(pair.term) <= 4 || isTerm(pair.term))) {
    // Prose has colons and dashes too, and a wrap can leave one near the start of a line.
    const followsEntry = entry?.separator === pair.separator && isTerm(entry.term);
    return isMidSentence && isFull && !followsEntry && !/ [-–=] /.test(text);
  }
  const startsStatement = /^(?:The|An?|Ang|Si) |^(?:\S+ ){1,3}(?:is|are|refers|means) /.test(text);
  const looksLikeProse = text.includes('.') || text.length >= FULL_LINE;
  return isMidSentence || (isFull && looksLikeProse && !startsStatement);
}

function parseLine(row: string, afterBlank: boolean): NoteLine {
  const written = row.trim();
  const unmarked = written.replace(/^#{1,6} /, '');
  const plain = unmarked.replace(BOLD, '$2');
  // "E. coli" starts with an initial, not with a list letter.
  const marker =
    /^[A-Z]\. [a-z]{3}/.test(plain) && splitPair(plain) ? '' : (MARKER.exec(plain)?.[0] ?? '');
  const text = collapseSpaces(plain.slice(marker.length)).replace(DEFINITION_NUMBER, '');
  const cells = cellsOf(marker ? plain.slice(marker.length) : row.replace(BOLD, '$2'));

  const bold = BOLD_TERM.exec(unmarked.slice(marker.length));
  const boldPair: Pair | undefined =
    bold?.[1] && bold[2] && /^(?:[A-Z]|an? |the )/.test(bold[2])
      ? { term: bold[1], meaning: bold[2], separator: 'dash' }
      : undefined;

  return {
    text,
    written,
    marker: marker.trim(),
    indent: row.length - row.trimStart().length,
    afterBlank,
    markedAsHeading: unmarked !== written || /^\*\*[^*]+\*\*:?$/.test(written),
    pair: splitPair(text) ?? boldPair,
    cells,
  };
}

function cellsOf(row: string): string[] | undefined {
  const isMarkdown = row.trim().startsWith('|') || row.includes(' | ') || row.includes('-|-');
  const cells = (
    isMarkdown
      ? row
          .trim()
          .replace(/^\||\|$/g, '')
          .split('|')
      : row.split('\t')
  ).map(collapseSpaces);
  // In "term<tab>– meaning" the tab only lines the meanings up.
  const isAlignedPair =
    !isMarkdown &&
    /[:=–-]\t|\t[:=–-]\s/.test(row) &&
    cells.filter((cell) => cell.length > 1).length <= 2;
  return cells.filter(Boolean).length > 1 && !isAlignedPair ? cells : undefined;
}
