import { ApiError } from '@flashcard-quiz/core/api/api-error';
import compression from 'compression';
import express, { type Express, type Router } from 'express';
import type { Services } from '../services';
import { replyWithError } from './error-reply';
import { pageHeaders } from './website';

export function createApp({ config, log }: Services, api: Router, pages: Router[]): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', config.trustedProxies);

  app.use(compression({ threshold: 400 }));
  app.use(api);
  app.use(pageHeaders(config), ...pages);
  app.use(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
  app.use(replyWithError(log));
  return app;
}
