import { readdirSync, writeFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTextModel } from './create-text-model';
import { recordedLog, untilState } from './testing/observe';
import { serveModelHub } from './testing/serve';

const REQUEST = { purpose: 'tutor' as const, messages: [], maxTokens: 5 };

const refuse: RequestListener = (_request, response) => response.writeHead(403).end();

async function start(chooseModel: (folder: string) => string | undefined, hub = refuse) {
  const requested: string[] = [];
  const modelsFolder = await serveModelHub((request, response) => {
    requested.push(request.url!);
    hub(request, response);
  });
  const { log, warnings } = recordedLog();
  const model = createTextModel({ model: chooseModel(modelsFolder), modelsFolder, log });
  onTestFinished(() => model.close());
  return { model, warnings, requested, modelsFolder };
}

it('has no model with "none"', async () => {
  const { model } = await start(() => 'none');

  expect(model.status()).toEqual({ state: 'unavailable' });
  await expect(model.complete(REQUEST)).rejects.toMatchObject({ reason: 'unavailable' });
});

it('asks for the default model, explains a refusal once and tries again', async () => {
  const { model, warnings, requested } = await start(() => undefined);
  expect(model.status().state).toBe('loading');
  await untilState(model, 'unavailable');

  expect(requested[0]).toContain(
    '/google/gemma-4-E2B-it-qat-q4_0-gguf/resolve/main/gemma-4-E2B_q4_0-it.gguf',
  );
  const firstAttempt = requested.length;
  await vi.waitUntil(() => requested.length >= firstAttempt * 2, { timeout: 50_000 });
  expect(model.status()).toEqual({ state: 'unavailable' });
  expect(warnings()).toEqual([expect.stringMatching(/^The AI model is unavailable: .*HTTP 403/)]);
});

it('names a missing file, and fails the call that waited for it', async () => {
  const { model, warnings } = await start((folder) => join(folder, 'missing.gguf'));

  await expect(model.complete(REQUEST)).rejects.toMatchObject({ reason: 'unavailable' });
  expect(warnings()).toEqual([expect.stringMatching(/there is no file at .*missing\.gguf/)]);
});

it('names a file that is no model', async () => {
  const { model, warnings } = await start((folder) => {
    writeFileSync(join(folder, 'page.gguf'), '<html>Please sign in</html>');
    return join(folder, 'page.gguf');
  });
  await untilState(model, 'unavailable');

  expect(warnings()).toEqual([expect.stringMatching(/page\.gguf could not be loaded/)]);
});

it.each<[string, RequestListener]>([
  ['could not be reached', (_request, response) => response.destroy()],
  [
    'download was damaged',
    (_request, response) =>
      response.writeHead(200, { 'content-length': 4, 'x-linked-etag': 'a'.repeat(64) }).end('GGUF'),
  ],
])('logs "%s", and keeps no model', async (cause, hub) => {
  const { model, warnings, modelsFolder } = await start(() => 'hf:team/tiny/tiny.gguf', hub);
  await untilState(model, 'unavailable');

  expect(warnings()).toEqual([expect.stringContaining(cause)]);
  expect(readdirSync(modelsFolder, { recursive: true }).join()).not.toContain('.gguf');
});
