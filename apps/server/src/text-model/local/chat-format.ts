import type { ChatHistoryItem } from 'node-llama-cpp';
import type { ChatMessage } from '../text-model';

/** Thinking would use up the deadline before the reply's first word. */
export const THINKING_OFF = {
  gemma4: { reasoning: false },
  jinjaTemplate: { reasoning: false },
  qwen: { thoughts: 'discourage' },
  seed: { thinkingBudget: 0 },
  harmony: { reasoningEffort: 'low' },
} as const;

/** The conversation so far, ending in the empty reply that the model is to write. */
export function toChatHistory(messages: ChatMessage[]): ChatHistoryItem[] {
  const said = messages.map(({ role, text }): ChatHistoryItem =>
    role === 'assistant' ? { type: 'model', response: [text] } : { type: role, text },
  );
  return [...said, { type: 'model', response: [] }];
}
