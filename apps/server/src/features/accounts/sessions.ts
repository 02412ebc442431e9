import { ApiError } from '@flashcard-quiz/core/api/api-error';
import {
  USER_HEADER,
  type SignedIn,
  type SignInOptions,
  type User,
} from '@flashcard-quiz/core/api/routes/auth';
import { DAY, HOUR, MINUTE } from '@flashcard-quiz/core/time';
import type { Request, Response } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { randomUUID, subtle } from 'node:crypto';
import type { Db } from '../../db/schema';
import type { Caller, Exchange } from '../../http/handlers';
import type { Services } from '../../services';
import { nameDevice } from './device-name';
import type { AccountTables } from './tables';
import { createSessionCookie } from './session-cookie';

const IDLE_LIFE = 180 * DAY;
const SHARED_IDLE_LIFE = 30 * MINUTE;
const SHARED_LONGEST_LIFE = 8 * HOUR;
const TIME_TO_RELOAD = MINUTE;
// Most requests then cost no write.
const RENEW_EVERY = 5 * MINUTE;

type SignIn = AccountTables['signIns'];

function expiry(session: Pick<SignIn, 'sharedComputer' | 'createdAt'>, now: number) {
  if (!session.sharedComputer) return now + IDLE_LIFE;
  return Math.min(now + SHARED_IDLE_LIFE, session.createdAt + SHARED_LONGEST_LIFE);
}

/** A token only names a row of `signIns`. The row holds the expiry, and deleting it signs out. */
export async function createSessions(services: Services, secret: Uint8Array<ArrayBuffer>) {
  const { config, db, clock } = services;
  const cookie = createSessionCookie(config);
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']);

  async function start(
    { id: userId, displayName, username }: User,
    { deviceName, useCookie, sharedComputer = false }: SignInOptions,
    { request, response }: Exchange,
  ): Promise<SignedIn> {
    // Otherwise another website could sign a visitor in to an account of its choosing.
    if (useCookie) cookie.requireOwnOrigin(request);

    const now = clock();
    const session = { id: randomUUID(), userId, sharedComputer, createdAt: now, lastSeenAt: now };
    await db
      .insertInto('signIns')
      .values({
        ...session,
        deviceName: nameDevice(request, deviceName),
        expiresAt: expiry(session, now),
      })
      .execute();

    const token = await new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: 'HS256' })
      .sign(key);
    const user = { id: userId, displayName, username };
    if (!useCookie) return { token, user };

    // The browser is about to forget its previous session, which nobody could then sign out.
    const previous = await find(cookie.read(request));
    if (previous) await db.deleteFrom('signIns').where('id', '=', previous.id).execute();
    cookie.write(response, token, sharedComputer);
    return { user };
  }

  async function find(token: string | undefined): Promise<SignIn | undefined> {
    if (!token) return undefined;
    const verified = await jwtVerify<{ sid: string }>(token, key, { algorithms: ['HS256'] }).catch(
      () => undefined,
    );
    if (!verified) return undefined;
    return db
      .selectFrom('signIns')
      .innerJoin('users', 'users.id', 'signIns.userId')
      .selectAll('signIns')
      .where('signIns.id', '=', verified.payload.sid)
      .where('expiresAt', '>', clock())
      .where('users.deletedAt', 'is', null)
      .executeTakeFirst();
  }

  async function authenticate(request: Request, response: Response): Promise<Caller> {
    const bearer = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    const cookieToken = bearer ? undefined : cookie.read(request);
    if (cookieToken) cookie.requireOwnOrigin(request);

    const session = await find(bearer ?? cookieToken);
    if (!session) throw new ApiError('signed_out');
    // Tabs share the cookie. One tab's queue must never land in the account that another opened.
    if (cookieToken && request.get(USER_HEADER) !== session.userId)
      throw new ApiError('signed_out');

    const now = clock();
    if (now - session.lastSeenAt >= RENEW_EVERY) {
      const renewal = { lastSeenAt: now, expiresAt: expiry(session, now) };
      await db.updateTable('signIns').set(renewal).where('id', '=', session.id).execute();
      if (cookieToken && now - session.lastSeenAt >= DAY) {
        cookie.write(response, cookieToken, session.sharedComputer);
      }
    }
    return { userId: session.userId, sessionId: session.id };
  }

  /** Dating the last visit back makes the next request, if one comes in time, renew the session. */
  async function endSoon(sessionId: string) {
    const now = clock();
    await db
      .updateTable('signIns')
      .set({ expiresAt: now + TIME_TO_RELOAD, lastSeenAt: now - RENEW_EVERY })
      .where('id', '=', sessionId)
      .where('sharedComputer', '=', true)
      .where('expiresAt', '>', now + TIME_TO_RELOAD)
      .execute();
  }

  return { start, authenticate, endSoon, cookie };
}

/** Also withdraws the codes that the user approved and no device has claimed yet. */
export async function endSessions(db: Db, userId: string, exceptSessionId?: string) {
  await db.deleteFrom('signInCodes').where('userId', '=', userId).execute();
  const sessions = db.deleteFrom('signIns').where('userId', '=', userId);
  await (exceptSessionId ? sessions.where('id', '!=', exceptSessionId) : sessions).execute();
}

export type Sessions = Awaited<ReturnType<typeof createSessions>>;
