import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { createBudget } from '../budget';
import { DOCUMENT_LIMITS } from '../document-limits';
import { type Box, inReadingOrder } from '../reading-order';
import { readGlyphs } from './glyphs';
import { createLineJoiner, type JoinLines } from './hyphenation';
import { toParagraphs } from './paragraphs';
import { openPdf } from './pdfium';
import { bodySize, withoutRunningHeads } from './running-heads';
import { type Span, toSpans } from './spans';
import { separateTables } from './tables';

interface Block extends Box {
  lines: string[];
}

export async function readPdf(file: Uint8Array): Promise<SourcePage[]> {
  const pdf = await openPdf(file);
  const pageCount = pdf.pdfium._FPDF_GetPageCount(pdf.document);
  createBudget(DOCUMENT_LIMITS.pages)(pageCount);

  const spendCharacters = createBudget(DOCUMENT_LIMITS.characters);
  const printed = Array.from({ length: pageCount }, (_, index) => {
    const { glyphs, bounds } = readGlyphs(pdf, index, spendCharacters);
    return { spans: toSpans(glyphs), bounds };
  });

  const body = bodySize(printed);
  const pages = withoutRunningHeads(printed, body);
  const joinLines = createLineJoiner(pages.flat());
  return pages.map((spans, index) => ({
    number: index + 1,
    text: inReadingOrder(toFlows(toBlocks(spans, body, joinLines), body))
      .flatMap((flow) => flow.lines)
      .join('\n'),
  }));
}

function toBlocks(spans: Span[], body: number, joinLines: JoinLines): Block[] {
  return separateTables(spans).flatMap((part) => {
    if ('spans' in part) {
      return toParagraphs(part.spans, body).map((lines) => toBlock(lines, [joinLines(lines)]));
    }
    const rows = part.rows.map((row) => row.map(joinLines).join('\t'));
    return [toBlock(part.rows.flat(2), rows)];
  });
}

function toBlock(spans: Span[], lines: string[]): Block {
  const boxes = spans.map(({ left, right, baseline, size }) => ({
    left,
    right,
    top: baseline - size * 0.8,
    bottom: baseline + size * 0.2,
  }));
  return { ...boxes.reduce(enclose), lines };
}

/** Blocks that were drawn down the page in turn are one column or text box, and stay together. */
function toFlows(blocks: Block[], body: number): Block[] {
  const flows: Block[] = [];
  let previousTop = 0;
  for (const block of blocks) {
    const flow = flows.at(-1);
    const goesDown =
      flow && block.top > previousTop - 3 * body && block.top < flow.bottom + 6 * body;
    if (goesDown && block.left < flow.right && block.right > flow.left) {
      Object.assign(flow, enclose(flow, block));
      for (const line of block.lines) flow.lines.push(line);
    } else {
      flows.push(block);
    }
    previousTop = block.top;
  }
  return flows;
}

function enclose(a: Box, b: Box): Box {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}
