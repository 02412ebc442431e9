import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Engine, Prompt } from './engine';
import { QueuedModel } from './queued-model';
import type { ModelRequest, ModelStatus } from './text-model';

interface Run {
  prompt: Prompt;
  signal: AbortSignal;
  say(piece: string): void;
  finish(): void;
}

const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

function setUp({ concurrency = 1, status = { state: 'ready' } as ModelStatus } = {}) {
  const runs: Run[] = [];
  const engine: Engine = {
    concurrency,
    status: () => status,
    promptBudgetChars: () => 4000,
    close: async () => {},
    run: (prompt, signal, say) =>
      new Promise((resolve) => {
        runs.push({ prompt, signal, say, finish: () => resolve({ cutOff: false }) });
      }),
  };
  const model = new QueuedModel(engine, Date.now);
  return {
    model,
    runs,
    started: () => runs.map(({ prompt }) => prompt.messages[0]!.text),
    /** Resolves to the reply or the error. */
    call: (purpose: ModelRequest['purpose'], text = '', rest: Partial<ModelRequest> = {}) =>
      model
        .complete({ purpose, messages: [{ role: 'user', text }], maxTokens: 10, ...rest })
        .catch((error) => error),
    async finishLatest() {
      await pass(0);
      runs.at(-1)!.finish();
      await pass(0);
    },
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the queue', () => {
  it('runs tutors before generation, each in order of arrival', async () => {
    const { call, started, finishLatest } = setUp();
    call('generate', 'card 1');
    call('generate', 'card 2');
    call('tutor', 'hint 1');
    call('generate', 'card 3');
    call('tutor', 'hint 2');
    for (let i = 0; i < 4; i++) await finishLatest();

    expect(started()).toEqual(['card 1', 'hint 1', 'hint 2', 'card 2', 'card 3']);
  });

  it('lets generation through an endless stream of tutors', async () => {
    const { call, started, finishLatest } = setUp();
    call('tutor', 'hint');
    call('generate', 'card');
    for (let i = 0; i < 8; i++) {
      await pass(11);
      call('tutor', 'hint');
      await finishLatest();
    }

    expect(started().indexOf('card')).toBe(6);
  });

  it('runs as many calls at once as the engine can', async () => {
    const { call, runs } = setUp({ concurrency: 3 });
    for (let i = 0; i < 5; i++) call('tutor');
    await pass(0);

    expect(runs).toHaveLength(3);
  });

  it('is busy for the ninth waiting tutor, but still takes generation', async () => {
    const { call, started, finishLatest } = setUp();
    for (let i = 0; i < 9; i++) call('tutor');

    expect(await call('tutor')).toMatchObject({ reason: 'busy' });
    call('generate', 'card');
    for (let i = 0; i < 9; i++) await finishLatest();
    expect(started().at(-1)).toBe('card');
  });

  it('is busy for a tutor after 30 seconds of waiting, and never runs that call', async () => {
    const { call, started, finishLatest } = setUp();
    call('generate', 'card');
    const waiting = call('tutor', 'hint');
    await pass(30);

    expect(await waiting).toMatchObject({ reason: 'busy' });
    await finishLatest();
    expect(started()).toEqual(['card']);
  });

  it('frees the place of a caller who leaves', async () => {
    const { call, started, finishLatest } = setUp();
    const stop = new AbortController();
    call('tutor', 'first');
    const leavers = Array.from({ length: 8 }, () => call('tutor', '', { signal: stop.signal }));
    stop.abort('gone');

    expect(await Promise.all(leavers)).toEqual(Array(8).fill('gone'));
    call('tutor', 'next');
    await finishLatest();
    expect(started()).toEqual(['first', 'next']);
  });

  it('answers an abort at once, but starts nothing until the engine is free', async () => {
    const { call, runs, finishLatest } = setUp();
    const stop = new AbortController();
    const onText = vi.fn();
    const stopped = call('tutor', '', { signal: stop.signal, onText });
    call('tutor');
    await pass(0);
    stop.abort('stop');
    runs[0]!.say('late');

    expect(await stopped).toBe('stop');
    expect(onText).not.toHaveBeenCalled();
    expect(runs).toHaveLength(1);
    await finishLatest();
    expect(runs).toHaveLength(2);
  });

  it('keeps its slot usable when a caller aborts just as it is granted', async () => {
    const { call, started } = setUp();
    const stop = new AbortController();
    call('tutor', 'stopped', { signal: stop.signal });
    stop.abort();
    call('tutor', 'next');
    await pass(0);

    expect(started()).toEqual(['next']);
  });

  it('fails running and waiting calls on closing', async () => {
    const { model, call } = setUp();
    const calls = [call('tutor'), call('generate')];
    await pass(0);
    await model.close();

    for (const outcome of [...calls, call('tutor')]) {
      expect(await outcome).toMatchObject({ reason: 'unavailable' });
    }
  });
});

describe('the deadline', () => {
  it.each([
    ['tutor', 28, { text: 'So far', cutOff: true }],
    ['tutor', 10, { reason: 'timeout' }],
    ['generate', 28, { reason: 'timeout' }],
  ] as const)('ends a %s call that last spoke at %i s with %o', async (purpose, at, expected) => {
    const { call, runs } = setUp();
    const outcome = call(purpose);
    await pass(at);
    runs[0]!.say('So far');
    await pass(30 - at);

    expect(await outcome).toMatchObject(expected);
    expect(runs[0]!.signal.aborted).toBe(true);
  });

  it('does not count the wait in the queue', async () => {
    const { call, finishLatest } = setUp();
    call('generate');
    const second = call('generate');
    await pass(25);
    await finishLatest();
    await pass(25);
    await finishLatest();

    expect(await second).toEqual({ text: '', cutOff: false });
  });
});

it('hides template markers from the model, and the hiding from the caller', async () => {
  const { call, runs, started, finishLatest } = setUp();
  const outcome = call('tutor', 'What is <div>?');
  await pass(0);
  runs[0]!.say(started()[0]!);
  await finishLatest();

  expect(started()[0]).not.toContain('<div>');
  expect((await outcome).text).toBe('What is <div>?');
});

it('fails only its own call when a listener throws', async () => {
  const { call, runs } = setUp();
  const error = new Error('the response is closed');
  const onText = () => {
    throw error;
  };
  const outcome = call('tutor', '', { onText });
  await pass(0);
  runs[0]!.say('Hello');

  expect(await outcome).toBe(error);
});

it.each<ModelStatus>([{ state: 'unavailable' }, { state: 'loading', downloaded: 0.4 }])(
  'refuses calls at once while %o',
  async (status) => {
    expect(await setUp({ status }).call('tutor')).toMatchObject({ reason: 'unavailable' });
  },
);
