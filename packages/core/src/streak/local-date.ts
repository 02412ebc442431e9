import { DAY } from '../time';

/** A calendar day as YYYY-MM-DD, which sorts as text. */
export type LocalDate = string;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const name = timeZone.toLowerCase();
  const formatter =
    formatters.get(name) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatters.set(name, formatter);
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

const utcDate = (instant: number): LocalDate => new Date(instant).toISOString().slice(0, 10);

/** The day on which an instant falls in an IANA zone or, with no zone, on this device. */
export function localDate(instant: number, timeZone?: string): LocalDate {
  if (timeZone === undefined) {
    const date = new Date(instant);
    return utcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  }
  const parts = formatterFor(timeZone).formatToParts(instant);
  return ['year', 'month', 'day']
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join('-');
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return utcDate(Date.parse(date) + days * DAY);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}
