import type { Prompt } from '../engine';
import { type Inference, loadInference } from './inference';
import type { FromChild, LocalSettings, ToChild } from './messages';
import { fetchModelFile } from './model-file';

let inference: Inference | undefined;
let currentRun = new AbortController();

const report = (message: FromChild) => void process.send?.(message);
const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

async function load(settings: LocalSettings) {
  try {
    const path = await fetchModelFile(settings, report);
    report({ type: 'loading' });
    inference = await loadInference(path, settings.threads, report).catch((error: unknown) => {
      throw new Error(`${path} could not be loaded (${causeOf(error)})`);
    });
    report({ type: 'ready', contextTokens: inference.contextTokens, device: inference.device });
  } catch (error) {
    report({ type: 'failed', cause: causeOf(error) });
  }
}

async function run(model: Inference, prompt: Prompt) {
  currentRun = new AbortController();
  const { signal } = currentRun;
  try {
    report(await model.run(prompt, signal));
  } catch (error) {
    // After any other error, llama.cpp's state is unknown, and a new process is the cure.
    if (signal.aborted) report({ type: 'done', cutOff: true });
    else report({ type: 'failed', cause: causeOf(error) });
  }
}

// The channel closes however the server ends. A plain exit would wait for llama.cpp's threads.
const die = () => process.kill(process.pid, 'SIGKILL');
process.on('disconnect', die);
if (!process.connected) die();
// Ctrl+C reaches the whole process group, and the server would take that exit for a crash.
process.on('SIGINT', () => undefined);

process.on('message', (message: ToChild) => {
  if (message.type === 'load') void load(message.settings);
  else if (message.type === 'stop') currentRun.abort();
  else if (inference) void run(inference, message.prompt);
});
