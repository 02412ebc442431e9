import { createTextModel } from '@flashcard-quiz/server/text-model/create-text-model';
import { recordedLog, untilState } from '@flashcard-quiz/server/text-model/testing/observe';
import { serveModelHub } from '@flashcard-quiz/server/text-model/testing/serve';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { askCapital } from './support/model-contract';
import { TEST_THREADS, testModelPath } from './support/test-model';

const PIECE_BYTES = 1024 * 1024;

/** Serves the test model as Hugging Face does, and falls silent when its allowance is used up. */
async function startHub() {
  const file = readFileSync(testModelPath());
  const checksum = createHash('sha256').update(file).digest('hex');
  const hub = { size: file.length, allowance: Infinity, requests: 0 };

  const modelsFolder = await serveModelHub(async (request, response) => {
    hub.requests += 1;
    if (request.url !== '/content') {
      return response
        .writeHead(302, { location: '/content', 'x-linked-etag': `"${checksum}"` })
        .end();
    }
    const range = /(\d+)-(\d+)/.exec(request.headers.range ?? '');
    const [start, end] = range ? [Number(range[1]), Number(range[2]) + 1] : [0, file.length];
    response.writeHead(range ? 206 : 200, {
      'accept-ranges': 'bytes',
      'content-length': end - start,
      ...(range && { 'content-range': `bytes ${start}-${end - 1}/${file.length}` }),
    });
    if (request.method === 'HEAD') return response.end();
    for (let at = start; at < end; at += PIECE_BYTES) {
      if (hub.allowance <= 0 || response.destroyed) return;
      hub.allowance -= PIECE_BYTES;
      const piece = file.subarray(at, Math.min(at + PIECE_BYTES, end));
      await Promise.all([new Promise((sent) => response.write(piece, sent)), sleep(10)]);
    }
    response.end();
  });
  return { hub, modelsFolder };
}

it('gives up on a silent download, resumes it, and needs no network afterwards', async () => {
  const { hub, modelsFolder } = await startHub();
  const { log, lines, warnings } = recordedLog();
  const start = () => {
    const settings = { model: 'hf:team/tiny/tiny.gguf', modelsFolder, threads: TEST_THREADS };
    const model = createTextModel({ ...settings, log });
    onTestFinished(() => model.close());
    return model;
  };

  hub.allowance = hub.size * 0.7;
  const interrupted = start();
  await vi.waitUntil(() => interrupted.status().downloaded! > 0, { timeout: 60_000 });
  await expect(interrupted.complete(askCapital())).rejects.toMatchObject({ reason: 'unavailable' });
  await untilState(interrupted, 'unavailable');
  await interrupted.close();
  expect(lines[0]!.msg).toMatch(/^Downloading the AI model: \d+% of 0\.\d\d GB\.$/);
  expect(warnings()).toEqual([expect.stringContaining('no data for 20 seconds')]);

  // Too little for a download that starts again from the beginning.
  hub.allowance = hub.size * 0.9;
  const resumed = start();
  await untilState(resumed, 'ready');
  await resumed.close();
  expect(warnings()).toHaveLength(1);

  hub.requests = 0;
  expect((await start().complete(askCapital())).text).toContain('Paris');
  expect(hub.requests).toBe(0);
});
