import { openTestClient, seedDeck } from '@flashcard-quiz/client/testing/test-client';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { fetch } from 'expo/fetch';
import { press, type } from './open-app';

const USER = { id: 'student', displayName: 'Student', username: 'student' };

/** Answers as the server does for a student with one tutor message left. */
function serve(reply: string) {
  let left = 1;
  const json = (body) => ({ ok: true, json: async () => body });
  const bytes = [...new TextEncoder().encode(reply)];
  const read = async () => ({
    done: bytes.length === 0,
    value: Uint8Array.from(bytes.splice(0, 1)),
  });

  jest.mocked(fetch).mockImplementation(async (url: string) => {
    if (url.includes('/sync/')) return json({ now: Date.now() });
    if (url.endsWith('/billing/terms')) return json({ isTrial: false, contact: null });
    if (url.endsWith('/ai/tutor')) {
      left -= 1;
      return { ok: true, body: { getReader: () => ({ read }) } };
    }
    const quota = { generate: { left: 3 }, tutor: { left }, resetsAt: Date.now() + 3_600_000 };
    const plan = { isSubscriber: false, subscribedUntil: null, quota };
    return json({ ...USER, ...plan, timeZone: 'Asia/Manila', createdAt: 0 });
  });
}

test('a reply streams in byte by byte, and the next question meets the paywall', async () => {
  const sqlite = require('@flashcard-quiz/client/store/node-sqlite').openNodeSqlite();
  require('expo-sqlite').databases.set(`${USER.id}.db`, sqlite);
  const { deckId } = await seedDeck(await openTestClient({ db: sqlite }), [['City?', 'Parañaque']]);
  require('expo-secure-store').items.set('session', JSON.stringify({ user: USER, token: 'token' }));
  serve('It is Parañaque.');

  renderRouter('./app', { initialUrl: `/decks/${deckId}/tutor` });
  await press('Explain');
  await screen.findByText('It is Parañaque.');
  await screen.findByText('0/3 left');

  await type('Message', 'Why?');
  await press('Send');
  await screen.findByText('₱99');
  expect(screen).toHavePathname('/paywall');
});
