import { BULLET } from '../clean-text';
import { textLines } from './text-body';
import { child, children, type XmlElement } from './xml';

/** A diagram as the outline that its author typed: each node, then its sub-nodes as list items. */
export function smartArtLines(data: XmlElement): string[] {
  const points = children(child(data, 'ptLst'), 'pt');
  const unread = new Map(points.map((point) => [point.attributes.modelId, point]));

  const subNodes = new Map<string | undefined, (string | undefined)[]>();
  const links = children(child(data, 'cxnLst'), 'cxn')
    .map((link) => link.attributes)
    .filter(({ type = 'parOf' }) => type === 'parOf')
    .sort((a, b) => Number(a.srcOrd) - Number(b.srcOrd));
  for (const { srcId, destId } of links) {
    const siblings = subNodes.get(srcId) ?? [];
    siblings.push(destId);
    subNodes.set(srcId, siblings);
  }

  const outline = (id: string | undefined, depth: number): string[] => {
    const point = unread.get(id);
    if (!point) return [];
    unread.delete(id);
    const own = textLines(child(point, 't')).map((line) =>
      depth > 1 && !line.startsWith(BULLET) ? BULLET + line : line,
    );
    return [...own, ...(subNodes.get(id) ?? []).flatMap((next) => outline(next, depth + 1))];
  };
  const roots = points.filter((point) => point.attributes.type === 'doc');
  return [...roots, ...points].flatMap((point) => outline(point.attributes.modelId, 0));
}
