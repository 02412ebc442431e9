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

  const rows = gapsBetween(boxes, 'top', 'bottom');
  const columns = gapsBetween(boxes, 'left', 'right');
  const { sorted, widest } = columns.widest > rows.widest ? columns : rows;
  if (widest <= 0) return boxes;

  const partOf = new Map<T, number>();
  let lastPart = 0;
  for (const { box, gapBefore } of sorted) {
    if (gapBefore >= widest * SIMILAR_GAP) lastPart++;
    partOf.set(box, lastPart);
  }
  const parts = Array.from({ length: lastPart + 1 }, (): T[] => []);
  for (const box of boxes) parts[partOf.get(box) ?? 0]?.push(box);
  return parts.flatMap((part) => inReadingOrder(part, depth + 1));
}

function gapsBetween<T extends Box>(boxes: T[], start: 'top' | 'left', end: 'bottom' | 'right') {
  let reached = -Infinity;
  let widest = 0;
  const sorted = boxes
    .toSorted((a, b) => a[start] - b[start])
    .map((box, index) => {
      const gapBefore = index === 0 ? 0 : box[start] - reached;
      reached = Math.max(reached, box[end]);
      widest = Math.max(widest, gapBefore);
      return { box, gapBefore };
    });
  return { sorted, widest };
}
