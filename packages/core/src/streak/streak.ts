import { daysBetween, type LocalDate } from './local-date';

export const CARDS_FOR_A_STUDIED_DAY = 5;

/** Time zones span 26 hours. A date further ahead than this came from a wrong clock. */
const MOST_DAYS_AHEAD = 2;

export interface Streak {
  current: number;
  best: number;
  lastStudyDate: LocalDate | null;
  studiedToday: boolean;
}

/**
 * Takes the day on which each of a session's cards was rated. A run that reaches five cards after
 * midnight earns the new day; one that had reached five before needs five more.
 */
export function ratingsEarnDay(ratedOn: readonly LocalDate[], today: LocalDate): boolean {
  const ratedToday = ratedOn.filter((date) => date === today).length;
  return ratedToday >= CARDS_FOR_A_STUDIED_DAY || ratedOn.length === CARDS_FOR_A_STUDIED_DAY;
}

/** Derived from the dates alone, so the order in which devices sync cannot change it. */
export function streakOf(studiedDates: Iterable<LocalDate>, today: LocalDate): Streak {
  const dates = [...new Set(studiedDates)]
    .filter((date) => daysBetween(today, date) <= MOST_DAYS_AHEAD)
    .sort();

  let current = 0;
  let best = 0;
  let run = 0;
  let previous: LocalDate | null = null;
  for (const date of dates) {
    run = previous !== null && daysBetween(previous, date) === 1 ? run + 1 : 1;
    best = Math.max(best, run);
    if (daysBetween(date, today) <= 1) current = Math.max(current, run);
    previous = date;
  }
  return { current, best, lastStudyDate: previous, studiedToday: dates.includes(today) };
}
