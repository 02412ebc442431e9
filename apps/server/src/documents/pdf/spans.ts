import { BULLET, cleanText, shiftDigits } from '../clean-text';
import type { Glyph } from './glyphs';

/** Text on one baseline with no wide gap in it: a printed line, or a line of a table cell. */
export interface Span {
  text: string;
  left: number;
  /** Where the words begin, after any bullet or number. */
  textLeft: number;
  right: number;
  baseline: number;
  size: number;
  /** The font's weight at the span's start and end. */
  weights: [number, number];
  startsItem: boolean;
}

// Distances are in ems.
const CELL_GAP = 0.9;
const CELL_GAP_BETWEEN_NUMBERS = 0.6;
const WIDEST_GAP_AFTER_MARKER = 4;
const LINE_SHIFT = 0.7;
const WIDEST_LINE_SPACING = 2.4;

const MARKER = /^(?:[^\p{L}\p{N}]|o|\(?(?:\d{1,3}|[a-zA-Z]|[ivxIVX]{1,4})[.)]|\d+(?:\.\d+)+\.?)$/u;
const NUMBERED = /^\(?(?:\d{1,3}|[a-zA-Z]|[ivxIVX]{1,4})[.)] /;
const LONGEST_MARKER = 8;

export function toSpans(glyphs: Glyph[]): Span[] {
  const runs: Glyph[][] = [];
  let run: Glyph[] = [];
  let tallest: Glyph | undefined;
  for (const glyph of glyphs) {
    if (!tallest || !continuesRun(run, tallest, glyph)) {
      run = [];
      runs.push(run);
      tallest = glyph;
    }
    run.push(glyph);
    if (glyph.size >= tallest.size) tallest = glyph;
  }
  return runs.flatMap((glyphsOfRun) => toSpan(glyphsOfRun) ?? []);
}

/** Whether `next` could be the following line of the same paragraph or cell. */
export function isBelow(span: Span, next: Span): boolean {
  const drop = (next.baseline - span.baseline) / Math.max(span.size, next.size);
  const overlaps = next.left < span.right && next.right > span.left;
  return overlaps && drop > LINE_SHIFT && drop < WIDEST_LINE_SPACING;
}

export function onSameLine(a: Span, b: Span): boolean {
  return Math.abs(a.baseline - b.baseline) < LINE_SHIFT * Math.max(a.size, b.size);
}

function continuesRun(run: Glyph[], tallest: Glyph, glyph: Glyph): boolean {
  const em = Math.max(tallest.size, glyph.size);
  if (Math.abs(glyph.baseline - tallest.baseline) > LINE_SHIFT * em) return false;

  const last = run.at(-1) ?? tallest;
  const gap = (glyph.left - last.right) / em;
  if (gap > CELL_GAP_BETWEEN_NUMBERS && /^\d\d$/.test(last.character + glyph.character))
    return false;
  if (gap < CELL_GAP) return gap > -3;
  return gap < WIDEST_GAP_AFTER_MARKER && isMarker(run);
}

function isMarker(glyphs: Glyph[]): boolean {
  if (glyphs.length > LONGEST_MARKER) return false;
  return MARKER.test(glyphs.map((glyph) => glyph.character).join(''));
}

function toSpan(run: Glyph[]): Span | undefined {
  const typical = run.toSorted((a, b) => b.size - a.size)[Math.floor(run.length / 3)];
  const first = run[0];
  const last = run.at(-1);
  if (!typical || !first || !last) return undefined;

  let raw = '';
  let previous = first;
  for (const glyph of run) {
    const gap = (glyph.left - previous.right) / typical.size;
    // PDFium reports a line break after a raised or lowered character, even where the word goes on.
    const touchesScript = glyph.size !== previous.size && gap < 0.1;
    if (gap >= CELL_GAP || (glyph.afterSpace && !touchesScript)) raw += ' ';
    raw += scripted(glyph, typical);
    previous = glyph;
  }
  // Word draws its second-level bullet as the letter o.
  const hasLetterBullet =
    raw.startsWith('o ') && (run[1]?.left ?? 0) - first.right > typical.size / 2;
  const text = cleanText(hasLetterBullet ? BULLET + raw.slice(2) : raw);
  // TeX draws some accents apart from their letters.
  if (/^\p{Sk}?$/u.test(text)) return undefined;

  const markerLength = text.startsWith(BULLET) ? 1 : (NUMBERED.exec(text)?.[0].trim().length ?? 0);
  const firstOfWords = run[markerLength] ?? first;
  return {
    text,
    left: first.left,
    textLeft: firstOfWords.left,
    right: last.right,
    baseline: typical.baseline,
    size: typical.size,
    weights: [firstOfWords.weight, last.weight],
    startsItem: markerLength > 0,
  };
}

function scripted(glyph: Glyph, typical: Glyph): string {
  if (glyph.size > typical.size * 0.9) return glyph.character;
  const rise = (typical.baseline - glyph.baseline) / typical.size;
  if (rise > 0.2) return shiftDigits(glyph.character, 'raised');
  return rise < -0.05 ? shiftDigits(glyph.character, 'lowered') : glyph.character;
}
