import type { UseKind } from '@flashcard-quiz/core/api/routes/billing';
import { LIMITS } from '@flashcard-quiz/core/limits';
import type { Db } from '../../db/schema';
import { subscribedUntil } from '../billing/subscriptions';
import { quotaDayEnd } from './quota-day';

/** The user's plan and today's free uses. A reserved use counts as spent until its lease lapses. */
export async function readAllowance(db: Db, user: { id: string; timeZone: string }, now: number) {
  const liveUses = db
    .selectFrom('aiUses')
    .where('userId', '=', user.id)
    .where((row) => row.or([row('leaseEndsAt', 'is', null), row('leaseEndsAt', '>', now)]));

  const { lastEnd } = await liveUses
    .select((row) => row.fn.max('dayEndsAt').as('lastEnd'))
    .executeTakeFirstOrThrow();
  const resetsAt = quotaDayEnd(now, user.timeZone, lastEnd);
  const today = await liveUses.select('kind').where('dayEndsAt', '=', resetsAt).execute();

  function usesOf(kind: UseKind) {
    const spent = today.filter((use) => use.kind === kind).length;
    return { left: Math.max(0, LIMITS.freeUsesPerDay - spent) };
  }

  const until = await subscribedUntil(db, user.id, now);
  return {
    isSubscriber: until !== null,
    subscribedUntil: until,
    quota: { generate: usesOf('generate'), tutor: usesOf('tutor'), resetsAt },
  };
}
