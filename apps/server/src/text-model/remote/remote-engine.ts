import { SECOND } from '@flashcard-quiz/core/time';
import OpenAI, { APIError } from 'openai';
import type { Logger } from 'pino';
import * as z from 'zod';
import type { Engine, Prompt } from '../engine';
import { estimateTokens, PromptBudget } from '../prompt-budget';
import { ModelError, type ModelStatus } from '../text-model';

const PROBE_TIMEOUT = 5 * SECOND;
const PROBE_EVERY = { ready: 30 * SECOND, loading: 2 * SECOND, unavailable: 5 * SECOND };
const OVERLOADED = new Set([429, 503]);

const modelList = z.array(
  z.object({
    id: z.string(),
    // The context size, as vLLM and llama-server give it.
    max_model_len: z.number().nullish(),
    meta: z.object({ n_ctx: z.number().nullish() }).nullish(),
  }),
);

/** llama-server says how much of the prompt it really read, leaving out the cached prefix. */
type Chunk = OpenAI.ChatCompletionChunk & { timings?: { prompt_n: number; prompt_ms: number } };

interface RemoteSettings {
  url: string;
  /** Unset: the first model that the server lists. */
  model?: string;
  apiKey?: string;
  log: Logger;
}

/** Speaks to an OpenAI-compatible model server. */
export class RemoteEngine implements Engine {
  /** As many as llama-server has slots by default. */
  readonly concurrency = 4;
  private readonly client: OpenAI;
  private readonly budget = new PromptBudget();
  private readonly closing = new AbortController();
  private state: ModelStatus['state'] = 'loading';
  private modelName?: string;
  private probing?: Promise<void>;
  private nextProbe?: NodeJS.Timeout;

  constructor(private readonly settings: RemoteSettings) {
    // Each setting is given, so that none is taken from OPENAI_* variables meant for others.
    this.client = new OpenAI({
      baseURL: settings.url,
      apiKey: settings.apiKey || 'none',
      organization: null,
      project: null,
      maxRetries: 0,
      logLevel: 'off',
    });
    this.probeSoon();
  }

  status() {
    return { state: this.state };
  }

  promptBudgetChars() {
    return this.budget.chars();
  }

  async run(prompt: Prompt, signal: AbortSignal, onText: (piece: string) => void) {
    if (this.state !== 'ready') await this.probing;
    if (this.state !== 'ready') throw new ModelError('unavailable');
    try {
      return await this.stream(prompt, signal, onText);
    } catch (cause) {
      signal.throwIfAborted();
      if (OVERLOADED.has(statusOf(cause) ?? 0)) throw new ModelError('busy', { cause });
      this.settings.log.warn(`A call to the model server failed: ${describe(cause)}.`);
      this.probeSoon();
      throw new ModelError('unavailable', { cause });
    }
  }

  async close() {
    this.closing.abort();
    clearTimeout(this.nextProbe);
    await this.probing;
  }

  private async stream(prompt: Prompt, signal: AbortSignal, onText: (piece: string) => void) {
    const startedAt = performance.now();
    let firstTextAfter: number | undefined;
    let timings: Chunk['timings'];
    let finishReason: string | null | undefined;
    try {
      const chunks: AsyncIterable<Chunk> = await this.client.chat.completions.create(
        toRequestBody(prompt, this.modelName ?? ''),
        { signal },
      );
      for await (const chunk of chunks) {
        const [choice] = chunk.choices;
        timings = chunk.timings ?? timings;
        finishReason ??= choice?.finish_reason;
        if (!choice?.delta.content) continue;
        firstTextAfter ??= performance.now() - startedAt;
        onText(choice.delta.content);
      }
    } finally {
      const timedOut = signal.reason instanceof ModelError && signal.reason.reason === 'timeout';
      const waited = firstTextAfter ?? (timedOut ? performance.now() - startedAt : undefined);
      const chars = prompt.messages.reduce((sum, { text }) => sum + text.length, 0);
      if (timings) this.budget.record(timings.prompt_n, timings.prompt_ms);
      else if (waited !== undefined) this.budget.record(estimateTokens(chars), waited);
    }
    // A stream that was aborted or dropped ends without an error.
    if (!finishReason) throw new Error('the reply broke off');
    return { cutOff: finishReason !== 'stop' };
  }

  private probeSoon() {
    if (this.closing.signal.aborted) return;
    clearTimeout(this.nextProbe);
    this.probing ??= this.probe().finally(() => {
      this.probing = undefined;
      if (this.closing.signal.aborted) return;
      this.nextProbe = setTimeout(() => this.probeSoon(), PROBE_EVERY[this.state]).unref();
    });
  }

  private async probe() {
    const { model, log } = this.settings;
    const attempt = new AbortController();
    const abort = () => attempt.abort();
    const timer = setTimeout(abort, PROBE_TIMEOUT);
    this.closing.signal.addEventListener('abort', abort);
    try {
      const { data } = await this.client.models.list({ signal: attempt.signal });
      const listed = modelList.parse(data);
      const entry = listed.find(({ id }) => id === model) ?? listed[0];
      if (!entry) throw new Error('it lists no model');
      this.modelName = model || entry.id;
      this.budget.contextTokens = entry.max_model_len ?? entry.meta?.n_ctx ?? Infinity;
      if (this.state !== 'ready') log.info(`The model server is ready with ${this.modelName}.`);
      this.state = 'ready';
    } catch (error) {
      if (this.closing.signal.aborted) return;
      // llama-server answers 503 while it loads its model.
      const state = statusOf(error) === 503 ? 'loading' : 'unavailable';
      if (state === 'unavailable' && this.state !== state) {
        const cause = attempt.signal.aborted ? 'it did not answer in time' : describe(error);
        log.warn(`The model server at MODEL_URL is unavailable: ${cause}.`);
      }
      this.state = state;
    } finally {
      clearTimeout(timer);
      this.closing.signal.removeEventListener('abort', abort);
    }
  }
}

function toRequestBody({ messages, maxTokens, temperature, jsonSchema }: Prompt, model: string) {
  return {
    model,
    messages: messages.map(({ role, text }) => ({ role, content: text })),
    max_tokens: maxTokens,
    temperature,
    stream: true as const,
    // llama-server ignores the flat form of this field.
    response_format: jsonSchema && {
      type: 'json_schema' as const,
      json_schema: { name: 'reply', schema: jsonSchema },
    },
    chat_template_kwargs: { enable_thinking: false },
  };
}

function statusOf(error: unknown): number | undefined {
  return error instanceof APIError ? (error.status as number | undefined) : undefined;
}

function describe(error: unknown): string {
  if (error instanceof z.ZodError) return 'its answer is no list of models';
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/\s+/g, ' ').replace(/\.$/, '').slice(0, 200);
}
