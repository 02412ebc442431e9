import type { Change } from '@flashcard-quiz/core/sync/change';
import { winningStamp } from '@flashcard-quiz/core/sync/merge';
import type { Stamps } from '@flashcard-quiz/core/sync/row';
import type { RowSet } from '@flashcard-quiz/core/sync/row-set';
import { HOUR } from '@flashcard-quiz/core/time';

/** Keeps a device's wrong clock out of the rows. Gives the same object back if nothing is wrong. */
export function createTimeCorrector(rows: RowSet, now: number) {
  let reviewsAhead = 0;

  return (change: Change): Change => {
    let { stamps, fields } = change;

    // Past `now` only as far as it takes to beat what the device had seen.
    const limit = Math.max(now, winningStamp(rows, change));
    if (Object.values(stamps).some((stamp) => stamp > limit)) {
      const clamped = Object.entries(stamps).map(([key, stamp]) => [key, Math.min(stamp, limit)]);
      stamps = Object.fromEntries(clamped) as Stamps;
    }

    // A rating from the future would outrank every real one until that day came.
    if (change.table === 'review' && Number(fields.at) > now) {
      fields = { ...fields, at: Math.min(Number(fields.at), now + reviewsAhead++) };
    }

    // The days in the Trash count from when the other devices can see the row there.
    const { deletedAt } = fields;
    if (change.op === 'update' && typeof deletedAt === 'number') {
      if (Math.abs(deletedAt - now) > HOUR) fields = { ...fields, deletedAt: now };
    }

    const isRight = stamps === change.stamps && fields === change.fields;
    return isRight ? change : { ...change, stamps, fields };
  };
}
