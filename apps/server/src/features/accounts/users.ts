import { isTimeZone } from '@flashcard-quiz/core/streak/local-date';
import { randomUUID } from 'node:crypto';
import type { Services } from '../../services';
import type { AccountTables } from './tables';

const DEFAULT_TIME_ZONE = 'Asia/Manila';

type UserRow = AccountTables['users'];
type NewUser = Pick<UserRow, 'displayName'> &
  Partial<Omit<UserRow, 'id' | 'createdAt' | 'deletedAt'>>;

/** Gives nothing if the username or Google identity already has an account. */
export function createUser({ db, clock }: Services, { timeZone, ...user }: NewUser) {
  return db
    .insertInto('users')
    .values({
      ...user,
      id: randomUUID(),
      timeZone: timeZone && isTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE,
      createdAt: clock(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUser(
  { db }: Services,
  column: 'id' | 'username' | 'googleSubject',
  value: string,
) {
  return db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}
