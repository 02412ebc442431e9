import { DocumentError } from '../document-error';
import type { Box } from '../reading-order';
import { tally } from '../tally';
import type { OpenPdf } from './pdfium';

/** Positions are in points, turned so that the page's main text runs left to right. */
export interface Glyph {
  character: string;
  afterSpace: boolean;
  left: number;
  right: number;
  baseline: number;
  size: number;
  weight: number;
}

const LAST_CODE_POINT = 0x10ffff;
const HYPHEN_MARK = 2;
const SOFT_HYPHEN = 0xad;
// The text layer of a crooked scan leans a little; watermarks and side stamps lean a lot.
const DEGREES_PER_DIRECTION = 15;

/** A page's characters in the order they were drawn, without those that run across the rest. */
export function readGlyphs(
  pdf: OpenPdf,
  pageIndex: number,
  spendCharacters: (count: number) => void,
): { glyphs: Glyph[]; bounds: Box } {
  const { pdfium, document, scratch } = pdf;
  const page = pdfium._FPDF_LoadPage(document, pageIndex);
  if (!page) throw new DocumentError('file_damaged');
  const text = pdfium._FPDFText_LoadPage(page);
  const count = pdfium._FPDFText_CountChars(text);
  spendCharacters(count);

  const glyphs: (Glyph & { degrees: number })[] = [];
  let style = { object: -1, size: 0, weight: 0, degrees: 0 };
  let afterSpace = false;
  for (let index = 0; index < count; index++) {
    const character = characterAt(pdf, text, index);
    if (character.trim() === '') {
      afterSpace ||= character !== '';
      continue;
    }
    const object = pdfium._FPDFText_GetTextObject(text, index);
    if (object !== style.object) style = { object, ...styleAt(pdf, text, index) };
    const { size, weight, degrees } = style;

    pdfium._FPDFText_GetLooseCharBox(text, index, scratch);
    const { left, right } = scratchBox(pdf, degrees);
    pdfium._FPDFText_GetCharOrigin(text, index, scratch, scratch + 8);
    const origin = scratch / 8;
    const baseline = turn(pdfium.HEAPF64[origin], pdfium.HEAPF64[origin + 1], degrees).y;

    glyphs.push({ character, afterSpace, left, right, baseline, size, weight, degrees });
    afterSpace = false;
  }

  const directions = [...tally(glyphs.map((glyph) => glyph.degrees))];
  const mainDegrees = directions.sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
  pdfium._FPDF_GetPageBoundingBox(page, scratch);
  const bounds = scratchBox(pdf, mainDegrees);
  pdfium._FPDFText_ClosePage(text);
  pdfium._FPDF_ClosePage(page);
  return { glyphs: glyphs.filter((glyph) => glyph.degrees === mainDegrees), bounds };
}

function characterAt({ pdfium }: OpenPdf, text: number, index: number): string {
  const code = pdfium._FPDFText_GetUnicode(text, index);
  if (code === SOFT_HYPHEN) return '-';
  if (code === HYPHEN_MARK && pdfium._FPDFText_IsHyphen(text, index)) return '-';
  return code > 0 && code <= LAST_CODE_POINT ? String.fromCodePoint(code) : '';
}

function styleAt({ pdfium, scratch }: OpenPdf, text: number, index: number) {
  pdfium._FPDFText_GetMatrix(text, index, scratch);
  const [a = 1, b = 0, c = 0, d = 1] = pdfium.HEAPF32.subarray(scratch / 4, scratch / 4 + 4);
  const direction = Math.round((Math.atan2(b, a) * 180) / Math.PI / DEGREES_PER_DIRECTION);
  // The determinant gives the height without the slant of imitation italics.
  const scale = Math.abs(a * d - b * c) / (Math.hypot(a, b) || 1);
  return {
    size: Math.abs(pdfium._FPDFText_GetFontSize(text, index)) * scale,
    weight: pdfium._FPDFText_GetFontWeight(text, index),
    degrees: (direction * DEGREES_PER_DIRECTION + 360) % 360,
  };
}

function scratchBox({ pdfium: { HEAPF32 }, scratch }: OpenPdf, degrees: number): Box {
  const at = scratch / 4;
  const one = turn(HEAPF32[at], HEAPF32[at + 1], degrees);
  const other = turn(HEAPF32[at + 2], HEAPF32[at + 3], degrees);
  return {
    left: Math.min(one.x, other.x),
    right: Math.max(one.x, other.x),
    top: Math.min(one.y, other.y),
    bottom: Math.max(one.y, other.y),
  };
}

function turn(x = 0, y = 0, degrees = 0) {
  if (degrees === 0) return { x, y: -y };
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos + y * sin, y: x * sin - y * cos };
}
