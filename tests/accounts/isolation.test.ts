import { ROUTES, type RouteName } from '@flashcard-quiz/core/api/route-table';
import { packChanges } from '@flashcard-quiz/core/sync/wire';
import { fileForm } from '@flashcard-quiz/server/features/files/testing/file-form';
import { lecturePdf } from '@flashcard-quiz/server/features/generate/testing/lecture';
import { TEST_PASSWORD } from '@flashcard-quiz/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { busyStudent, rowsMentioning, startStudyServer } from './busy-student';

const server = await startStudyServer();
afterAll(() => server.close());

const owner = await busyStudent(server, 'owner');
const { username, deckId, cardId, fileId, requestId } = owner;
const approved = await server.call('requestSignInCode', {});
await owner.call('approveSignInCode', approved);

const update = (table, id, fields) => ({
  table,
  op: 'update',
  id,
  fields,
  stamps: { '*': Date.now() },
});
const push = (...changes) => ({ device: randomUUID(), first: 1, changes: packChanges(changes) });
const password = 'not her password';
const fromFile = { source: 'file', fileId, count: 5 };

/** For each route, what another student sends with the owner's ids in it, and the status he gets. */
const ATTEMPTS: Record<RouteName, [input: object, status: number]> = {
  health: [{}, 200],
  signInMethods: [{}, 200],
  register: [{ username, password }, 409],
  login: [{ username, password }, 401],
  recover: [{ username, password, recoveryCode: 'guess' }, 401],
  loginWithGoogle: [{ idToken: 'guess' }, 403],
  leave: [{}, 200],
  logout: [{}, 200],
  requestSignInCode: [{}, 200],
  describeSignInCode: [approved, 404],
  approveSignInCode: [approved, 404],
  claimSignInCode: [{ ...approved, secret: 'guess' }, 404],
  account: [{}, 200],
  updateAccount: [{ displayName: 'Changed' }, 200],
  changePassword: [{ currentPassword: TEST_PASSWORD, password }, 200],
  renewRecoveryCode: [{ currentPassword: TEST_PASSWORD }, 200],
  devices: [{}, 200],
  signOutDevice: [{ id: owner.deviceId }, 404],
  exportAccount: [{}, 200],
  deleteAccount: [{ confirmation: 'DELETE' }, 200],
  syncPull: [{}, 200],
  syncPush: [
    push(update('card', cardId, { front: 'Mine' }), update('deck', deckId, { deletedAt: 1 })),
    200,
  ],
  uploadFile: [fileForm(await lecturePdf()), 200],
  fileQuickCards: [{ fileId }, 404],
  generate: [fromFile, 404],
  startGeneration: [{ ...fromFile, requestId }, 404],
  followGeneration: [{ requestId }, 404],
  stopGeneration: [{ requestId }, 404],
  askTutor: [{ deckId, cardId, message: 'Explain', ids: owner.ids }, 404],
  reportTutorReply: [{ messageId: owner.ids.reply, reason: 'other' }, 404],
  billingTerms: [{}, 200],
  activateSubscription: [{}, 200],
  restoreSubscription: [{}, 200],
};

test.each(Object.keys(ROUTES) as RouteName[])(
  "%s neither shows nor changes another student's data",
  async (name) => {
    expect(ATTEMPTS, 'every route needs an entry').toHaveProperty(name);
    const [given, status] = ATTEMPTS[name];
    const input =
      given instanceof FormData ? given : { id: owner.userId, userId: owner.userId, ...given };
    const before = await rowsMentioning(server, [owner.userId]);

    if (ROUTES[name].access === 'user')
      expect((await server.request(name, input)).status).toBe(401);
    const reply = await (await server.register()).request(name, input);
    const text = await reply.text();
    await server.services.jobs.runWaiting();

    expect(reply.status, text).toBe(status);
    for (const hers of [owner.secret, owner.userId, owner.deviceId])
      expect(text).not.toContain(hers);
    expect(await rowsMentioning(server, [owner.userId])).toEqual(before);
  },
);

test("fields that are the server's cannot be pushed or set", async () => {
  const owned = {
    copyCount: 99,
    copiedFromDeckId: randomUUID(),
    userId: randomUUID(),
    sourceType: 'copy',
  };
  const changes = Object.entries(owned).map(([field, value]) =>
    update('deck', deckId, { [field]: value }),
  );
  changes.push(update('tutorMessage', owner.ids.reply, { text: 'Rewritten' }));
  const { refusals } = await owner.call('syncPush', push(...changes));
  expect(refusals.map(({ reason }) => reason)).toEqual(changes.map(() => 'invalid'));

  const student = await server.register();
  await student.request('updateAccount', { isSubscriber: true, username: 'renamed' });
  expect(await student.call('account')).toMatchObject({
    isSubscriber: false,
    username: student.username,
  });
});
