import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, TEST_PASSWORD, type TestServer } from '../testing/test-server';

let server: TestServer;
let websiteFolder: string;

beforeAll(async () => {
  websiteFolder = await mkdtemp(join(tmpdir(), 'website-'));
  await mkdir(join(websiteFolder, '_expo/static'), { recursive: true });
  await writeFile(join(websiteFolder, 'index.html'), '<p>The app');
  await writeFile(join(websiteFolder, '_expo/static/app.js'), 'run()');
  await writeFile(join(websiteFolder, '_expo/static/app.js.br'), brotliCompressSync('run()'));
  server = await startTestServer({
    websiteFolder,
    env: { OPERATOR_CONTACT: 'Registrar <help@school.example>' },
  });
});

afterAll(async () => {
  await server.close();
  await rm(websiteFolder, { recursive: true });
});

const get = (path: string, headers = {}) => fetch(server.url + path, { headers });
const GZIP = { 'content-encoding': 'gzip' };

test('a gzipped body is read', async () => {
  const body = gzipSync(JSON.stringify({ username: 'zipped', password: TEST_PASSWORD }));
  expect((await server.request('register', {}, { body, headers: GZIP })).status).toBe(200);
});

test.each([
  ['broken JSON', { body: '{"user' }, 'invalid_input'],
  ['an empty body', { body: '' }, 'invalid_input'],
  ['null', { body: 'null' }, 'invalid_input'],
  ['a list', { body: '[]' }, 'invalid_input'],
  ['deep nesting', { body: `{"username":${'['.repeat(1e5)}${']'.repeat(1e5)}}` }, 'invalid_input'],
  ['broken gzip', { body: 'not gzip', headers: GZIP }, 'invalid_input'],
  ['an unknown encoding', { headers: { 'content-encoding': 'morse' } }, 'invalid_input'],
  [
    'a body that inflates past the limit',
    { body: gzipSync(' '.repeat(1e7)), headers: GZIP },
    'too_large',
  ],
])('%s is refused in the usual shape', async (_, init, error) => {
  const reply = await server.request('login', {}, init);
  expect(await reply.json()).toEqual({ error, message: expect.any(String) });
});

test('a badly escaped address is a 400', async () => {
  expect((await fetch(`${server.url}/account/devices/%E0%`, { method: 'DELETE' })).status).toBe(
    400,
  );
  expect((await get('/decks/%E0%')).status).toBe(400);
});

test('API replies are never stored, and their headers are small', async () => {
  const { headers } = await get('/health');
  expect(headers.get('cache-control')).toBe('no-store');
  expect([...headers].join().length).toBeLessThan(250);
});

test('any page address gives the app, under a policy that works on plain HTTP', async () => {
  const page = await get('/decks/123/quiz', { accept: 'text/html' });
  expect(await page.text()).toBe('<p>The app');
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(page.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(page.headers.has('strict-transport-security')).toBe(false);
});

test('hashed files come precompressed and immutable, and a missing one is a 404', async () => {
  const script = await get('/_expo/static/app.js', { 'accept-encoding': 'gzip, br' });
  expect(await script.text()).toBe('run()');
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await get('/_expo/static/old.js')).status).toBe(404);
});

test.each(['/privacy', '/delete-account'])(
  "%s carries the operator's contact as text",
  async (path) => {
    expect(await (await get(path)).text()).toContain('Registrar &lt;help@school.example&gt;');
  },
);
