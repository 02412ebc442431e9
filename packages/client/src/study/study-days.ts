import { localDate } from '@flashcard-quiz/core/streak/local-date';
import {
  CARDS_FOR_A_STUDIED_DAY,
  ratingsEarnDay,
  streakOf,
} from '@flashcard-quiz/core/streak/streak';
import type { Device } from '../device';
import type { Writer } from '../store/writer';

/** Records today as studied and gives the streak, or null when today counted already. */
export async function earnToday(device: Device, writer: Writer): Promise<number | null> {
  const today = localDate(writer.now);
  if (await isStudied(writer, today)) return null;

  await writer.create('studyDay', [{ id: device.newId(), date: today }]);
  const days = await writer.db.selectFrom('studyDay').select('date').execute();
  const dates = days.map(({ date }) => date);
  return streakOf(dates, today).current;
}

export async function hasRatedEnough(writer: Writer, sessionId: string) {
  const latest = await writer.db
    .selectFrom('standingReview')
    .select(['cardId', 'at'])
    .where('sessionId', '=', sessionId)
    .orderBy('at', 'desc')
    // Two devices in one session can each rate the same card.
    .limit(CARDS_FOR_A_STUDIED_DAY * 4)
    .execute();

  // A review can be timed ahead of now, to follow one from a device with a fast clock.
  const dayOf = (at: number) => localDate(Math.min(at, writer.now));
  const ratedOn = new Map(latest.reverse().map(({ cardId, at }) => [cardId, dayOf(at)]));
  return ratingsEarnDay([...ratedOn.values()], localDate(writer.now));
}

async function isStudied({ db }: Writer, date: string): Promise<boolean> {
  const day = db.selectFrom('studyDay').select('id').where('date', '=', date);
  return (await day.executeTakeFirst()) !== undefined;
}
