/** Y grows downwards. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// Past this depth a page is a drawing, and further cuts would only cost time.
const MOST_NESTED_CUTS = 40;
const SIMILAR_GAP = 0.8;

/**
 * Orders boxes as the eye groups them: cuts along the widest empty strips, across or down, and
 * repeats within each part. Boxes that no strip separates keep the order they came in.
 */
export function inReadingOrder<T extends Box>(boxes: T[], depth = 0): T[] {
  if (boxes.length < 2 || depth > MOST_NESTED_CUTS) return boxes;

  const rows = cut(boxes, 'top', 'bottom');
  const columns = cut(boxes, 'left', 'right');
  const readsAsColumns =
    columns.widestGap > rows.widestGap && (boxes.length === 2 || startLevel(columns.parts));
  const { parts } = readsAsColumns ? columns : rows;
  return parts.length === 1 ? boxes : parts.flatMap((part) => inReadingOrder(part, depth + 1));
}

function cut<T extends Box>(boxes: T[], start: 'top' | 'left', end: 'bottom' | 'right') {
  let reached = -Infinity;
  let widestGap = 0;
  const gaps = boxes
    .toSorted((a, b) => a[start] - b[start])
    .map((box, index) => {
      const gapBefore = index === 0 ? 0 : box[start] - reached;
      reached = Math.max(reached, box[end]);
      widestGap = Math.max(widestGap, gapBefore);
      return { box, gapBefore };
    });

  const partOf = new Map<T, number>();
  let lastPart = 0;
  for (const { box, gapBefore } of gaps) {
    if (gapBefore > widestGap * SIMILAR_GAP) lastPart++;
    partOf.set(box, lastPart);
  }
  const parts = Array.from({ length: lastPart + 1 }, (): T[] => []);
  for (const box of boxes) parts[partOf.get(box) ?? 0]?.push(box);
  return { parts, widestGap };
}

/** Columns start at about one height. Scattered boxes do not, and are read from the top. */
function startLevel(columns: Box[][]): boolean {
  const heads = columns.map((column) => column.reduce((a, b) => (b.top < a.top ? b : a)));
  const lowestTop = heads.reduce((top, head) => Math.max(top, head.top), -Infinity);
  return heads.every((head) => lowestTop < (head.top + head.bottom) / 2);
}
