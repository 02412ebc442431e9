import type { Part } from './office-package';
import { child, children, type XmlElement } from './xml';

/** What a slide's placeholders take their position and bullets from. */
export interface Template {
  layout?: XmlElement;
  master?: XmlElement;
}

const parsed = new WeakMap<Part, XmlElement>();

function readOnce(part: Part | undefined): XmlElement | undefined {
  if (part && !parsed.has(part)) parsed.set(part, part.readXml());
  return part && parsed.get(part);
}

export function templateOf(slide: Part): Template {
  const layout = slide.linkedByType('slideLayout');
  return { layout: readOnce(layout), master: readOnce(layout?.linkedByType('slideMaster')) };
}

export function shapeTree(slide: XmlElement | undefined): XmlElement | undefined {
  return child(slide, 'cSld', 'spTree');
}

function placeholderOf(shape: XmlElement) {
  return child(shape.children[0], 'nvPr', 'ph')?.attributes;
}

/** A placeholder's job on the slide; undefined for a shape that the author drew. */
export function roleOf(shape: XmlElement): 'title' | 'subtitle' | 'footer' | 'body' | undefined {
  const placeholder = placeholderOf(shape);
  if (!placeholder) return undefined;
  const { type = 'body' } = placeholder;
  if (type === 'title' || type === 'ctrTitle') return 'title';
  if (type === 'subTitle') return 'subtitle';
  return ['ftr', 'hdr', 'dt', 'sldNum', 'sldImg'].includes(type) ? 'footer' : 'body';
}

/** The shapes and list styles that a placeholder inherits from, nearest first. */
export function inheritance(shape: XmlElement, { layout, master }: Template) {
  const role = roleOf(shape);
  if (!role) return { shapes: [], listStyles: [] };

  const index = placeholderOf(shape)?.idx;
  const sameRole = (slide: XmlElement | undefined) =>
    children(shapeTree(slide), 'sp').filter((other) => roleOf(other) === role);
  const inLayout = sameRole(layout);
  const shapes = [
    inLayout.find((other) => placeholderOf(other)?.idx === index) ?? inLayout[0],
    sameRole(master)[0],
  ].filter((other) => other !== undefined);

  const listStyles = shapes.map((other) => child(other, 'txBody', 'lstStyle'));
  if (role === 'body') listStyles.push(child(master, 'txStyles', 'bodyStyle'));
  return { shapes, listStyles: listStyles.filter((style) => style !== undefined) };
}
