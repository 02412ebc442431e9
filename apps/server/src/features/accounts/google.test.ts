import { HOUR, MINUTE } from '@flashcard-quiz/core/time';
import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { createGoogleVerifier } from './google';
import { GOOGLE_CLIENT_ID, startKeyServer } from './testing/key-server';

let server: TestServer;
let google: Awaited<ReturnType<typeof startKeyServer>>;

beforeAll(async () => {
  google = await startKeyServer();
  const env = { GOOGLE_CLIENT_IDS: `${GOOGLE_CLIENT_ID}, ios.apps.example` };
  server = await startTestServer({ env, googleKeysUrl: google.url });
});

afterAll(async () => {
  vi.useRealTimers();
  await server.close();
  google.close();
});

const signIn = async (token) => server.call('loginWithGoogle', { idToken: await token });
const refused = { code: 'google_refused' };

test('one Google identity is one account, from either client and issuer spelling', async () => {
  const [first, second] = await Promise.all([
    signIn(google.sign()),
    signIn(google.sign({ iss: 'accounts.google.com', aud: 'ios.apps.example' })),
  ]);
  expect(first.user).toEqual(second.user);
  expect(await server.withToken(first.token).call('account')).toMatchObject({
    displayName: 'Maria Clara',
    username: null,
  });
  expect((await signIn(google.sign({ sub: '1002' }))).user.id).not.toBe(first.user.id);
});

test.each([
  ['another audience', { aud: 'other.apps.example' }],
  ['no audience', { aud: undefined }],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['a past expiry', { exp: 1000 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_, claims) => {
  await expect(signIn(google.sign(claims))).rejects.toMatchObject(refused);
});

test('a token with another algorithm or key is refused', async () => {
  const tokens = [
    await google.sign({}, { alg: 'HS256', signingKey: new Uint8Array(32) }),
    await google.sign({}, { signingKey: (await generateKeyPair('RS256')).privateKey }),
    new UnsecuredJWT(decodeJwt(await google.sign())).encode(),
    'not a token',
  ];
  for (const token of tokens) await expect(signIn(token)).rejects.toMatchObject(refused);
});

test('a rotated key is picked up, and the withdrawn one stops working', async () => {
  const old = await google.sign();
  await signIn(old);
  await google.rotate();
  vi.setSystemTime(Date.now() + MINUTE);
  await signIn(google.sign());
  await expect(signIn(old)).rejects.toMatchObject(refused);
});

test('keys that cannot be fetched are told apart from a bad token, and a retry works', async () => {
  vi.setSystemTime(Date.now() + HOUR);
  google.isDown = true;
  await expect(signIn(google.sign())).rejects.toMatchObject({ code: 'google_unreachable' });
  google.isDown = false;
  await signIn(google.sign());
});

test('password sign-up is off once Google is set up', async () => {
  expect(await server.call('signInMethods')).toEqual({
    passwordSignUp: false,
    googleClientId: GOOGLE_CLIENT_ID,
  });
  await expect(server.register()).rejects.toMatchObject({ code: 'sign_up_closed' });
});

test('with no client id, no token is accepted', async () => {
  const config = { ...server.services.config, googleClientIds: [] };
  const verify = createGoogleVerifier({ ...server.services, config }, google.url);
  await expect(verify(await google.sign())).rejects.toMatchObject({ code: 'forbidden' });
});
