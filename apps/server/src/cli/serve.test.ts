import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { lockFolder } from '../db/folder-lock';
import { createCaller, TEST_PASSWORD } from '../testing/test-server';

const CLI = fileURLToPath(new URL('cli.ts', import.meta.url));
const children: ChildProcess[] = [];
let dataDir: string;

beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'serve-'));
});

afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await rm(dataDir, { recursive: true, force: true });
});

function serve(port = 0) {
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: dataDir,
    MODEL: 'none',
    PORT: String(port),
    LOG_LEVEL: 'silent',
  };
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, 'serve'], { env });
  children.push(child);
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]);
  return {
    child,
    url: once(child.stdout, 'data').then(([line]) => /http:\S+/.exec(line)![0]),
    ended: ended.then(([[code], stderr]) => ({ code, stderr })),
  };
}

test('one server holds a data folder, gives it up when killed, and stops cleanly', async () => {
  const first = serve();
  const account = { username: 'ana', password: TEST_PASSWORD };
  const { token } = await createCaller(await first.url).call('register', account);
  expect(await serve().ended).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^The data folder .* is in use .*\n$/),
  });

  first.child.kill('SIGKILL');
  await first.ended;
  const second = serve();
  const ana = createCaller(await second.url, { authorization: `Bearer ${token}` });
  expect((await ana.call('account')).username).toBe('ana');

  second.child.kill('SIGTERM');
  expect(await second.ended).toEqual({ code: 0, stderr: '' });
  const lock = lockFolder(dataDir);
  lock.release();
  expect(lock.wasAbandoned).toBe(false);
});

test('a taken port gets one line', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  const ended = await serve((other.address() as AddressInfo).port).ended;
  other.close();
  expect(ended).toEqual({ code: 1, stderr: expect.stringMatching(/^Port \d+ is taken.*\n$/) });
});
