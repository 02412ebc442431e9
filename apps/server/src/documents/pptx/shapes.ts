import type { Box } from '../reading-order';
import type { Part } from './office-package';
import { inheritance, roleOf, shapeTree, templateOf } from './placeholders';
import { smartArtLines } from './smart-art';
import { tableLines, textLines } from './text-body';
import { child, isTrue, type XmlElement } from './xml';

export interface TextShape extends Box {
  role: ReturnType<typeof roleOf>;
  lines: string[];
}

const NOWHERE: Box = { left: 0, top: 0, right: 0, bottom: 0 };

/** Every visible shape that holds text, with its place on the slide. */
export function textShapes(part: Part, slide: XmlElement): TextShape[] {
  const template = templateOf(part);

  const visit = (shape: XmlElement): TextShape[] => {
    if (isTrue(child(shape.children[0], 'cNvPr')?.attributes.hidden)) return [];
    if (shape.name === 'AlternateContent') return shape.children[0]?.children.flatMap(visit) ?? [];
    if (shape.name === 'grpSp') {
      const transform = child(shape, 'grpSpPr', 'xfrm');
      return shape.children.flatMap(visit).map((inner) => placeInGroup(inner, transform));
    }

    const role = roleOf(shape);
    const { shapes, listStyles } = inheritance(shape, template);
    const lines =
      shape.name === 'graphicFrame'
        ? graphicLines(part, child(shape, 'graphic', 'graphicData'))
        : textLines(child(shape, 'txBody'), listStyles);
    if (role === 'footer' || lines.length === 0) return [];

    const transform = [shape, ...shapes]
      .map((each) => child(each, 'spPr', 'xfrm') ?? child(each, 'xfrm'))
      .find(Boolean);
    const box = boxOf(transform, 'off', 'ext') ?? NOWHERE;
    return [{ ...box, role, lines: role === 'title' ? [lines.join(' ')] : lines }];
  };

  return shapeTree(slide)?.children.flatMap(visit) ?? [];
}

function graphicLines(slide: Part, graphic: XmlElement | undefined): string[] {
  const table = child(graphic, 'tbl');
  if (table) return tableLines(table);
  const diagram = slide.linkedById(child(graphic, 'relIds')?.attributes[':dm']);
  return diagram ? smartArtLines(diagram.readXml()) : [];
}

function boxOf(transform: XmlElement | undefined, offset: string, extent: string): Box | undefined {
  const { x, y } = child(transform, offset)?.attributes ?? {};
  const { cx, cy } = child(transform, extent)?.attributes ?? {};
  const left = Number(x);
  const top = Number(y);
  const box = { left, top, right: left + Number(cx), bottom: top + Number(cy) };
  return Object.values(box).every(Number.isFinite) ? box : undefined;
}

/** A group has coordinates of its own, which are stretched to the box that it fills. */
function placeInGroup(shape: TextShape, transform: XmlElement | undefined): TextShape {
  const outer = boxOf(transform, 'off', 'ext');
  const inner = boxOf(transform, 'chOff', 'chExt');
  if (!outer || !inner) return shape;

  const scaleX = (outer.right - outer.left) / (inner.right - inner.left || 1);
  const scaleY = (outer.bottom - outer.top) / (inner.bottom - inner.top || 1);
  return {
    ...shape,
    left: outer.left + (shape.left - inner.left) * scaleX,
    right: outer.left + (shape.right - inner.left) * scaleX,
    top: outer.top + (shape.top - inner.top) * scaleY,
    bottom: outer.top + (shape.bottom - inner.top) * scaleY,
  };
}
