import { HOUR, MINUTE } from '@flashcard-quiz/core/time';
import type { Request } from 'express';
import type { Db } from '../../db/schema';
import { createRateLimit } from '../../http/rate-limit';

export const addressOf = (request: Request) => request.ip ?? '';

/**
 * Only wrong guesses count, and the tight limit is per account, since a whole campus may share one
 * address. The narrowest limit is taken first, so one guesser cannot use up the wider ones.
 */
export function createGuessLimit(db: Db, name: string) {
  const byPair = createRateLimit(db, `${name}-pair`, { tries: 10, per: 10 * MINUTE });
  const byAddress = createRateLimit(db, `${name}-address`, { tries: 2000, per: 10 * MINUTE });
  const byAccount = createRateLimit(db, `${name}-account`, { tries: 100, per: HOUR });

  /** `check` rejects if the guess is wrong. Tries are taken first, so parallel guesses gain nothing. */
  return async <T>(account: string, request: Request, check: () => Promise<T>): Promise<T> => {
    const address = addressOf(request);
    await byPair.take(account, address);
    await byAddress.take(address);
    await byAccount.take(account);

    const result = await check();
    await byPair.giveBack(account, address);
    await byAddress.giveBack(address);
    await byAccount.giveBack(account);
    return result;
  };
}
