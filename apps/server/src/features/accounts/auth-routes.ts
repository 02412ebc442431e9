import { usernameKey } from '@flashcard-quiz/core/account/credentials';
import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { authRoutes } from '@flashcard-quiz/core/api/routes/auth';
import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { hashPassword, matchesPassword } from './passwords';
import type { Sessions } from './sessions';
import { createUser, findUser } from './users';

export function authHandlers(services: Services, sessions: Sessions): Handlers<typeof authRoutes> {
  return {
    async register({ username, password, ...options }, exchange) {
      const user = await createUser(services, {
        username: usernameKey(username),
        displayName: username,
        passwordHash: await hashPassword(password),
        timeZone: options.timeZone,
      });
      if (!user) throw new ApiError('username_taken');
      return sessions.start(user, options, exchange);
    },

    async login({ username, password, ...options }, exchange) {
      const user = await findUser(services, 'username', usernameKey(username));
      const matches = await matchesPassword(user?.passwordHash, password);
      if (!user || !matches) throw new ApiError('wrong_password');
      return sessions.start(user, options, exchange);
    },

    async logout(_, { caller, response }) {
      await services.db.deleteFrom('signIns').where('id', '=', caller.sessionId).execute();
      sessions.cookie.clear(response);
      return {};
    },
  };
}
