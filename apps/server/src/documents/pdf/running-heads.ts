import type { Box } from '../reading-order';
import { tally } from '../tally';
import { onSameLine, type Span } from './spans';

export interface PrintedPage {
  spans: Span[];
  bounds: Box;
}

const MARGIN_SHARE = 0.16;
const MOST_MARGIN_LINES = 5;
// In ems, from baseline to baseline. Text any closer to the body is part of it.
const GAP_TO_BODY = 1.9;
const PAGE_NUMBER =
  /^(?:page|pahina|slide|p\.)?[ –-]*(\d{1,4}|[ivx]{1,5})(?: ?(?:of|ng|\/) ?\d+)?[ –-]*$/i;
const SCANNER_STAMP = /^(?:CS )?(?:Scanned (?:with|by) \w+|CamScanner)$/i;

/** The size that half of the document's characters reach. */
export function bodySize(pages: PrintedPage[]): number {
  const spans = pages.flatMap((page) => page.spans).sort((a, b) => a.size - b.size);
  let left = spans.reduce((sum, span) => sum + span.text.length, 0) / 2;
  return spans.find((span) => (left -= span.text.length) <= 0)?.size ?? 0;
}

/** Each page's spans without headers, footers and page numbers. Repeated slide titles stay. */
export function withoutRunningHeads(pages: PrintedPage[], body: number): Span[][] {
  const margins = pages.map(marginLines);
  const repeats = tally(margins.flatMap((lines) => [...new Set(lines.flat().map(repeatKey))]));
  const numberings = tally(
    margins.flatMap((lines, index) => [
      ...new Set(lines.flatMap((line) => numberingKeys(line, index))),
    ]),
  );
  const often = Math.max(2, Math.min(3, pages.length));

  return pages.map(({ spans, bounds }, index) => {
    const isSlide = bounds.right - bounds.left > bounds.bottom - bounds.top;
    const largest = spans.reduce((size, span) => Math.max(size, span.size), 0);

    const isRunning = (span: Span, line: Span[]) => {
      const seen = repeats.get(repeatKey(span)) ?? 0;
      const isNumbered =
        line.some((other) => other.text === String(index + 1)) ||
        numberingKeys(line, index).some((key) => (numberings.get(key) ?? 0) >= often);
      const isAtTop = span.baseline < (bounds.top + bounds.bottom) / 2;
      const isBareNumber = line.length === 1 && PAGE_NUMBER.test(span.text);
      if (isSlide && isAtTop && span.size === largest && span.size >= body) return isBareNumber;
      // A large line is a heading, unless it is a letterhead that stands on most pages unchanged.
      if (span.size > body * 1.15) {
        return !isSlide && !isNumbered && seen >= Math.max(often, pages.length * 0.8);
      }
      return isBareNumber || isNumbered || seen >= often;
    };

    const lines = margins[index] ?? [];
    const running = new Set(lines.flatMap((line) => line.filter((span) => isRunning(span, line))));
    return spans.filter((span) => !running.has(span) && !SCANNER_STAMP.test(span.text));
  });
}

function marginLines({ spans, bounds }: PrintedPage): Span[][] {
  const lines: Span[][] = [];
  for (const span of spans.toSorted((a, b) => a.baseline - b.baseline)) {
    const line = lines.at(-1);
    if (line?.[0] && onSameLine(line[0], span)) line.push(span);
    else lines.push([span]);
  }
  const margin = (bounds.bottom - bounds.top) * MARGIN_SHARE;
  return [
    ...linesApartFromBody(lines, (span) => span.baseline < bounds.top + margin),
    ...linesApartFromBody(lines.toReversed(), (span) => span.baseline > bounds.bottom - margin),
  ];
}

function linesApartFromBody(fromEdge: Span[][], inMargin: (span: Span) => boolean): Span[][] {
  let count = 0;
  for (const [index, [span]] of fromEdge.slice(0, MOST_MARGIN_LINES).entries()) {
    if (!span || !inMargin(span) || span.text.startsWith('•')) break;
    const inner = fromEdge[index + 1]?.[0]?.baseline ?? Infinity;
    const isLoneNumber = index === 0 && fromEdge[0]?.length === 1 && PAGE_NUMBER.test(span.text);
    if (isLoneNumber || Math.abs(inner - span.baseline) > GAP_TO_BODY * span.size)
      count = index + 1;
  }
  return fromEdge.slice(0, count);
}

function repeatKey(span: Span): string {
  return `${Math.round(span.baseline / 4)} ${span.text}`;
}

/** Lines share a key when they stand at one height and hold a number that rises with the page. */
function numberingKeys(line: Span[], pageIndex: number): string[] {
  return line.flatMap((span) => {
    const digits =
      PAGE_NUMBER.exec(span.text) ??
      /(?:page|pahina|[|•–-]) (\d{1,4})(?: of \d+)?$/i.exec(span.text) ??
      /^(\d{1,4}) \|/.exec(span.text);
    const number = Number(digits?.[1]);
    return Number.isNaN(number) ? [] : [`${Math.round(span.baseline / 4)} ${number - pageIndex}`];
  });
}
