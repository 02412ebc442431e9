import { expect, it } from 'vitest';
import { localDate } from './local-date';
import { ratingsEarnDay, streakOf } from './streak';

const january = (day: number) => `2027-01-${String(day).padStart(2, '0')}`;

it.each([
  ['nothing studied', [], 6, 0, 0],
  ['studied through today', [4, 5, 6], 6, 3, 3],
  ['today not yet studied', [2, 3, 4, 5], 6, 4, 4],
  ['last study two days ago', [2, 3, 4], 6, 0, 3],
  ['a new start after a gap', [1, 2, 3, 6], 6, 1, 3],
  ['a phone that syncs late and twice', [4, 6, 5, 5], 6, 3, 3],
  ['travel west, back into an earlier date', [4, 5, 6], 5, 3, 3],
  ['travel west after the first study', [6], 5, 1, 1],
  ['travel west into a date that was missed', [2, 3, 4, 6], 5, 3, 3],
  ['travel east into the next date', [4, 5, 6], 7, 3, 3],
  ['dates from a wrong clock', [5, 6, 20, 21, 22], 6, 2, 2],
])('%s', (_, days: number[], today, current, best) => {
  expect(streakOf(days.map(january), january(today))).toMatchObject({ current, best });
});

it('reports the last date and whether today is done', () => {
  expect(streakOf([], january(6))).toMatchObject({ lastStudyDate: null, studiedToday: false });
  expect(streakOf([january(6), january(2)], january(6))).toMatchObject({
    lastStudyDate: january(6),
    studiedToday: true,
  });
});

it('counts one day for sessions on either side of midnight in UTC', () => {
  const sessions = ['07:30', '08:30'].map((time) =>
    localDate(Date.parse(`2027-01-05T${time}+08:00`), 'Asia/Manila'),
  );
  expect(streakOf([january(3), january(4), ...sessions], january(5)).current).toBe(3);
});

it.each([
  ['four cards', [6, 6, 6, 6], false],
  ['five cards', [6, 6, 6, 6, 6], true],
  ['the fifth card after midnight', [5, 5, 5, 6, 6], true],
  ["one more card in yesterday's run", [5, 5, 5, 5, 5, 6], false],
  ["five more cards in yesterday's run", [5, 5, 5, 5, 5, 6, 6, 6, 6, 6], true],
])('%s', (_, days, earns) => {
  expect(ratingsEarnDay(days.map(january), january(6))).toBe(earns);
});
