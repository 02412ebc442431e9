import { localDate } from '@flashcard-quiz/core/streak/local-date';
import { DAY, MINUTE } from '@flashcard-quiz/core/time';

/** Every zone's offset is a multiple of this. */
const STEP = 15 * MINUTE;

/** The first instant of the next calendar day. Searched for, as clock changes stretch some days. */
function nextMidnight(now: number, timeZone: string): number {
  const today = localDate(now, timeZone);
  let before = Math.floor(now / STEP);
  let after = before + (2 * DAY) / STEP;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (localDate(middle * STEP, timeZone) > today) after = middle;
    else before = middle;
  }
  return after * STEP;
}

/**
 * When the free uses come back, given the end of the last day on which one was spent.
 * That is local midnight, except that a change of zone never ends a day early.
 */
export function quotaDayEnd(now: number, timeZone: string, lastEnd: number | null): number {
  if (lastEnd !== null && now < lastEnd) return lastEnd;
  const midnight = nextMidnight(now, timeZone);
  if (lastEnd === null) return midnight;
  const hasMoved = localDate(lastEnd - 1, timeZone) === localDate(lastEnd, timeZone);
  return hasMoved ? Math.max(midnight, lastEnd + DAY) : midnight;
}
