import express, { type Response } from 'express';
import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTextModel } from '../create-text-model';
import { recordedLog, untilState } from '../testing/observe';
import { serve } from '../testing/serve';
import type { ModelRequest } from '../text-model';

const REQUEST: ModelRequest = {
  purpose: 'tutor',
  messages: [{ role: 'user', text: 'Kumusta?' }],
  maxTokens: 20,
};

const event = (data: object) => `data: ${JSON.stringify(data)}\n\n`;
const piece = (content: string) => event({ choices: [{ delta: { content } }] });
const finish = (reason: string, rest = {}) =>
  event({ choices: [{ delta: {}, finish_reason: reason }], ...rest }) + 'data: [DONE]\n\n';
const listModels = (response: Response) =>
  response.json({ data: [{ id: 'first' }, { id: 'small', max_model_len: 2048 }] });

async function start(
  reply: (response: Response) => unknown,
  { list = listModels, ...options }: Record<string, any> = {},
) {
  const requests: express.Request[] = [];
  const app = express()
    .get('/v1/models', (_request, response) => list(response))
    .post('/v1/chat/completions', express.json(), (request, response) => {
      requests.push(request);
      reply(response.type('text/event-stream'));
    });
  const { log, warnings } = recordedLog();
  const modelUrl = `${await serve(app)}/v1`;
  const model = createTextModel({ modelUrl, modelsFolder: 'unused', log, ...options });
  onTestFinished(() => model.close());
  return { model, requests, warnings };
}

it('streams a reply from the first listed model, without its thoughts', async () => {
  const thought = event({ choices: [{ delta: { reasoning_content: 'Hmm' } }] });
  const { model, requests } = await start((response) =>
    response.end(thought + piece('Mabuti') + event({ choices: [] }) + piece('!') + finish('stop')),
  );
  const onText = vi.fn();

  expect(await model.complete({ ...REQUEST, onText })).toEqual({ text: 'Mabuti!', cutOff: false });
  expect(onText.mock.calls).toEqual([['Mabuti'], ['!']]);
  expect(requests[0]!.body.model).toBe('first');
});

it('sends the named model, the key and the schema, with thinking off', async () => {
  const settings = { model: 'small', apiKey: 'secret' };
  const { model, requests } = await start((response) => response.end(finish('stop')), settings);
  await model.complete({ ...REQUEST, jsonSchema: { type: 'object' } });

  expect(requests[0]!.headers.authorization).toBe('Bearer secret');
  expect(requests[0]!.body).toEqual({
    model: 'small',
    messages: [{ role: 'user', content: 'Kumusta?' }],
    max_tokens: 20,
    temperature: 0,
    stream: true,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', schema: { type: 'object' } },
    },
    chat_template_kwargs: { enable_thinking: false },
  });
  expect(model.promptBudgetChars()).toBe(3000);
});

it('never sends a key that was meant for OpenAI', async () => {
  vi.stubEnv('OPENAI_API_KEY', 'private');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { model, requests } = await start((response) => response.end(finish('stop')));
  await model.complete(REQUEST);

  expect(JSON.stringify(requests[0]!.headers)).not.toContain('private');
});

it('reports a reply that hit the token limit', async () => {
  const { model } = await start((response) => response.end(piece('Ang') + finish('length')));

  expect(await model.complete(REQUEST)).toEqual({ text: 'Ang', cutOff: true });
});

it.each<[string, string, (response: Response) => unknown]>([
  ['a rate limit', 'busy', (response) => response.status(429).end()],
  ['an overloaded server', 'busy', (response) => response.status(503).end()],
  ['a server error', 'unavailable', (response) => response.status(500).end()],
  ['a stream that ends early', 'unavailable', (response) => response.end(piece('Ang'))],
  ['a dropped connection', 'unavailable', (response) => response.destroy()],
  ['a stream that is no JSON', 'unavailable', (response) => response.end('data: <html>\n\n')],
  ['an error event', 'unavailable', (response) => response.end(event({ error: { code: 500 } }))],
])('takes %s as %s, without retrying', async (_name, reason, reply) => {
  const { model, requests } = await start(reply);

  await expect(model.complete(REQUEST)).rejects.toMatchObject({ reason });
  expect(requests).toHaveLength(1);
});

it('hangs up when the caller aborts', async () => {
  let hungUp: Promise<unknown> | undefined;
  const { model, warnings } = await start((response) => {
    hungUp = once(response, 'close');
    response.write(piece('Ang'));
  });
  const stop = new AbortController();
  const request = { ...REQUEST, signal: stop.signal, onText: () => stop.abort('stop') };

  await expect(model.complete(request)).rejects.toBe('stop');
  await hungUp;
  expect(warnings()).toEqual([]);
});

it('runs four calls at once', async () => {
  const open: Response[] = [];
  const { model } = await start((response) => {
    if (open.push(response) < 4) return;
    for (const waiting of open) waiting.end(piece('Oo') + finish('stop'));
  });
  const replies = await Promise.all([1, 2, 3, 4].map(() => model.complete(REQUEST)));

  expect(replies.map(({ text }) => text)).toEqual(['Oo', 'Oo', 'Oo', 'Oo']);
});

it("sets its prompt budget by the server's timings", async () => {
  const timings = { prompt_n: 500, prompt_ms: 5000 };
  const { model } = await start((response) => response.end(finish('stop', { timings })));
  await model.complete(REQUEST);

  expect(model.promptBudgetChars()).toBe(4000);
});

it('waits for a server that is loading, and answers status from its last probe', async () => {
  const list = vi.fn(listModels).mockImplementationOnce((response) => response.status(503).end());
  const { model, warnings } = await start(() => {}, { list });
  await untilState(model, 'ready');

  expect(list).toHaveBeenCalledTimes(2);
  expect(warnings()).toEqual([]);
});

it.each<[string, (response: Response) => unknown]>([
  ['401', (response) => response.status(401).end()],
  ['no list of models', (response) => response.json({ data: 'Welcome' })],
  ['lists no model', (response) => response.send('<html>Welcome</html>')],
])('is unavailable, and logs "%s", when the probe fails', async (cause, list) => {
  const { model, warnings } = await start(() => {}, { list });
  await untilState(model, 'unavailable');

  expect(warnings()).toEqual([expect.stringContaining(cause)]);
});
