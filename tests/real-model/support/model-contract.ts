import type { ModelRequest, TextModel } from '@flashcard-quiz/server/text-model/text-model';
import { expect, it } from 'vitest';
import * as z from 'zod';

export const ask = (text: string, rest: Partial<ModelRequest> = {}): ModelRequest => ({
  purpose: 'tutor',
  messages: [{ role: 'user', text }],
  maxTokens: 24,
  ...rest,
});

export const askCapital = (rest?: Partial<ModelRequest>) =>
  ask('What is the capital of France?', rest);

export const askStory = (rest?: Partial<ModelRequest>) =>
  ask('Write a long story about a nurse.', { maxTokens: 500, ...rest });

/** What every kind of `TextModel` must do with a real model behind it. */
export function itBehavesAsATextModel(model: () => TextModel) {
  it('streams its reply in pieces', async () => {
    const pieces: string[] = [];
    const reply = await model().complete(askCapital({ onText: (piece) => pieces.push(piece) }));

    expect(reply).toEqual({ text: expect.stringContaining('Paris'), cutOff: false });
    expect(pieces.length).toBeGreaterThan(1);
    expect(pieces.join('')).toBe(reply.text);
  });

  it('writes JSON of the schema even when the prompt asks for none', async () => {
    const card = z.strictObject({ front: z.string().max(30), level: z.enum(['madali', 'piña']) });
    const deck = z.strictObject({ cards: z.array(card).min(2).max(2) });
    const jsonSchema = z.toJSONSchema(deck);

    const reply = await model().complete(
      ask('Tell me about cells.', { purpose: 'generate', maxTokens: 200, jsonSchema }),
    );

    expect(reply.cutOff).toBe(false);
    expect(deck.parse(JSON.parse(reply.text)).cards).toHaveLength(2);
  });

  it('says when a reply ran out of tokens', async () => {
    const reply = await model().complete(askStory({ maxTokens: 5 }));

    expect(reply).toEqual({ text: expect.stringMatching(/\w/), cutOff: true });
  });

  it('stops when the caller aborts, and answers the next call', async () => {
    const stop = new AbortController();
    const reason = new Error('stopped by the student');
    const story = askStory({ signal: stop.signal, onText: () => stop.abort(reason) });

    await expect(model().complete(story)).rejects.toBe(reason);
    expect((await model().complete(askCapital())).text).toContain('Paris');
  });

  it('answers calls that come at once', async () => {
    const replies = await Promise.all([
      model().complete(askCapital()),
      model().complete(ask('What is the capital of Japan?', { purpose: 'generate' })),
    ]);

    expect(replies[0].text).toContain('Paris');
    expect(replies[1].text).toContain('Tokyo');
  });

  it('refuses a prompt that does not fit, and stays ready', async () => {
    const tooLong = model().complete(ask('cell '.repeat(20_000)));

    await expect(tooLong).rejects.toMatchObject({ reason: 'unavailable' });
    expect(model().status().state).toBe('ready');
  });
}
