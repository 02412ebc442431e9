import { openTestClient, seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { listReports } from '@flashcard-quiz/server/features/reports/reports';
import { startTestServer } from '@flashcard-quiz/server/testing/test-server';
import { ScriptedModel } from '@flashcard-quiz/server/text-model/testing/scripted-model';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

const model = new ScriptedModel();
const server = await startTestServer({ model });
afterAll(() => server.close());
beforeEach(() => {
  Object.assign(model, new ScriptedModel(() => 'Laoag is up north.'), { failure: undefined });
});

const CAPITALS = [
  ['Capital of Albay?', 'Legazpi'],
  ['Capital of Ilocos Norte?', 'Laoag'],
];
const promptText = () =>
  model.calls
    .at(-1)
    .messages.map(({ text }) => text)
    .join('');

async function newStudent(cards = CAPITALS) {
  const user = await server.register();
  const client = await openTestClient({ fetch, baseUrl: server.url, ...user });
  onTestFinished(() => client.close());
  const { deckId, cardIds } = await seedDeck(client, cards);

  const question = (message: string, more = {}) => ({
    deckId,
    message,
    ids: { question: client.newId(), reply: client.newId() },
    ...more,
  });
  const send = (asked, listener = {}) =>
    client.tutor.ask(asked, { signal: new AbortController().signal, onText() {}, ...listener });
  return {
    user,
    client,
    deckId,
    cardIds,
    question,
    send,
    ask: (message: string, more = {}) => send(question(message, more)),
    left: async () => (await client.plan.refresh()).quota.tutor.left,
    history: async () => (await client.tutor.messages(deckId, 100)).map(({ text }) => text),
  };
}

test('a plain call streams text, and of 20 at once exactly 3 are answered', async () => {
  const { user, client, deckId } = await newStudent();
  await client.sync.syncNow();
  const calls = Array.from({ length: 20 }, () =>
    user.request('askTutor', { deckId, message: 'Hi' }),
  );
  const replies = await Promise.all(calls);
  const answered = replies.filter(({ ok }) => ok);
  expect(await Promise.all(answered.map((reply) => reply.text()))).toEqual(
    Array(3).fill('Laoag is up north.'),
  );
  expect(answered[0].headers.get('content-type')).toContain('text/plain');
  expect(replies.filter(({ status }) => status === 402)).toHaveLength(17);
  expect(model.calls).toHaveLength(3);
});

test('an unsynced deck is sent first, and history has no doubles after it syncs', async () => {
  const { client, ask, history, left } = await newStudent();
  await ask('Where is Laoag?');
  expect(promptText()).toContain('Legazpi');
  expect(await history()).toEqual(['Where is Laoag?', 'Laoag is up north.']);
  await client.sync.syncNow();
  expect(await history()).toEqual(['Where is Laoag?', 'Laoag is up north.']);
  expect(await left()).toBe(2);
});

test('the same ids get the first reply again, even with another message', async () => {
  const { question, send, left } = await newStudent();
  const asked = question('Where is Laoag?');
  await send(asked);
  model.script = () => 'Something new.';
  expect(await send({ ...asked, message: 'And Legazpi?' })).toBe('Laoag is up north.');
  expect(model.calls).toHaveLength(1);
  expect(await left()).toBe(2);
});

test.each([
  ['tutor_busy', { failure: 'busy' }],
  ['tutor_busy', { failure: 'timeout' }],
  ['tutor_busy', { script: () => ' \n' }],
  ['tutor_unavailable', { state: 'unavailable' }],
  ['tutor_cut_off', { failure: 'timeout', failAfterPieces: 2, pieceDelayMs: 5 }],
])('%s from %o costs nothing and leaves no history', async (code, trouble) => {
  const { client, ask, left, history } = await newStudent();
  Object.assign(model, trouble);
  await expect(ask('Why?')).rejects.toMatchObject({ code });
  await client.sync.syncNow();
  expect([await left(), await history()]).toEqual([3, []]);
});

test('a stop after the reply began counts and keeps its text; one before is free', async () => {
  const { client, question, send, left, history } = await newStudent();
  const early = new AbortController();
  model.script = () => new Promise(() => early.abort());
  expect(await send(question('First'), { signal: early.signal })).toBe('');
  await vi.waitFor(async () => expect(await left()).toBe(3));

  const late = new AbortController();
  model.script = ({ onText }) => new Promise(() => onText('It began'));
  const asked = question('Second');
  expect(await send(asked, { signal: late.signal, onText: () => late.abort() })).toBe('It began');
  expect(await vi.waitFor(() => send(asked))).toBe('It began');
  await client.sync.syncNow();
  expect([await left(), await history()]).toEqual([2, ['Second', 'It began']]);
});

test('a hint never has the answer, from the chip or typed', async () => {
  const { ask, cardIds } = await newStudent();
  expect(await ask('Help', { intent: 'hint', cardId: cardIds[1] })).toBe('____ is up north.');
  expect(await ask('A clue for Ilocos?', { cardId: cardIds[0] })).toBe('____ is up north.');
});

test('a large deck is cut to the budget, and the relevant card stays', async () => {
  const filler = Array.from({ length: 1000 }, (_, n) => [
    `Which city is number ${n}?`,
    `City ${n}`,
  ]);
  const long = ['F'.repeat(500), 'B'.repeat(500)];
  const { ask, cardIds } = await newStudent([
    ...filler,
    ['Which city is Parañaque near?', 'Pasay'],
    long,
  ]);

  await ask('What city is near paranaque?');
  expect(model.calls[0].messages.at(-1).text).toContain('Pasay');
  const cardChars = promptText()
    .match(/^Q: .*\n/gm)
    .join('').length;
  expect(cardChars).toBeGreaterThan(11_000);
  expect(cardChars).toBeLessThanOrEqual(12_000);

  model.budgetChars = 2000;
  await ask('Explain', { intent: 'explain', cardId: cardIds.at(-1) });
  expect(promptText()).toContain(long[1]);
  expect(promptText().length).toBeLessThanOrEqual(2000);
});

test('the model gets the last 10 messages after an unchanging start', async () => {
  const { user, ask } = await newStudent();
  await user.call('activateSubscription');
  for (let n = 1; n <= 7; n++) await ask(`Question ${n} on ${n % 2 ? 'Albay' : 'Ilocos'}`);
  const [system, ...rest] = model.calls.at(-1).messages;
  expect(system).toEqual(model.calls[1].messages[0]);
  expect(rest).toHaveLength(11);
  expect(rest[0].text).toBe('Question 2 on Ilocos');
});

test("replies follow the student's language, through a chip too", async () => {
  const { ask } = await newStudent();
  await ask('Where is Albay?');
  expect(promptText()).toMatch(/Reply in English\.$/);
  await ask('Ano ang capital ng Albay?');
  expect(promptText()).toContain('Sumagot sa Filipino');
  await ask('Give me a summary of this deck.', { intent: 'summary' });
  expect(promptText()).toContain('Sumagot sa Filipino');
});

test('decks and replies of others are out of reach, and bad input is refused', async () => {
  const owner = await newStudent();
  const asked = owner.question('Where?');
  await owner.send(asked);
  const other = await newStudent();
  await expect(other.send(asked)).rejects.toMatchObject({ code: 'not_found' });
  await expect(other.client.tutor.report(asked.ids.reply, 'wrong')).rejects.toMatchObject({
    code: 'not_found',
  });
  for (const message of [' ', 'x'.repeat(2001)]) {
    await expect(other.ask(message)).rejects.toMatchObject({ code: 'invalid_input' });
  }
  expect(await other.left()).toBe(3);
});

test('a report keeps the reply with its question, once', async () => {
  const { client, question, send } = await newStudent();
  const asked = question('Where?');
  await send(asked);
  await client.tutor.report(asked.ids.reply, 'other');
  await client.tutor.report(asked.ids.reply, 'wrong');
  expect(await listReports(server.services.db)).toMatchObject([
    { reason: 'wrong', context: 'Where?', text: 'Laoag is up north.' },
  ]);
});
