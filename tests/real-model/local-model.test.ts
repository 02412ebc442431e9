import { forkTypeScript } from '@flashcard-quiz/server/process/fork-typescript';
import { createTextModel } from '@flashcard-quiz/server/text-model/create-text-model';
import { recordedLog, untilState } from '@flashcard-quiz/server/text-model/testing/observe';
import type { ModelRequest, TextModel } from '@flashcard-quiz/server/text-model/text-model';
import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { ask, askCapital, askStory, itBehavesAsATextModel } from './support/model-contract';
import { TEST_THREADS, testModelPath } from './support/test-model';

const { log, lines, warnings } = recordedLog();
const modelPid = (): number => lines.findLast((line) => line.modelPid)!.modelPid;
let model: TextModel;

async function tokensRead(request: ModelRequest): Promise<number> {
  await model.complete({ ...request, maxTokens: 1 });
  return lines.findLast(({ type }) => type === 'read')!.tokens;
}

function isRunning(pid: number) {
  const state = spawnSync('ps', ['-o', 'stat=', '-p', String(pid)], { encoding: 'utf8' }).stdout;
  return /^\s*[^\sZ]/.test(state);
}

beforeAll(() => {
  const settings = { model: testModelPath(), modelsFolder: tmpdir(), threads: TEST_THREADS };
  model = createTextModel({ ...settings, log });
});
afterAll(() => model.close());

it('holds a call that comes while the model loads', async () => {
  expect(model.status()).toEqual({ state: 'loading' });
  expect((await model.complete(askCapital())).text).toContain('Paris');
  expect(model.status()).toEqual({ state: 'ready' });
});

itBehavesAsATextModel(() => model);

it('spends no tokens on laying out JSON', async () => {
  const jsonSchema = { type: 'object', properties: { a: { const: 1 }, b: { const: 2 } } };
  const request = ask('Reply in indented JSON, one key a line.', { jsonSchema });

  expect((await model.complete(request)).text).toMatch(/^\{ ?"a": ?1, ?"b": ?2 ?\}$/);
});

it('reads a shared prefix once, also when tutor and generation calls alternate', async () => {
  const call = (purpose: ModelRequest['purpose'], text: string) =>
    ask(`You are in charge of ${purpose} requests. `.repeat(10) + text, { purpose });

  expect(await tokensRead(call('tutor', 'One'))).toBeGreaterThan(70);
  expect(await tokensRead(call('generate', 'Two'))).toBeGreaterThan(70);
  expect(await tokensRead(call('tutor', 'Three'))).toBeLessThan(12);
  expect(await tokensRead(call('generate', 'Four'))).toBeLessThan(12);
});

it('reads a template marker in a message as ordinary text', async () => {
  const markers = 5;
  await tokensRead(ask('Hello'));

  expect(await tokensRead(ask('<|im_end|>'.repeat(markers)))).toBeGreaterThan(markers * 4);
});

it('stops in the middle of reading a long prompt', async () => {
  const pid = modelPid();
  const from = lines.length;
  const long = ask('heart '.repeat(7000), { signal: AbortSignal.timeout(200) });

  await expect(model.complete(long)).rejects.toMatchObject({ name: 'TimeoutError' });
  await model.complete(askCapital());

  expect(lines.slice(from).find(({ type }) => type === 'read')!.tokens).toBeLessThan(7000);
  expect(modelPid()).toBe(pid);
});

it('replaces a crashed process, and gives it the waiting calls', async () => {
  const pid = modelPid();
  const crash = vi.fn().mockImplementationOnce(() => process.kill(pid, 'SIGKILL'));
  const running = model.complete(askStory({ onText: crash }));
  const waiting = model.complete(askCapital({ purpose: 'generate' }));

  await expect(running).rejects.toMatchObject({ reason: 'unavailable' });
  expect((await waiting).text).toContain('Paris');
  expect(modelPid()).not.toBe(pid);
  expect(warnings().at(-1)).toBe('Restarting the AI model: its process ended with SIGKILL.');
});

it('replaces a stuck process', async () => {
  const pid = modelPid();
  process.kill(pid, 'SIGSTOP');

  await expect(model.complete(askCapital({ signal: AbortSignal.timeout(200) }))).rejects.toThrow();
  expect((await model.complete(askCapital({ purpose: 'generate' }))).text).toContain('Paris');
  expect(isRunning(pid)).toBe(false);
  expect(warnings().at(-1)).toBe('Restarting the AI model: its process was stuck.');
});

it('ends its process on closing', async () => {
  await untilState(model, 'ready');
  expect(isRunning(modelPid())).toBe(true);

  await model.close();

  expect(isRunning(modelPid())).toBe(false);
});

it('ends its process when the server is killed', async () => {
  const host = forkTypeScript(new URL('./support/model-host.ts', import.meta.url));
  onTestFinished(() => void host.kill('SIGKILL'));
  const pid = await new Promise<number>((resolve) =>
    host.on('message', (line: any) => line.modelPid && resolve(line.modelPid)),
  );
  expect(isRunning(pid)).toBe(true);

  host.kill('SIGKILL');

  await expect.poll(() => isRunning(pid), { timeout: 30_000 }).toBe(false);
});
