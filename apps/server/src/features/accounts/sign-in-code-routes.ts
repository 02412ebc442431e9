import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { signInCodeRoutes } from '@flashcard-quiz/core/api/routes/auth';
import { MINUTE } from '@flashcard-quiz/core/time';
import type { Request } from 'express';
import { randomUUID } from 'node:crypto';
import { digest } from '../../digest';
import type { Caller, Handlers } from '../../http/handlers';
import { createRateLimit } from '../../http/rate-limit';
import type { Services } from '../../services';
import { nameDevice } from './device-name';
import { addressOf, createGuessLimit } from './guess-limit';
import type { Sessions } from './sessions';
import { canonicalCode, newCode } from './typed-code';
import { findUser } from './users';

const CODE_LIFE = 5 * MINUTE;

const expired = () => new ApiError('code_expired');

/** The code is only a label. Claiming the session takes the secret that the asking device holds. */
export function signInCodeHandlers(
  services: Services,
  sessions: Sessions,
): Handlers<typeof signInCodeRoutes> {
  const { db, clock } = services;
  const requests = createRateLimit(db, 'code-request', { tries: 1000, per: 10 * MINUTE });
  const guessCode = createGuessLimit(db, 'code');

  const selectLive = (code: string) =>
    db
      .selectFrom('signInCodes')
      .selectAll()
      .where('code', '=', canonicalCode(code))
      .where('expiresAt', '>', clock());

  async function findUnapproved(code: string, caller: Caller, request: Request) {
    // A session left open on a shared computer must not let the next person keep the account.
    const approver = await db
      .selectFrom('signIns')
      .select('sharedComputer')
      .where('id', '=', caller.sessionId)
      .executeTakeFirst();
    if (approver?.sharedComputer) throw new ApiError('shared_computer');

    return guessCode(caller.userId, request, () =>
      selectLive(code).where('userId', 'is', null).executeTakeFirstOrThrow(expired),
    );
  }

  return {
    async requestSignInCode({ deviceName, sharedComputer = false }, { request }) {
      await requests.take(addressOf(request));
      const secret = randomUUID();
      const asking = {
        secretHash: digest(secret),
        deviceName: nameDevice(request, deviceName),
        addressHash: digest(addressOf(request)),
        sharedComputer,
        expiresAt: clock() + CODE_LIFE,
      };
      for (;;) {
        const code = newCode(2, 3);
        const { numInsertedOrUpdatedRows: isFree } = await db
          .insertInto('signInCodes')
          .values({ ...asking, code: canonicalCode(code) })
          .onConflict((conflict) => conflict.doNothing())
          .executeTakeFirst();
        if (isFree) return { code, secret };
      }
    },

    async describeSignInCode({ code }, { caller, request }) {
      const { deviceName, sharedComputer, addressHash } = await findUnapproved(
        code,
        caller,
        request,
      );
      return {
        deviceName,
        sharedComputer,
        sameNetwork: addressHash === digest(addressOf(request)),
      };
    },

    async approveSignInCode({ code }, { caller, request }) {
      const asking = await findUnapproved(code, caller, request);
      await db
        .updateTable('signInCodes')
        .set({ userId: caller.userId })
        .where('code', '=', asking.code)
        .where('userId', 'is', null)
        .returning('code')
        .executeTakeFirstOrThrow(expired);
      return {};
    },

    async claimSignInCode({ code, secret, useCookie }, exchange) {
      const asking = await selectLive(code)
        .where('secretHash', '=', digest(secret))
        .executeTakeFirstOrThrow(expired);
      if (!asking.userId) return {};

      await db
        .deleteFrom('signInCodes')
        .where('code', '=', asking.code)
        .returning('code')
        .executeTakeFirstOrThrow(expired);
      const user = await findUser(services, 'id', asking.userId);
      if (!user) throw expired();
      const { deviceName, sharedComputer } = asking;
      const options = { deviceName, sharedComputer, useCookie };
      return { signedIn: await sessions.start(user, options, exchange) };
    },
  };
}
