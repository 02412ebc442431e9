import { expect, it } from 'vitest';
import { addDays, daysBetween, isTimeZone, localDate } from './local-date';

it.each([
  ['2027-01-04T15:59:59Z', 'Asia/Manila', '2027-01-04'],
  ['2027-01-04T16:00:00Z', 'Asia/Manila', '2027-01-05'],
  ['2027-01-04T16:00:00Z', 'Asia/Dubai', '2027-01-04'],
  ['2027-01-01T07:59:00Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-07-01T07:00:00Z', 'America/Los_Angeles', '2027-07-01'],
])('%s in %s falls on %s', (instant, zone, date) => {
  expect(localDate(Date.parse(instant), zone)).toBe(date);
});

it("uses the device's zone when none is given", () => {
  expect(localDate(new Date(2027, 0, 5, 0, 0).getTime())).toBe('2027-01-05');
  expect(localDate(new Date(2027, 0, 5, 23, 59).getTime())).toBe('2027-01-05');
});

it('counts days across years, leap days and clock changes', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(daysBetween('2027-01-06', '2027-01-05')).toBe(-1);
});

it('tells a time zone from other text', () => {
  expect(['Asia/Manila', 'Asia/Atlantis', ''].map(isTimeZone)).toEqual([true, false, false]);
});
