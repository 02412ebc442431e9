import type { UploadedFile } from '@flashcard-quiz/core/api/routes/files';
import { LIMITS } from '@flashcard-quiz/core/limits';
import { DAY } from '@flashcard-quiz/core/time';
import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readDocument } from '../../documents/read-document';
import type { Services } from '../../services';

/** Past either, a user's oldest files make room for the new one. */
export const ALLOWANCE = { bytes: 200 * 1024 * 1024, files: 50 };

const MIME_TYPES = {
  pdf: 'application/pdf',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
};

interface StoredFile {
  userId: string;
  id: string;
  storageKey: string;
}

/** A file's row is written before its first byte, so that no crash leaves a file unlisted. */
export function createFileStore({ config, db, jobs, clock }: Services) {
  const pathOf = (storageKey: string) => join(config.uploadsDir, storageKey);
  const listed = db.selectFrom('uploadedFiles').select(['userId', 'id', 'storageKey', 'sizeBytes']);
  const update = ({ userId, id }: StoredFile) =>
    db.updateTable('uploadedFiles').where((row) => row.and({ userId, id }));

  async function removeBytes({ userId, id }: StoredFile) {
    for (const ending of ['part', ...Object.keys(MIME_TYPES)]) {
      await rm(pathOf(`${userId}/${id}.${ending}`), { force: true });
    }
  }

  async function remove(file: StoredFile) {
    await removeBytes(file);
    await db
      .deleteFrom('uploadedFiles')
      .where((row) => row.and({ userId: file.userId, id: file.id }))
      .execute();
  }

  async function makeRoom(userId: string) {
    const files = await listed
      .where((row) => row.and({ userId, status: 'parsed' }))
      .orderBy('createdAt', 'desc')
      .execute();
    let bytes = 0;
    for (const [index, file] of files.entries()) {
      bytes += file.sizeBytes;
      if (bytes > ALLOWANCE.bytes || index >= ALLOWANCE.files) await remove(file);
    }
  }

  async function parse(file: StoredFile, sizeBytes: number, signal: AbortSignal) {
    const { kind, pages } = await readDocument(pathOf(file.storageKey), { signal });
    const storageKey = `${file.userId}/${file.id}.${kind}`;
    await rename(pathOf(file.storageKey), pathOf(storageKey));
    const found = { mime: MIME_TYPES[kind], pages: JSON.stringify(pages) };
    await update(file)
      .set({ status: 'parsed', storageKey, sizeBytes, ...found })
      .execute();
    return { kind, pages: pages.at(-1)?.number ?? 0 };
  }

  /** `receive` writes the bytes to the given path and gives their number. */
  async function add(
    userId: string,
    receive: (path: string) => Promise<number>,
    signal: AbortSignal,
  ): Promise<UploadedFile> {
    const id = randomUUID();
    const file = { userId, id, storageKey: `${userId}/${id}.part` };
    await db
      .insertInto('uploadedFiles')
      .values({ ...file, status: 'uploaded', sizeBytes: 0, createdAt: clock() })
      .execute();

    try {
      signal.throwIfAborted();
      const found = await parse(file, await receive(pathOf(file.storageKey)), signal);
      await makeRoom(userId);
      return { id, status: 'parsed', ...found };
    } catch (error) {
      if (signal.aborted) {
        await remove(file);
        throw signal.reason;
      }
      await removeBytes(file);
      await update(file).set({ status: 'failed' }).execute();
      throw error;
    }
  }

  async function removeExpired() {
    const before = clock() - LIMITS.uploadKeptDays * DAY;
    for (const file of await listed.where('createdAt', '<=', before).execute()) await remove(file);
  }
  jobs.define('remove-expired-files', removeExpired, { schedule: '41 * * * *' });

  return { add };
}
