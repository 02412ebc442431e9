import { resolveChatWrapper } from 'node-llama-cpp';
import { expect, it } from 'vitest';
import { THINKING_OFF, toChatHistory } from './chat-format';

it("writes Gemma 4's turns, without the marker that turns thinking on", () => {
  const wrapper = resolveChatWrapper({
    filename: 'gemma-4-E2B_q4_0-it.gguf',
    customWrapperSettings: THINKING_OFF,
  });
  const chatHistory = toChatHistory([
    { role: 'system', text: 'Be kind.' },
    { role: 'user', text: 'Hi' },
    { role: 'assistant', text: 'Kumusta!' },
    { role: 'user', text: 'A hint?' },
  ]);

  expect(wrapper!.generateContextState({ chatHistory }).contextText.toString()).toBe(
    'BOS<|turn>system\nBe kind.<turn|>\n<|turn>user\nHi<turn|>\n' +
      '<|turn>model\nKumusta!<turn|>\n<|turn>user\nA hint?<turn|>\n<|turn>model\n',
  );
});
