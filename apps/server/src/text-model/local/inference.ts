import {
  getLlama,
  LlamaChat,
  type LlamaContextSequence,
  LlamaLogLevel,
  resolveChatWrapper,
  type Token,
} from 'node-llama-cpp';
import type { Prompt } from '../engine';
import { THINKING_OFF, toChatHistory } from './chat-format';
import { jsonGrammars } from './json-grammar';
import type { FromChild, Report } from './messages';

const CONTEXT_TOKENS = 8192;
/** llama.cpp cannot be stopped within a batch, so a prompt is read in small ones. */
const BATCH_TOKENS = 128;
const WARM_UP_TEXT = 'Cells turn food into the energy that the body needs. '.repeat(20);

export type Inference = Awaited<ReturnType<typeof loadInference>>;

export async function loadInference(modelPath: string, threads: number, report: Report) {
  const llama = await getLlama({
    build: 'never',
    skipDownload: true,
    progressLogs: false,
    logLevel: LlamaLogLevel.error,
    maxThreads: threads,
  });
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({
    contextSize: { max: CONTEXT_TOKENS },
    sequences: 2,
    threads,
    // Without it, a sliding-window model such as Gemma forgets the start of a long prompt.
    swaFullCache: true,
  });
  const chatWrapper = resolveChatWrapper(model, { customWrapperSettings: THINKING_OFF });
  const newChat = () => new LlamaChat({ contextSequence: context.getSequence(), chatWrapper });
  // A sequence each, so that a tutor call between two cards costs neither its cached prefix.
  const chats = { tutor: newChat(), generate: newChat() };
  const grammarFor = jsonGrammars(llama);

  /** Brings a sequence to `tokens`, reading only what follows the prefix that it holds. */
  async function read(sequence: LlamaContextSequence, tokens: Token[], signal?: AbortSignal) {
    await sequence.adaptStateToTokens(tokens, false);
    const from = sequence.nextTokenIndex;
    const startedAt = performance.now();
    for (let at = from; at < tokens.length && !signal?.aborted; at += BATCH_TOKENS) {
      await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(at, at + BATCH_TOKENS));
    }
    report({
      type: 'read',
      tokens: sequence.nextTokenIndex - from,
      ms: performance.now() - startedAt,
    });
  }

  async function run(prompt: Prompt, signal: AbortSignal): Promise<FromChild> {
    const chat = chats[prompt.purpose];
    const chatHistory = toChatHistory(prompt.messages);
    const { contextText } = chatWrapper.generateContextState({ chatHistory });
    const tokens = contextText.tokenize(model.tokenizer);
    // Past the context's end, node-llama-cpp would silently drop part of the prompt.
    const room = context.contextSize - tokens.length - 2;
    if (room < 1) {
      return { type: 'refused', cause: `a prompt of ${tokens.length} tokens does not fit` };
    }

    await read(chat.sequence, tokens.slice(0, -1), signal);
    signal.throwIfAborted();
    const { metadata } = await chat.generateResponse(chatHistory, {
      signal,
      maxTokens: Math.min(prompt.maxTokens, room),
      temperature: prompt.temperature,
      grammar: prompt.jsonSchema && (await grammarFor(prompt.jsonSchema)),
      // JSON repeats its keys and quotes, and a penalty would push the model away from them.
      repeatPenalty: prompt.jsonSchema ? false : undefined,
      contextShift: { size: 1 },
      budgets: { thoughtTokens: 0 },
      onTextChunk: (piece) => report({ type: 'text', piece }),
    });
    return { type: 'done', cutOff: metadata.stopReason === 'maxTokens' };
  }

  // The first pass pages the weights in, so only the second shows the speed of reading.
  const warmUp = model.tokenize(WARM_UP_TEXT);
  await read(chats.tutor.sequence, warmUp.slice(0, 4));
  await read(chats.tutor.sequence, warmUp.slice(0, 4 + BATCH_TOKENS / 2));

  return { run, contextTokens: context.contextSize, device: llama.gpu || `${threads} CPU threads` };
}
