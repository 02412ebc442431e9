import type { SourcePage } from '@flashcard-quiz/core/generation/source-page';
import { createBudget } from '../budget';
import { DocumentError } from '../document-error';
import { DOCUMENT_LIMITS } from '../document-limits';
import { inReadingOrder } from '../reading-order';
import { tally } from '../tally';
import { openOfficePackage, type Part } from './office-package';
import { type TextShape, textShapes } from './shapes';
import { child, children } from './xml';

const MARGIN_SHARE = 0.12;
const FEWEST_FOOTER_REPEATS = 3;

export function readPptx(file: Uint8Array): SourcePage[] {
  const main = openOfficePackage(file);
  const presentation = main?.readXml();
  if (!main || presentation?.name !== 'presentation') throw new DocumentError('file_unsupported');

  const slideIds = children(child(presentation, 'sldIdLst'), 'sldId');
  createBudget(DOCUMENT_LIMITS.pages)(slideIds.length);
  const spendCharacters = createBudget(DOCUMENT_LIMITS.characters);

  const slides = slideIds.flatMap((slideId, index) => {
    const part = main.linkedById(slideId.attributes[':id']);
    if (!part) throw new DocumentError('file_damaged');
    const slide = part.readXml();
    if (['0', 'false'].includes(slide.attributes.show ?? '')) return [];

    const shapes = textShapes(part, slide);
    const notes = speakerNotes(part);
    for (const { lines } of [...shapes, ...notes]) {
      for (const line of lines) spendCharacters(line.length);
    }
    return [{ number: index + 1, shapes, notes }];
  });

  const isFooter = footerTest(
    slides.map((slide) => slide.shapes),
    Number(child(presentation, 'sldSz')?.attributes.cy),
  );
  return slides.map(({ number, shapes, notes }) => ({
    number,
    text: [...titleFirst(shapes.filter((shape) => !isFooter(shape))), ...notes]
      .flatMap((shape) => shape.lines)
      .join('\n'),
  }));
}

function speakerNotes(slide: Part): TextShape[] {
  const notes = slide.linkedByType('notesSlide');
  return notes ? textShapes(notes, notes.readXml()) : [];
}

function titleFirst(shapes: TextShape[]): TextShape[] {
  const others = shapes
    .filter((shape) => shape.role !== 'title')
    .sort((a, b) => a.top - b.top || a.left - b.left);
  return [...shapes.filter((shape) => shape.role === 'title'), ...inReadingOrder(others)];
}

/** Finds footers that are plain text boxes: the same words at the foot of half of the slides. */
function footerTest(slides: TextShape[][], slideHeight: number) {
  const isAtFoot = (shape: TextShape) =>
    !shape.role && (shape.top + shape.bottom) / 2 > slideHeight * (1 - MARGIN_SHARE);
  const key = (shape: TextShape) => shape.lines.join('\n').replace(/\d+/g, '#');
  const repeats = tally(slides.flatMap((shapes) => [...new Set(shapes.filter(isAtFoot).map(key))]));
  const often = Math.max(FEWEST_FOOTER_REPEATS, slides.length / 2);
  return (shape: TextShape) => isAtFoot(shape) && (repeats.get(key(shape)) ?? 0) >= often;
}
