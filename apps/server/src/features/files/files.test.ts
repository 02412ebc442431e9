import { LIMITS } from '@flashcard-quiz/core/limits';
import { DAY } from '@flashcard-quiz/core/time';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { buildPdf } from '../../documents/testing/build-pdf';
import { startTestServer, type TestUser } from '../../testing/test-server';
import { lecturePdf } from '../generate/testing/lecture';
import { ALLOWANCE } from './file-store';
import { FILE_RATE } from './routes';
import { fileForm } from './testing/file-form';

let now = Date.now();
const server = await startTestServer({ clock: () => now });
afterAll(() => server.close());
const { db, config, jobs } = server.services;

const onDisk = ({ userId }: TestUser) => readdir(join(config.uploadsDir, userId)).catch(() => []);
async function statuses({ userId }: TestUser) {
  const rows = await db
    .selectFrom('uploadedFiles')
    .select('status')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ status }) => status).sort();
}

/** Sends the start of a file that is said to have `length` bytes. */
function beginUpload(user: TestUser, length: number) {
  const type = 'multipart/form-data; boundary=x';
  const headers = { ...user.headers, 'content-type': type, 'content-length': length };
  const upload = request(`${server.url}/files`, { method: 'POST', headers }).on('error', () => {});
  upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-');
  return upload;
}

test('a file is stored under its own kind, whatever it is called, and removed after 7 days', async () => {
  const user = await server.register();
  const file = await user.call('uploadFile', fileForm(lecturePdf(), '../received_123.pptx'));
  expect(file).toMatchObject({ status: 'parsed', kind: 'pdf', pages: 12 });

  now += 7 * DAY - 1;
  await jobs.runNow('remove-expired-files');
  expect(await onDisk(user)).toEqual([`${file.id}.pdf`]);
  now += 1;
  await jobs.runNow('remove-expired-files');
  expect([await onDisk(user), await statuses(user)]).toEqual([[], []]);
});

test('a file that cannot be read fails with its cause, and the next try works', async () => {
  const user = await server.register();
  const upload = (bytes) => user.call('uploadFile', fileForm(bytes));
  await expect(upload(buildPdf(['']))).rejects.toThrow("Couldn't read text from this file");
  await expect(upload('plain text')).rejects.toMatchObject({ code: 'file_unsupported' });
  await expect(upload('')).rejects.toMatchObject({ code: 'file_damaged' });
  await expect(upload(new Uint8Array(LIMITS.uploadBytes + 1))).rejects.toThrow('20 MB');
  expect(await onDisk(user)).toEqual([]);

  await upload(lecturePdf());
  expect(await statuses(user)).toEqual(['failed', 'failed', 'failed', 'failed', 'parsed']);
});

test('a request without the file says how to send one', async () => {
  const user = await server.register();
  for (const body of [{}, fileForm('x', 'a.pdf', 'document'), new FormData()]) {
    await expect(user.call('uploadFile', body)).rejects.toThrow('field named "file"');
  }
});

test('a file that is too large is refused before it has been sent', async () => {
  const upload = beginUpload(await server.register(), 50 * LIMITS.uploadBytes);
  const [reply] = await once(upload, 'response');
  upload.destroy();
  expect(reply.statusCode).toBe(413);
});

test('an abandoned upload leaves nothing', async () => {
  const user = await server.register();
  const upload = beginUpload(user, 100_000);
  await vi.waitFor(async () => expect(await onDisk(user)).toHaveLength(1), 10_000);
  upload.destroy();
  await vi.waitFor(async () => expect(await statuses(user)).toEqual([]), 10_000);
  expect(await onDisk(user)).toEqual([]);
});

test('past the disk allowance the oldest file makes room', async () => {
  const user = await server.register();
  const { id } = await user.call('uploadFile', fileForm(lecturePdf()));
  await db
    .updateTable('uploadedFiles')
    .set({ sizeBytes: ALLOWANCE.bytes })
    .where('id', '=', id)
    .execute();
  now += 1;
  const newer = await user.call('uploadFile', fileForm(lecturePdf()));
  expect(await onDisk(user)).toEqual([`${newer.id}.pdf`]);
  await expect(user.call('fileQuickCards', { fileId: id })).rejects.toThrow('Upload it again');
});

test('uploads are limited per hour', async () => {
  const user = await server.register();
  for (let sent = 0; sent < FILE_RATE.tries; sent++) await user.request('uploadFile');
  expect((await user.request('uploadFile', fileForm(lecturePdf()))).status).toBe(429);
});

test('quick cards come from the chosen pages of the own file, with no model', async () => {
  const [user, other] = [await server.register(), await server.register()];
  const pdf = buildPdf([
    'Osmosis: the movement of water across a membrane',
    'Mitosis: the division of one nucleus into two',
  ]);
  const { id: fileId } = await user.call('uploadFile', fileForm(pdf));

  const { cards } = await user.call('fileQuickCards', { fileId, pages: { from: 2, to: 2 } });
  expect(cards.map(({ source }) => source?.page)).toEqual([2]);
  await expect(user.call('fileQuickCards', { fileId, pages: { from: 3, to: 4 } })).rejects.toThrow(
    'Those pages have no text',
  );
  expect((await other.request('fileQuickCards', { fileId })).status).toBe(404);
});
