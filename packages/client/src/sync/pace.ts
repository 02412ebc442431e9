import { MINUTE, SECOND } from '@flashcard-quiz/core/time';
import type { DeviceTable } from '../store/schema';

/** A run of ratings shares one request; anything else leaves almost at once. */
export function delayAfterChange(tables: ReadonlySet<DeviceTable>): number {
  return tables.has('review') ? 10 * SECOND : SECOND / 2;
}

export function delayAfterFailures(failures: number): number {
  return Math.min(2 ** failures * SECOND, 5 * MINUTE);
}

/** Polls slow down for as long as they bring nothing. */
export function delayAfterQuietPolls(polls: number): number {
  return Math.min(2 ** polls * 15 * SECOND, 2 * MINUTE);
}
