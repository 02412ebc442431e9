import { localDate } from '@flashcard-quiz/core/streak/local-date';
import { DAY, HOUR } from '@flashcard-quiz/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quotaDayEnd } from './quota-day';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
const pauses = fc.integer({ min: 0, max: 30 * HOUR });

test.each([
  ['Asia/Manila', '2027-03-01T15:59:59Z', '2027-03-01T16:00:00Z'],
  ['Asia/Manila', '2027-03-01T16:00:00Z', '2027-03-02T16:00:00Z'],
  ['Asia/Kathmandu', '2027-03-01T12:00:00Z', '2027-03-01T18:15:00Z'],
  ['America/New_York', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z'],
])('in %s at %s the day ends at %s', (zone, now, end) => {
  expect(quotaDayEnd(Date.parse(now), zone, null)).toBe(Date.parse(end));
});

test('a student who stays in one zone gets new uses at each local midnight', () => {
  fc.assert(
    fc.property(zones, instants, fc.array(pauses), (zone, start, waits) => {
      let now = start;
      let end: number | null = null;
      for (const wait of waits) {
        now += wait;
        end = quotaDayEnd(now, zone, end);
        expect(localDate(end - 1, zone)).toBe(localDate(now, zone));
        expect(localDate(end, zone)).not.toBe(localDate(now, zone));
      }
    }),
  );
});

test('no hopping between zones gives more resets than staying at home', () => {
  // No clocks change in these weeks, so every honest day has 24 hours.
  const start = Date.parse('2027-06-01T03:00:00Z');
  const hops = fc.array(fc.tuple(fc.integer({ min: 0, max: 8 * HOUR }), zones), {
    minLength: 20,
    maxLength: 60,
  });
  fc.assert(
    fc.property(hops, (journey) => {
      const firstEnd = quotaDayEnd(start, 'Asia/Manila', null);
      const ends = new Set([firstEnd]);
      let now = start;
      for (const [wait, zone] of journey) {
        now += wait;
        ends.add(quotaDayEnd(now, zone, Math.max(...ends)));
        const resetsAtHome = Math.floor((now - firstEnd) / DAY) + 1;
        expect(ends.size - 1).toBeLessThanOrEqual(resetsAtHome);
      }
    }),
  );
});

test('a student who moves waits no more than a day', () => {
  const lastEnd = Date.parse('2027-06-01T16:00:00Z');
  expect(quotaDayEnd(lastEnd, 'Asia/Tokyo', lastEnd)).toBe(lastEnd + DAY);
});
