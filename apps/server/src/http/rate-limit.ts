import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { SECOND } from '@flashcard-quiz/core/time';
import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Db } from '../db/schema';
import { digest } from '../digest';

/**
 * Counts in the database, so that a restart or a second process gives no extra tries.
 * A subject is a user's id, a username or an address. Only its digest is kept.
 */
export function createRateLimit(db: Db, name: string, limit: { tries: number; per: number }) {
  const limiter = new RateLimiterPostgres({
    storeType: 'client',
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    tableName: 'rateLimits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit.tries,
    duration: limit.per / SECOND,
  });
  const keyOf = (subjects: string[]) => subjects.map(digest).join(':');

  return {
    /** Rejects with `rate_limited` once the tries are used up. */
    async take(...subjects: string[]) {
      await limiter.consume(keyOf(subjects)).catch((refusal: unknown) => {
        throw refusal instanceof RateLimiterRes ? new ApiError('rate_limited') : refusal;
      });
    },
    async giveBack(...subjects: string[]) {
      await limiter.reward(keyOf(subjects));
    },
  };
}

export async function forgetRateLimits(db: Db, subject: string) {
  await db
    .deleteFrom('rateLimits')
    .where('key', 'like', `%${digest(subject)}%`)
    .execute();
}

/** The limiter reads the real time, whatever the server's clock says. */
export async function clearExpiredRateLimits(db: Db) {
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
