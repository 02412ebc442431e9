import { usernameKey } from '@flashcard-quiz/core/account/credentials';
import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { authRoutes } from '@flashcard-quiz/core/api/routes/auth';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { toStorable } from '@flashcard-quiz/core/text/storable';
import { HOUR } from '@flashcard-quiz/core/time';
import type { Handlers } from '../../http/handlers';
import { createRateLimit } from '../../http/rate-limit';
import type { Services } from '../../services';
import type { GoogleVerifier } from './google';
import { addressOf, createGuessLimit } from './guess-limit';
import { hashPassword, matchesPassword } from './passwords';
import { endSessions, type Sessions } from './sessions';
import { hashRecoveryCode, newRecoveryCode } from './typed-code';
import { createUser, findUser } from './users';

export function authHandlers(
  services: Services,
  sessions: Sessions,
  verifyGoogleToken: GoogleVerifier,
): Handlers<typeof authRoutes> {
  const { config, db } = services;
  // Room for a campus that signs up in one morning behind one address.
  const signUps = createRateLimit(db, 'sign-up', { tries: 2000, per: HOUR });
  const guessPassword = createGuessLimit(db, 'password');
  const guessRecoveryCode = createGuessLimit(db, 'recovery');

  return {
    signInMethods: () => ({
      passwordSignUp: config.passwordSignUp,
      googleClientId: config.googleClientIds[0],
    }),

    async register({ username, password, ...options }, exchange) {
      if (!config.passwordSignUp) throw new ApiError('sign_up_closed');
      await signUps.take(addressOf(exchange.request));

      const { recoveryCode, recoveryCodeHash } = newRecoveryCode();
      const user = await createUser(services, {
        username: usernameKey(username),
        displayName: username,
        passwordHash: await hashPassword(password),
        recoveryCodeHash,
        timeZone: options.timeZone,
      });
      if (!user) throw new ApiError('username_taken');
      return { ...(await sessions.start(user, options, exchange)), recoveryCode };
    },

    async login({ username, password, ...options }, exchange) {
      const key = usernameKey(username);
      const user = await guessPassword(key, exchange.request, async () => {
        const found = await findUser(services, 'username', key);
        const matches = await matchesPassword(found?.passwordHash, password);
        if (!found || !matches) throw new ApiError('wrong_password');
        return found;
      });
      return sessions.start(user, options, exchange);
    },

    async recover({ username, recoveryCode: typed, password, ...options }, exchange) {
      const key = usernameKey(username);
      const { recoveryCode, recoveryCodeHash } = newRecoveryCode();
      const user = await guessRecoveryCode(key, exchange.request, async () => {
        const passwordHash = await hashPassword(password);
        return db.transaction().execute(async (transaction) => {
          // One statement checks and replaces the code, so that it works only once.
          const recovered = await transaction
            .updateTable('users')
            .set({ passwordHash, recoveryCodeHash })
            .where('username', '=', key)
            .where('recoveryCodeHash', '=', hashRecoveryCode(typed))
            .returningAll()
            .executeTakeFirstOrThrow(() => new ApiError('wrong_recovery_code'));
          await endSessions(transaction, recovered.id);
          return recovered;
        });
      });
      return { ...(await sessions.start(user, options, exchange)), recoveryCode };
    },

    async loginWithGoogle({ idToken, ...options }, exchange) {
      const { subject, name } = await verifyGoogleToken(idToken);
      const displayName = toStorable(name.slice(0, LIMITS.displayName)).trim() || 'Student';
      const { timeZone } = options;
      const user =
        (await createUser(services, { googleSubject: subject, displayName, timeZone })) ??
        (await findUser(services, 'googleSubject', subject));
      if (!user) throw new ApiError('google_refused');
      return sessions.start(user, options, exchange);
    },

    async leave(_, { caller }) {
      await sessions.endSoon(caller.sessionId);
      return {};
    },

    async logout(_, { caller, ...exchange }) {
      await db.deleteFrom('signIns').where('id', '=', caller.sessionId).execute();
      sessions.cookie.clear(exchange);
      return {};
    },
  };
}
