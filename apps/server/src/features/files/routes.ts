import type { fileRoutes } from '@flashcard-quiz/core/api/routes/files';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { quickCards } from '@flashcard-quiz/core/quick-cards/quick-cards';
import { HOUR } from '@flashcard-quiz/core/time';
import { whenCallerGoes } from '../../http/caller-gone';
import type { Handlers } from '../../http/handlers';
import { createRateLimit } from '../../http/rate-limit';
import type { Services } from '../../services';
import { readFilePages } from './file-pages';
import { createFileStore } from './file-store';
import { checkDeclaredSize, receiveUpload } from './receive-upload';

export const FILE_RATE = { tries: 100, per: HOUR };

export function fileHandlers(services: Services): Handlers<typeof fileRoutes> {
  const { db } = services;
  const files = createFileStore(services);
  const uploads = createRateLimit(db, 'upload', FILE_RATE);
  const quickDecks = createRateLimit(db, 'quick-cards', FILE_RATE);

  return {
    async uploadFile(_input, { caller, ...exchange }) {
      checkDeclaredSize(exchange);
      await uploads.take(caller.userId);
      const gone = whenCallerGoes(exchange.response);
      return files.add(caller.userId, (path) => receiveUpload(exchange, path), gone);
    },

    async fileQuickCards(input, { caller }) {
      await quickDecks.take(caller.userId);
      const pages = await readFilePages(db, caller.userId, input);
      return { cards: quickCards(pages, LIMITS.quickCards) };
    },
  };
}
