import { API_ERRORS, ApiError, type ApiErrorCode } from '@flashcard-quiz/core/api/api-error';
import type { InputOf, OutputOf, Route } from '@flashcard-quiz/core/api/route';
import { ROUTES, type RouteName, type Routes } from '@flashcard-quiz/core/api/route-table';
import { USER_HEADER } from '@flashcard-quiz/core/api/routes/auth';
import { SECOND } from '@flashcard-quiz/core/time';
import { gzipSync, strToU8 } from 'fflate';
import * as z from 'zod';

export interface ApiOptions {
  fetch: typeof globalThis.fetch;
  /** Empty on the website, where the API shares the page's origin. */
  baseUrl?: string;
  /** Absent on the website, where the session travels in a cookie. */
  token?: string;
  /** Who the cookie must belong to. Another tab may have signed someone else in. */
  userId?: string;
}

interface CallOptions {
  signal?: AbortSignal;
  timeout?: number;
}

// A dead mobile connection often hangs instead of failing.
const DEFAULT_TIMEOUT = 60 * SECOND;
const SMALLEST_COMPRESSED_BODY = 400;

const errorReply = z.object({
  error: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: z.string().optional(),
});

/** Reads the body of a failed reply. A proxy's own error page counts as no answer. */
export function parseApiError(body: unknown): ApiError {
  const reply = errorReply.safeParse(body);
  return reply.success
    ? new ApiError(reply.data.error, reply.data.message)
    : new ApiError('unreachable');
}

export function createApi({ fetch, baseUrl = '', token, userId }: ApiOptions) {
  const authorization: Record<string, string> = {};
  if (token) authorization.authorization = `Bearer ${token}`;
  else if (userId) authorization[USER_HEADER] = userId;

  /** Resolves when a successful reply begins, which is what streams need. */
  async function open<Name extends RouteName>(
    name: Name,
    input: InputOf<Routes[Name]>,
    signal?: AbortSignal,
  ): Promise<Response> {
    const route: Route = ROUTES[name];
    const { path, body, headers } = encodeRequest(route, input);
    const response = await fetch(baseUrl + path, {
      method: route.method,
      headers: { ...headers, ...authorization },
      body,
      signal,
    }).catch(asUnreachable);
    if (!response.ok) throw parseApiError(await response.json().catch(() => undefined));
    return response;
  }

  async function call<Name extends RouteName>(
    name: Name,
    input: InputOf<Routes[Name]>,
    { signal, timeout = DEFAULT_TIMEOUT }: CallOptions = {},
  ): Promise<OutputOf<Routes[Name]>> {
    // Hermes has neither AbortSignal.timeout nor AbortSignal.any.
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeout);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      const response = await open(name, input, controller.signal);
      const reply: unknown = await response.json().catch(asUnreachable);
      return ROUTES[name].output.parse(reply) as OutputOf<Routes[Name]>;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  return { call, open, baseUrl, authorization };
}

export type Api = ReturnType<typeof createApi>;

function asUnreachable(cause: unknown): never {
  throw new ApiError('unreachable', undefined, { cause });
}

function encodeRequest(route: Route, input: unknown) {
  const values = { ...(input as Record<string, string | number | undefined>) };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const segment = encodeURIComponent(String(values[name]));
    delete values[name];
    return segment;
  });

  if (route.method === 'GET') {
    const given = Object.entries(values).filter(([, value]) => value !== undefined);
    const query = new URLSearchParams(given.map(([key, value]) => [key, String(value)])).toString();
    return { path: query ? `${path}?${query}` : path };
  }

  const json = JSON.stringify(values);
  const headers = { 'content-type': 'application/json' };
  if (json.length < SMALLEST_COMPRESSED_BODY) return { path, body: json, headers };
  const body = gzipSync(strToU8(json));
  return { path, body, headers: { ...headers, 'content-encoding': 'gzip' } };
}
