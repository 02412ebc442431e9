import type { SyncReply } from '@flashcard-quiz/core/api/routes/sync';
import { packChanges } from '@flashcard-quiz/core/sync/wire';
import type { Device } from '../device';
import { readLocal, writeLocal } from '../store/local-values';
import { applyPage } from './apply-page';
import { queueEverything } from './held-rows';
import { acknowledge, nextBatch } from './outbox';
import { takeRefusals } from './refusals';

const BOOKMARK = 'sync';
const CLOCK_TOLERANCE = 250;

/** Where this device stands with the server. Saved with each page, so a sync resumes anywhere. */
export interface Bookmark {
  device: string;
  cursor?: string;
  /** Set between the pages of a long pull. */
  pull?: { done: number; total: number };
  syncedAt?: number;
}

export async function openBookmark({ store, newId }: Device): Promise<Bookmark> {
  const saved = await readLocal<Bookmark>(store.db, BOOKMARK);
  if (saved) return saved;
  const bookmark = { device: newId() };
  await writeLocal(store.db, BOOKMARK, bookmark);
  return bookmark;
}

/** One round trip: sends the head of the queue, if there is one, and takes in one page. */
export async function exchange(device: Device, signal: AbortSignal) {
  const { store, api, newId } = device;
  const before = await openBookmark(device);
  const batch = await nextBatch(store.db);
  const since = before.cursor;

  const sentAt = store.now();
  const reply = batch
    ? await api.call(
        'syncPush',
        { since, device: before.device, first: batch.first, changes: packChanges(batch.changes) },
        { signal },
      )
    : await api.call('syncPull', { since }, { signal });
  // A slow reply says little about the time, so only a contradiction moves the clock.
  const clockIsOff =
    reply.now < sentAt - CLOCK_TOLERANCE || reply.now > store.now() + CLOCK_TOLERANCE;

  const more = Boolean(reply.more ?? reply.resend);
  if (!batch && !reply.cursor && !more && !clockIsOff) return { bookmark: before, more };

  if (clockIsOff) await store.write((writer) => store.learnServerTime(writer, reply.now));
  const bookmark = nextBookmark(before, reply, newId);
  await store.write(async (writer) => {
    if (reply.resend === 'everything') await queueEverything(writer);
    if (batch && !reply.resend) {
      await acknowledge(writer, batch);
      await takeRefusals(writer, batch.changes, reply.refusals ?? []);
    }
    await applyPage(writer, reply.rows, newId);
    await writeLocal(writer.db, BOOKMARK, bookmark);
  });
  return { bookmark, more };
}

function nextBookmark(before: Bookmark, reply: SyncReply, newId: () => string): Bookmark {
  if (reply.resend === 'everything') return { ...before, cursor: undefined, pull: undefined };
  if (reply.resend === 'asNewDevice') return { ...before, device: newId() };

  const cursor = reply.cursor ?? before.cursor;
  if (!reply.more) return { device: before.device, cursor, syncedAt: reply.now };

  const received = (reply.rows ?? []).reduce((count, { ids }) => count + ids.length, 0);
  const { done, total } = before.pull ?? { done: 0, total: received };
  const pull = reply.total
    ? { done: done + received, total: done + reply.total }
    : { done: done + received, total };
  return { ...before, cursor, pull };
}
