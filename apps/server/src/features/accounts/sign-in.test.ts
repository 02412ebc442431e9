import { DAY, HOUR, MINUTE } from '@flashcard-quiz/core/time';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  createCaller,
  startTestServer,
  TEST_PASSWORD as password,
  type TestServer,
} from '../../testing/test-server';

let server: TestServer;
let now = Date.UTC(2027, 0, 6);

beforeAll(async () => {
  server = await startTestServer({ clock: () => now, env: { TRUST_PROXY: '1' } });
});
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const code = (code: string) => ({ code });
const from = (address: string) => createCaller(server.url, { 'x-forwarded-for': address });
const isSignedIn = async (device) => (await device.request('account')).status === 200;

async function anotherDevice(username: string, options = {}) {
  const { token } = await server.call('login', { username, password, ...options });
  return server.withToken(token);
}

describe('passwords', () => {
  test('a username ignores case, accents and stray spaces', async () => {
    const { userId } = await server.register('Niño.Cruz');
    const { user } = await server.call('login', { username: ' NINO.cruz ', password });
    expect(user).toEqual({ id: userId, displayName: 'Niño.Cruz', username: 'nino.cruz' });
    await expect(server.register('nino.CRUZ')).rejects.toMatchObject(code('username_taken'));
  });

  test('only an argon2id hash is kept, and either spelling of an accent matches it', async () => {
    const { user } = await server.call('register', {
      username: 'pinas',
      password: 'Las Pi\u00f1as',
    });
    const users = server.services.db.selectFrom('users').selectAll();
    const row = await users.where('id', '=', user.id).executeTakeFirstOrThrow();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    const again = await server.call('login', { username: 'pinas', password: 'Las Pin\u0303as' });
    expect(again.user.id).toBe(user.id);
  });

  test('a wrong password and an unknown username get the same answer', async () => {
    const { username } = await server.register();
    for (const name of [username, 'nobody', 'nul\u0000\ud800']) {
      const attempt = server.call('login', { username: name, password: 'wrong' });
      await expect(attempt).rejects.toMatchObject(code('wrong_password'));
    }
  });

  test('a class signs up, mistypes and signs in behind one address', async () => {
    const school = from('192.0.2.1');
    const students = Array.from({ length: 45 }, async (_, seat) => {
      const username = `seat${seat}`;
      await school.call('register', { username, password });
      await school.request('login', { username, password: 'typo' });
      return (await school.request('login', { username, password })).status;
    });
    expect(new Set(await Promise.all(students))).toEqual(new Set([200]));
  });

  test('parallel guesses stop at ten, for a while, and the owner elsewhere still gets in', async () => {
    const { username } = await server.register();
    const guesser = from('192.0.2.2');
    const guesses = Array.from({ length: 25 }, () =>
      guesser.request('login', { username, password: 'guess' }),
    );
    const statuses = (await Promise.all(guesses)).map((reply) => reply.status);
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
    expect((await guesser.request('login', { username, password })).status).toBe(429);
    expect((await from('192.0.2.3').request('login', { username, password })).status).toBe(200);

    vi.setSystemTime(Date.now() + 11 * MINUTE);
    expect((await guesser.request('login', { username, password })).status).toBe(200);
  });

  test('right passwords never use up the tries', async () => {
    const { username } = await server.register();
    for (let count = 0; count < 12; count++) {
      expect((await server.request('login', { username, password })).status).toBe(200);
    }
  });

  test('a recovery code works once, however it is typed, and ends other sessions', async () => {
    const student = await server.register();
    const { username } = student;
    const recoveryCode = student
      .recoveryCode!.toLowerCase()
      .replaceAll('-', ' ')
      .replaceAll('0', 'o');
    const input = { username, recoveryCode, password: 'a new password' };

    const recovered = await server.call('recover', input);
    expect(await isSignedIn(student)).toBe(false);
    expect(await isSignedIn(server.withToken(recovered.token))).toBe(true);
    await expect(server.call('recover', input)).rejects.toMatchObject(code('wrong_recovery_code'));
    await expect(anotherDevice(username)).rejects.toMatchObject(code('wrong_password'));
    await server.call('recover', { ...input, recoveryCode: recovered.recoveryCode! });
  });

  test('a new recovery code takes the password and replaces the old code', async () => {
    const { username, recoveryCode: old, call } = await server.register();
    await expect(call('renewRecoveryCode', { currentPassword: 'wrong' })).rejects.toMatchObject(
      code('wrong_password'),
    );
    const { recoveryCode } = await call('renewRecoveryCode', { currentPassword: password });
    expect((await server.request('recover', { username, password, recoveryCode: old })).ok).toBe(
      false,
    );
    expect((await server.request('recover', { username, password, recoveryCode })).ok).toBe(true);
  });

  test('changing the password signs out every other device', async () => {
    const phone = await server.register();
    const laptop = await anotherDevice(phone.username);
    const change = { currentPassword: password, password: 'something else' };
    await expect(
      phone.call('changePassword', { ...change, currentPassword: 'wrong' }),
    ).rejects.toMatchObject(code('wrong_password'));
    await phone.call('changePassword', change);
    expect([await isSignedIn(phone), await isSignedIn(laptop)]).toEqual([true, false]);
    await anotherDevice(phone.username, { password: change.password });
  });
});

describe('sessions', () => {
  test('a token that this server did not sign is refused', async () => {
    const claims = decodeJwt((await server.register()).token);
    const signer = new SignJWT(claims).setProtectedHeader({ alg: 'HS256' });
    for (const token of [
      await signer.sign(new Uint8Array(32)),
      new UnsecuredJWT(claims).encode(),
      'x',
    ]) {
      expect((await server.withToken(token).request('account')).status).toBe(401);
    }
  });

  test('devices are listed, and any can be signed out', async () => {
    const phone = await server.register();
    const laptop = await anotherDevice(phone.username, { deviceName: 'Laptop' });
    const { devices } = await phone.call('devices');
    expect(devices).toMatchObject([
      { isThisDevice: true },
      { name: 'Laptop', isThisDevice: false },
    ]);

    await phone.call('signOutDevice', { id: devices[1].id });
    expect([await isSignedIn(phone), await isSignedIn(laptop)]).toEqual([true, false]);
    await phone.call('logout');
    expect(await isSignedIn(phone)).toBe(false);
  });

  test('a session lasts while it is used, and ends after half a year unused', async () => {
    const phone = await server.register();
    for (const [days, expected] of [
      [179, true],
      [179, true],
      [181, false],
    ] as const) {
      now += days * DAY;
      expect(await isSignedIn(phone)).toBe(expected);
    }
  });

  test('on a shared computer it ends after half an hour unused, or eight hours in all', async () => {
    const { username } = await server.register();
    const left = await anotherDevice(username, { sharedComputer: true });
    const used = await anotherDevice(username, { sharedComputer: true });
    const start = now;
    while (now - start < 8 * HOUR) {
      expect(await isSignedIn(used)).toBe(true);
      expect(now - start < 30 * MINUTE || !(await isSignedIn(left))).toBe(true);
      now += 20 * MINUTE;
    }
    expect(await isSignedIn(used)).toBe(false);
  });

  test('on a shared computer it outlives a reload of the page, but not its closing', async () => {
    const computer = await anotherDevice((await server.register()).username, {
      sharedComputer: true,
    });
    await computer.call('leave');
    now += MINUTE / 2;
    expect(await isSignedIn(computer)).toBe(true);
    now += 10 * MINUTE;
    await computer.call('leave');
    now += MINUTE;
    expect(await isSignedIn(computer)).toBe(false);
  });

  test('name and time zone can change, to valid values', async () => {
    const { call, request } = await server.register();
    await call('updateAccount', { displayName: ' Maria Clara ' });
    await call('updateAccount', { timeZone: 'Asia/Dubai' });
    await call('updateAccount', {});
    expect((await request('updateAccount', { timeZone: 'Mars/Olympus' })).status).toBe(400);
    expect((await request('updateAccount', { displayName: ' ' })).status).toBe(400);
    expect(await call('account')).toMatchObject({
      displayName: 'Maria Clara',
      timeZone: 'Asia/Dubai',
    });
  });
});

describe('the cookie', () => {
  async function signInBrowser(options = {}, headers = {}) {
    const { username, userId } = await server.register();
    const page = createCaller(server.url, { origin: server.url, ...headers });
    const reply = await page.request('login', { username, password, useCookie: true, ...options });
    const setCookie = reply.headers.get('set-cookie')!;
    const tab = { origin: server.url, cookie: setCookie?.split(';')[0], 'x-user': userId };
    return { reply, setCookie, tab };
  }
  const statusOf = async (headers) =>
    (await createCaller(server.url, headers).request('updateAccount')).status;

  test('keeps the token from scripts, and lasts only for the visit on a shared computer', async () => {
    const { reply, setCookie, tab } = await signInBrowser();
    expect(await reply.json()).not.toHaveProperty('token');
    expect(setCookie).toMatch(/Max-Age=.*HttpOnly; SameSite=Strict/);
    expect(await statusOf(tab)).toBe(200);
    expect((await signInBrowser({ sharedComputer: true })).setCookie).not.toMatch(
      /Max-Age|Expires/,
    );
  });

  test('is neither used nor set for another origin', async () => {
    const { origin, ...withoutOrigin } = (await signInBrowser()).tab;
    expect(await statusOf(withoutOrigin)).toBe(403);
    expect(await statusOf({ ...withoutOrigin, origin: 'https://elsewhere.example' })).toBe(403);
    expect((await signInBrowser({}, { origin: 'https://elsewhere.example' })).setCookie).toBeNull();
  });

  test("is refused for a tab that still shows the browser's previous user", async () => {
    const first = (await signInBrowser()).tab;
    const second = (await signInBrowser({}, { cookie: first.cookie })).tab;
    expect(await statusOf({ ...first, cookie: second.cookie })).toBe(401);
    expect(await statusOf(first)).toBe(401);
    expect(await statusOf(second)).toBe(200);
  });
});

describe('signing in with a code', () => {
  const WINDOWS_CHROME = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/140.0 Safari/537.36';
  const ask = () =>
    createCaller(server.url, { 'user-agent': WINDOWS_CHROME, 'x-forwarded-for': '192.0.2.9' }).call(
      'requestSignInCode',
      { sharedComputer: true },
    );

  test('the phone sees who asks, and only the asking device gets the session, once', async () => {
    const phone = await server.register();
    const asked = await ask();
    const typed = code(asked.code.toLowerCase().replace('-', ''));
    expect(await server.call('claimSignInCode', asked)).toEqual({});
    expect(await phone.call('describeSignInCode', typed)).toEqual({
      deviceName: 'Chrome · Windows',
      sharedComputer: true,
      sameNetwork: false,
    });
    await phone.call('approveSignInCode', typed);

    const stranger = await server.register();
    expect((await stranger.request('approveSignInCode', typed)).status).toBe(404);
    expect((await server.request('claimSignInCode', { ...asked, secret: 'seen' })).status).toBe(
      404,
    );

    const { signedIn } = await server.call('claimSignInCode', asked);
    const computer = server.withToken(signedIn!.token);
    expect((await computer.call('account')).id).toBe(phone.userId);
    expect((await server.request('claimSignInCode', asked)).status).toBe(404);
    await expect(computer.call('approveSignInCode', await ask())).rejects.toMatchObject(
      code('shared_computer'),
    );
  });

  test('a code expires after five minutes', async () => {
    const phone = await server.register();
    const asked = await ask();
    now += 5 * MINUTE;
    await expect(phone.call('approveSignInCode', asked)).rejects.toMatchObject(
      code('code_expired'),
    );
    await expect(server.call('claimSignInCode', asked)).rejects.toMatchObject(code('code_expired'));
  });

  test('a password change withdraws an approval that is not yet claimed', async () => {
    const phone = await server.register();
    const asked = await ask();
    await phone.call('approveSignInCode', asked);
    await phone.call('changePassword', { currentPassword: password, password: 'something else' });
    await expect(server.call('claimSignInCode', asked)).rejects.toMatchObject(code('code_expired'));
  });
});
