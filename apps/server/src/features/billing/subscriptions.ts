import { DAY } from '@flashcard-quiz/core/time';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';

/** When the user's subscription ends, or null without a running one. */
export async function subscribedUntil(db: Db, userId: string, now: number) {
  const subscription = await db
    .selectFrom('subscriptions')
    .select('endsAt')
    .where('userId', '=', userId)
    .where('endsAt', '>', now)
    .executeTakeFirst();
  return subscription?.endsAt ?? null;
}

/** Days bought during a subscription are added to its end. */
export async function extendSubscription(db: Db, userId: string, days: number, now: number) {
  const length = days * DAY;
  await db
    .insertInto('subscriptions')
    .values({ userId, endsAt: now + length })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ endsAt: sql`greatest(subscriptions."endsAt", ${now}) + ${length}` }),
    )
    .execute();
}
