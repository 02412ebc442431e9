// Cards that have to be spread out get room for many more moves.
const SMALLEST_SPREAD = 2 ** -10;

/**
 * `count` rising positions strictly between two neighbours, either of which may be missing.
 * Null when the neighbours tie, or are too close.
 */
export function positionsBetween(
  before: number | undefined,
  after: number | undefined,
  count: number,
): number[] | null {
  const low = before ?? (after === undefined ? -1 : after - count - 1);
  const high = after ?? low + count + 1;
  const step = (high - low) / (count + 1);
  if (count > 1 && step < SMALLEST_SPREAD) return null;
  const positions = Array.from({ length: count }, (_, index) => low + step * (index + 1));
  const rising = [...positions, high].every((next, index) => next > (positions[index - 1] ?? low));
  return rising ? positions : null;
}
