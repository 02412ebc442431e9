import { ApiError } from '@flashcard-quiz/core/api/api-error';
import type { InputOf, OutputOf, Route } from '@flashcard-quiz/core/api/route';
import { ROUTES, type RouteName, type Routes } from '@flashcard-quiz/core/api/route-table';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../config';
import { startServer, type ServerParts } from '../main';
import { connectInMemory, createPostgresDatabase, TEST_DATABASE_URL } from './test-database';

export const TEST_PASSWORD = 'mangga at bagoong';

interface TestServerOptions extends ServerParts {
  /** Settings, as in the environment. */
  env?: Record<string, string>;
}

/** Calls routes by name, with these headers. */
export function createCaller(url: string, headers: Record<string, string> = {}) {
  /** Gives the raw response, whatever its status. */
  function request(name: RouteName, input: any = {}, init: RequestInit = {}) {
    const route: Route = ROUTES[name];
    const values = { ...input };
    const path = route.path.replace(/:(\w+)/g, (_, key) => {
      delete values[key];
      return encodeURIComponent(input[key]);
    });
    const isGet = route.method === 'GET';
    const given = Object.entries<string>(values).filter(([, value]) => value !== undefined);
    const json = input instanceof FormData ? {} : { 'content-type': 'application/json' };
    const body = input instanceof FormData ? input : JSON.stringify(values);
    return fetch(url + path + (isGet ? `?${new URLSearchParams(given)}` : ''), {
      method: route.method,
      body: isGet ? undefined : body,
      ...init,
      headers: { ...json, ...headers, ...init.headers } as HeadersInit,
    });
  }

  /** Gives the checked output, or rejects with the reply's `ApiError`. */
  async function call<Name extends RouteName>(
    name: Name,
    input?: InputOf<Routes[Name]> | FormData,
  ) {
    const response = await request(name, input);
    const reply = await response.json();
    if (!response.ok) throw new ApiError(reply.error, reply.message);
    return ROUTES[name].output.parse(reply) as OutputOf<Routes[Name]>;
  }

  return { request, call, headers };
}

/**
 * A real server on a free port, with an empty database: in memory, or on `TEST_DATABASE_URL`.
 * Start one per file and a user per test. Jobs wait for `services.jobs.runWaiting()`, unless
 * `automaticJobs` is on.
 */
export async function startTestServer({ env, ...parts }: TestServerOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'flashcard-quiz-'));
  const postgres = TEST_DATABASE_URL ? await createPostgresDatabase() : undefined;
  const config = readConfig({
    PORT: '0',
    MODEL: 'none',
    LOG_LEVEL: 'error',
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    ...env,
  });
  const connection = postgres ? undefined : (parts.connection ?? (await connectInMemory()));
  const server = await startServer(config, { automaticJobs: false, ...parts, connection });
  const anonymous = createCaller(server.url);
  const withToken = (token?: string) =>
    createCaller(server.url, { authorization: `Bearer ${token}` });

  let users = 0;
  async function register(username = `student${++users}`) {
    const reply = await anonymous.call('register', { username, password: TEST_PASSWORD });
    const { token, user, recoveryCode } = reply;
    return { ...withToken(token), token: token!, userId: user.id, username, recoveryCode };
  }

  async function close() {
    await server.close();
    await postgres?.drop();
    await rm(dataDir, { recursive: true, force: true });
  }

  return { ...server, ...anonymous, register, withToken, close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['register']>>;
