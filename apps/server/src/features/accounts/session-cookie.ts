import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { DAY } from '@flashcard-quiz/core/time';
import { parse } from 'cookie';
import type { Request, Response } from 'express';
import type { Config } from '../../config';
import type { Exchange } from '../../http/handlers';

// The longest that browsers allow. The session's row decides when it really ends.
const MAX_AGE = 400 * DAY;

export function createSessionCookie({ publicUrl }: Config) {
  const secure = publicUrl?.startsWith('https:') ?? false;
  // The prefix stops a neighbouring subdomain from planting a cookie.
  const name = secure ? '__Host-session' : 'session';
  const attributes = { httpOnly: true, sameSite: 'strict', secure } as const;

  return {
    read: (request: Request) => parse(request.get('cookie') ?? '')[name],

    /** On a shared computer it goes when the browser closes. */
    write(response: Response, token: string, sharedComputer: boolean) {
      response.cookie(name, token, { ...attributes, maxAge: sharedComputer ? undefined : MAX_AGE });
    },

    clear({ request, response }: Exchange) {
      if (request.get('cookie')) response.clearCookie(name, attributes);
    },

    /** Browsers name the page's origin on everything but a same-origin GET. */
    requireOwnOrigin(request: Request) {
      const origin = request.get('origin');
      if (!origin && request.method === 'GET') return;
      const own = [publicUrl, `http://${request.host}`, `https://${request.host}`];
      if (!origin || !own.includes(origin)) {
        throw new ApiError('forbidden', 'This request came from another website.');
      }
    },
  };
}
