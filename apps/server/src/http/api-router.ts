import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { Route } from '@flashcard-quiz/core/api/route';
import { ROUTES, type RouteName, type Routes } from '@flashcard-quiz/core/api/route-table';
import express, { type Request, type Response, type Router } from 'express';
import { promisify } from 'node:util';
import type { Authenticate, Caller, Exchange, Handlers } from './handlers';

const USUAL_BODY_BYTES = 256 * 1024;
const VERBS = { GET: 'get', POST: 'post', PATCH: 'patch', DELETE: 'delete' } as const;

type AnyHandler = (input: unknown, context: Exchange & { caller?: Caller }) => unknown;

export function createApiRouter(handlers: Handlers<Routes>, authenticate: Authenticate): Router {
  const router = express.Router();
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const handler = handlers[name as RouteName] as AnyHandler;
    const readInput = createInputReader(route);

    router[VERBS[route.method]](route.path, async (request, response) => {
      // Compression would hold a stream's pieces back; `no-transform` turns it off, in proxies too.
      const streams = route.transport === 'stream';
      response.set('cache-control', streams ? 'no-store, no-transform' : 'no-store');
      if (streams) response.set('x-accel-buffering', 'no');

      // Before the body, so that strangers cannot make the server inflate a large one.
      const caller = route.access === 'user' ? await authenticate(request, response) : undefined;
      const input = await readInput(request, response);
      const output = await handler(input, { caller, request, response });
      if (!response.headersSent) response.json(output);
    });
  }
  return router;
}

function createInputReader(route: Route) {
  // The limit counts inflated bytes. Any content type is read, as curl's default is a form's.
  const limit = route.maxBodyBytes ?? USUAL_BODY_BYTES;
  const readJson = promisify(express.json({ limit, type: () => true }));
  const hasJsonBody = route.method !== 'GET' && route.transport !== 'upload';

  return async (request: Request, response: Response) => {
    if (hasJsonBody) await readJson(request, response);
    const values = (hasJsonBody ? request.body : request.query) as object | undefined;
    if (Array.isArray(values)) throw new ApiError('invalid_input', 'The body must be an object.');

    const { data, error } = route.input.safeParse({ ...values, ...request.params });
    const issue = error?.issues[0];
    if (!issue) return data;
    throw new ApiError('invalid_input', `${issue.path.join('.') || 'input'}: ${issue.message}`);
  };
}
