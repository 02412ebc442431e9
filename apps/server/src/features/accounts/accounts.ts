import type { Services } from '../../services';
import { accountHandlers } from './account-routes';
import { authHandlers } from './auth-routes';
import { createDeletion } from './deletion';
import { createGoogleVerifier } from './google';
import { createPublicPages } from './public-pages';
import { createSessions } from './sessions';
import { signInCodeHandlers } from './sign-in-code-routes';

export async function createAccounts(
  services: Services,
  secret: Uint8Array<ArrayBuffer>,
  googleKeysUrl?: string,
) {
  const sessions = await createSessions(services, secret);
  const deletion = createDeletion(services);

  return {
    handlers: {
      ...authHandlers(services, sessions, createGoogleVerifier(services, googleKeysUrl)),
      ...signInCodeHandlers(services, sessions),
      ...accountHandlers(services, sessions, deletion),
    },
    authenticate: sessions.authenticate,
    pages: createPublicPages(services.config),
    resumeDeletions: deletion.resume,
  };
}
