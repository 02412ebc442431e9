import { isBelow, onSameLine, type Span } from './spans';

// Distances are in ems.
const WIDEST_GAP_IN_LINE = 3;
const NARROWEST_COLUMN = 7;
const WIDE_COLUMN = 16;
const NEARBY_LINES = 8;

const UNFINISHED =
  /(?:[,&(=+]|\S-| (?:of|the|an?|and|or|in|to|by|for|with|from|is|are|that|as|ng|sa|ang|mga|ay|at|na|ni|si))$/;
const FINISHED = /[.!?:][”"’)]?[⁰¹²³⁴-⁹]*$/;
const STARTS_ENTRY = /^[^\s.,;:]+(?: [^\s.,;:]+){0,3}(?: [-–—=]|:) /;

/** Groups printed lines into the headings, paragraphs and list items that they were wrapped from. */
export function toParagraphs(spans: Span[], body: number): Span[][] {
  const lines = mergeNeighbours(spans);
  const paragraphs: Span[][] = [];
  for (const [index, line] of lines.entries()) {
    const paragraph = paragraphs.at(-1);
    const nearby = lines.slice(Math.max(0, index - NEARBY_LINES), index + NEARBY_LINES);
    if (paragraph && continues(paragraph, line, nearby, body)) paragraph.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs;
}

/** Justified text and formulas have gaps as wide as those between cells. */
function mergeNeighbours(spans: Span[]): Span[] {
  const lines: Span[] = [];
  for (const span of spans) {
    const line = lines.at(-1);
    const gap = line ? (span.left - line.right) / span.size : Infinity;
    if (line && onSameLine(line, span) && gap > -1 && gap < WIDEST_GAP_IN_LINE) {
      line.text += ` ${span.text}`;
      line.right = span.right;
      line.weights = [line.weights[0], span.weights[1]];
    } else {
      lines.push({ ...span });
    }
  }
  return lines;
}

function continues(paragraph: Span[], next: Span, nearby: Span[], body: number): boolean {
  const [first] = paragraph;
  const line = paragraph.at(-1);
  if (!first || !line || next.text.startsWith('•')) return false;
  const em = line.size;
  if (Math.abs(next.size - em) > em * 0.08) return false;

  const tail = line.text.slice(-12);
  const startsLower = /^\p{Ll}/u.test(next.text);
  const unfinished = UNFINISHED.test(tail);
  const finished = FINISHED.test(tail);
  const width = (line.right - line.left) / em;

  if (!isBelow(line, next)) {
    const topOfNextColumn = next.left > line.right && next.baseline < line.baseline - 4 * em;
    return topOfNextColumn && startsLower && !finished && width > WIDE_COLUMN;
  }
  const spacing = (next.baseline - line.baseline) / em;
  const hangs = first.startsItem && Math.abs(next.left - first.textLeft) < em / 3;
  if (next.startsItem && !(unfinished && !tail.endsWith(','))) return false;
  if (hangs && spacing < 1.7) return true;
  if (em > body * 1.25 && spacing < 1.5) return !finished || tail.endsWith(':');

  const earlier = paragraph.at(-2);
  if (earlier && spacing > ((line.baseline - earlier.baseline) / em) * 1.25) return false;
  if (unfinished && (startsLower || width > NARROWEST_COLUMN)) return true;
  if (STARTS_ENTRY.test(next.text) && (!startsLower || STARTS_ENTRY.test(first.text))) return false;

  const column = nearby.filter((other) => other.left < line.right && other.right > line.left);
  if (!isFull(line, next, column)) return false;
  if (startsLower) return width > NARROWEST_COLUMN;

  // A capital may start a new paragraph, so it takes more to join it.
  const indented = next.left > line.left + em / 2;
  const changesFont = Math.abs(line.weights[1] - next.weights[0]) > 150;
  const isSpacedAsWrapped = spacing < wrappedSpacing(column) * 1.1;
  return width > WIDE_COLUMN && isSpacedAsWrapped && !changesFont && !(indented && finished);
}

/** The line spacing where a sentence plainly runs on, or 0 if none does. */
function wrappedSpacing(column: Span[]): number {
  const spacings = column.flatMap((line, index) => {
    const above = column[index - 1];
    const runsOn = above && isBelow(above, line) && /^\p{Ll}/u.test(line.text) && !line.startsItem;
    return runsOn ? [(line.baseline - above.baseline) / line.size] : [];
  });
  return spacings.sort((a, b) => a - b)[Math.floor(spacings.length / 2)] ?? 0;
}

/** Whether the next line's first word had no room at the end of this one. */
function isFull(line: Span, next: Span, column: Span[]): boolean {
  const sameSize = column.filter((other) => Math.abs(other.size - line.size) < line.size * 0.08);
  const rights = sameSize.map((other) => other.right).sort((a, b) => b - a);
  // One overlong line, such as a title across both columns, says nothing about the margin.
  const margin = rights[Math.floor(rights.length / 5)] ?? line.right;
  const firstWordShare = (next.text.split(' ', 1).join('').length + 2) / next.text.length;
  return line.right + (next.right - next.left) * firstWordShare + line.size > margin;
}
