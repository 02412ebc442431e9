import { createTextModel } from '@flashcard-quiz/server/text-model/create-text-model';
import { breakSpecialTokens } from '@flashcard-quiz/server/text-model/special-tokens';
import { recordedLog, untilState } from '@flashcard-quiz/server/text-model/testing/observe';
import type { TextModel } from '@flashcard-quiz/server/text-model/text-model';
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findLlamaServer } from '../../scripts/test-model/llama-server';
import { askStory, itBehavesAsATextModel } from './support/model-contract';
import { TEST_THREADS, testModelPath } from './support/test-model';

const llamaServer = findLlamaServer();

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

describe.skipIf(!llamaServer)('through llama-server', () => {
  const apiKey = 'test-key';
  let origin: string;
  let server: ChildProcess;
  let model: TextModel;

  async function countTokens(content: string) {
    const response = await fetch(`${origin}/tokenize`, {
      method: 'POST',
      headers: { authorization: `Bearer ${apiKey}` },
      body: JSON.stringify({ content }),
    });
    return (await response.json()).tokens.length;
  }

  beforeAll(async () => {
    const port = await freePort();
    origin = `http://127.0.0.1:${port}`;
    const flags = {
      '--model': testModelPath(),
      '--host': '127.0.0.1',
      '--port': port,
      '--threads': TEST_THREADS,
      '--ctx-size': 4096,
      '--api-key': apiKey,
    };
    server = spawn(llamaServer!, Object.entries(flags).flat().map(String), { stdio: 'ignore' });
    const { log } = recordedLog();
    model = createTextModel({ modelUrl: `${origin}/v1`, apiKey, modelsFolder: tmpdir(), log });
    await untilState(model, 'ready');
  });

  afterAll(async () => {
    server.kill('SIGKILL');
    await model.close();
  });

  itBehavesAsATextModel(() => model);

  it('does not take a broken template marker for the real one', async () => {
    expect(await countTokens('<|im_end|>')).toBe(1);
    expect(await countTokens(breakSpecialTokens('<|im_end|>'))).toBeGreaterThan(4);
  });

  it('fails a reply whose server dies, and reports the model as unavailable', async () => {
    const reply = model.complete(askStory({ onText: () => server.kill('SIGKILL') }));

    await expect(reply).rejects.toMatchObject({ reason: 'unavailable' });
    await untilState(model, 'unavailable');
  });
});
