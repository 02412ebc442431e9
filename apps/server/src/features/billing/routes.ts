import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { billingRoutes } from '@flashcard-quiz/core/api/routes/billing';
import type { Caller, Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { createGuessLimit } from '../accounts/guess-limit';
import { findUser } from '../accounts/users';
import { readAllowance } from '../quota/allowance';
import { redeemCode } from './prepaid-codes';
import { extendSubscription } from './subscriptions';
import { isTrial } from './trial';

const TRIAL_DAYS = 30;

export function billingHandlers(services: Services): Handlers<typeof billingRoutes> {
  const { db, clock, config } = services;
  const guessCode = createGuessLimit(db, 'prepaid-code');

  async function readPlan({ userId }: Caller) {
    const user = await findUser(services, 'id', userId);
    if (!user) throw new ApiError('signed_out');
    return readAllowance(db, user, clock());
  }

  return {
    billingTerms: (_, { request }) => ({
      isTrial: isTrial(config, request),
      contact: config.operatorContact ?? null,
    }),

    async activateSubscription({ code }, { caller, request }) {
      const { userId } = caller;
      if (code) {
        await guessCode(userId, request, () => redeemCode(db, userId, code, clock()));
      } else if (!isTrial(config, request)) {
        throw new ApiError('prepaid_code_needed');
      } else if (!(await readPlan(caller)).isSubscriber) {
        await extendSubscription(db, userId, TRIAL_DAYS, clock());
      }
      return readPlan(caller);
    },

    // A subscription belongs to the account, so there is only the server's state to report.
    restoreSubscription: (_, { caller }) => readPlan(caller),
  };
}
