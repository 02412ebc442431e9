import { ApiError } from '@flashcard-quiz/core/api/api-error';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Services } from '../../services';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleVerifier({ config, clock, log }: Services, keysUrl = GOOGLE_KEYS_URL) {
  const publishedKeys = createRemoteJWKSet(new URL(keysUrl));

  const findKey: JWTVerifyGetKey = (header, token) =>
    publishedKeys(header, token).catch((error: unknown) => {
      const isTokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenAtFault) throw error;
      log.warn({ err: error }, "Couldn't fetch Google's keys");
      throw new ApiError('google_unreachable');
    });

  return async (idToken: string) => {
    if (config.googleClientIds.length === 0) {
      throw new ApiError('forbidden', 'Google sign-in is not set up on this server.');
    }
    const { payload } = await jwtVerify(idToken, findKey, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: config.googleClientIds,
      requiredClaims: ['exp', 'sub'],
      currentDate: new Date(clock()),
    }).catch((error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError('google_refused');
    });
    if (!payload.sub) throw new ApiError('google_refused');
    return { subject: payload.sub, name: typeof payload.name === 'string' ? payload.name : '' };
  };
}

export type GoogleVerifier = ReturnType<typeof createGoogleVerifier>;
