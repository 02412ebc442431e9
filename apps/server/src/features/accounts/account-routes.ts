import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { accountRoutes } from '@flashcard-quiz/core/api/routes/account';
import { HOUR } from '@flashcard-quiz/core/time';
import type { Request } from 'express';
import type { Caller, Handlers } from '../../http/handlers';
import { createRateLimit } from '../../http/rate-limit';
import type { Services } from '../../services';
import { readAllowance } from '../quota/allowance';
import type { Deletion } from './deletion';
import { readOwnedRows } from './export';
import { createGuessLimit } from './guess-limit';
import { hashPassword, matchesPassword } from './passwords';
import { endSessions, type Sessions } from './sessions';
import { newRecoveryCode } from './typed-code';
import { findUser } from './users';

export function accountHandlers(
  services: Services,
  sessions: Sessions,
  deletion: Deletion,
): Handlers<typeof accountRoutes> {
  const { db, clock } = services;
  const guessPassword = createGuessLimit(db, 'current-password');
  const exports = createRateLimit(db, 'export', { tries: 10, per: HOUR });

  async function readUser({ userId }: Caller) {
    const user = await findUser(services, 'id', userId);
    if (!user) throw new ApiError('signed_out');
    return user;
  }

  function requirePassword(password: string, caller: Caller, request: Request) {
    return guessPassword(caller.userId, request, async () => {
      const { passwordHash } = await readUser(caller);
      if (!(await matchesPassword(passwordHash, password))) {
        throw new ApiError('wrong_password', 'That is not your current password.');
      }
    });
  }

  return {
    async account(_, { caller }) {
      const { id, displayName, username, timeZone, createdAt } = await readUser(caller);
      const plan = await readAllowance(db, { id, timeZone }, clock());
      return { id, displayName, username, timeZone, createdAt, ...plan };
    },

    updateAccount({ displayName, timeZone }, { caller }) {
      return db
        .updateTable('users')
        .set((row) => ({ displayName: displayName?.trim() ?? row.ref('displayName'), timeZone }))
        .where('id', '=', caller.userId)
        .returning(['id', 'displayName', 'username'])
        .executeTakeFirstOrThrow();
    },

    async changePassword({ currentPassword, password }, { caller, request }) {
      await requirePassword(currentPassword, caller, request);
      const passwordHash = await hashPassword(password);
      await db.transaction().execute(async (transaction) => {
        await transaction
          .updateTable('users')
          .set({ passwordHash })
          .where('id', '=', caller.userId)
          .execute();
        await endSessions(transaction, caller.userId, caller.sessionId);
      });
      return {};
    },

    async renewRecoveryCode({ currentPassword }, { caller, request }) {
      await requirePassword(currentPassword, caller, request);
      const { recoveryCode, recoveryCodeHash } = newRecoveryCode();
      await db
        .updateTable('users')
        .set({ recoveryCodeHash })
        .where('id', '=', caller.userId)
        .execute();
      return { recoveryCode };
    },

    async devices(_, { caller }) {
      const rows = await db
        .selectFrom('signIns')
        .select(['id', 'deviceName as name', 'sharedComputer', 'lastSeenAt'])
        .where('userId', '=', caller.userId)
        .where('expiresAt', '>', clock())
        .orderBy((row) => row('id', '=', caller.sessionId), 'desc')
        .orderBy('lastSeenAt', 'desc')
        .execute();
      return {
        devices: rows.map((row) => ({ ...row, isThisDevice: row.id === caller.sessionId })),
      };
    },

    async signOutDevice({ id }, { caller }) {
      await db
        .deleteFrom('signIns')
        .where('id', '=', id)
        .where('userId', '=', caller.userId)
        .returning('id')
        .executeTakeFirstOrThrow(() => new ApiError('not_found'));
      return {};
    },

    async exportAccount(_, { caller, response }) {
      await exports.take(caller.userId);
      const { passwordHash, recoveryCodeHash, deletedAt, ...account } = await readUser(caller);
      const tables = await readOwnedRows(db, caller.userId);
      response.attachment('flashcard-quiz-data.json');
      return { exportedAt: clock(), account, tables };
    },

    async deleteAccount(_, { caller, ...exchange }) {
      await deletion.begin(caller.userId);
      sessions.cookie.clear(exchange);
      return {};
    },
  };
}
