import type { Refused, syncRoutes } from '@flashcard-quiz/core/api/routes/sync';
import { unpackChanges } from '@flashcard-quiz/core/sync/wire';
import { createHash } from 'node:crypto';
import type * as z from 'zod';
import type { Services } from '../../services';
import { checkCursor } from './cursor';
import { mergeChanges } from './merge-changes';
import { readPage, type Page } from './pull';
import { writeSynced, type SyncedWriter } from './synced-writer';

type Push = z.output<typeof syncRoutes.syncPush.input>;

/** Merges a device's changes, and answers with the next page of its pull. */
export function push({ db, clock }: Services, userId: string, input: Push): Promise<Page> {
  const { device, first } = input;
  const changes = unpackChanges(input.changes);

  return writeSynced(db, userId, async (writer) => {
    const cursor = await checkCursor(writer.db, userId, writer.head, input.since);
    if (!cursor) return { resend: 'everything' };
    const done = await doneBefore(writer, input, changes);
    if (!done) return { resend: 'asNewDevice' };

    const pulledUpTo = cursor.pass?.since ?? cursor.head.sequence;
    const merged = await mergeChanges(writer, changes.slice(done.count), pulledUpTo, clock());
    const refusals = done.refusals.concat(
      merged.refusals.map((refusal) => ({ ...refusal, index: done.count + refusal.index })),
    );

    const receipt = {
      first,
      count: changes.length,
      digest: digestOf(changes),
      refusals: JSON.stringify(refusals),
    };
    await writer.db
      .insertInto('syncReceipts')
      .values({ userId, device, ...receipt })
      .onConflict((conflict) => conflict.columns(['userId', 'device']).doUpdateSet(receipt))
      .execute();

    const page = await readPage(writer.db, userId, cursor, writer.head, merged.held);
    return { ...page, refusals: refusals.length > 0 ? refusals : undefined };
  });
}

/**
 * The part of a retried push that was merged already. Undefined if its numbers were used for
 * something else: either it is a late duplicate, which nobody waits for, or the device's data was
 * copied from a backup, and skipping its changes would lose them.
 */
async function doneBefore({ db, userId }: SyncedWriter, { device, first }: Push, all: unknown[]) {
  const receipt = await db
    .selectFrom('syncReceipts')
    .selectAll()
    .where('userId', '=', userId)
    .where('device', '=', device)
    .executeTakeFirst();
  if (!receipt || first > receipt.first) return { count: 0, refusals: [] };

  const { count, digest, refusals } = receipt;
  if (first < receipt.first || digestOf(all.slice(0, count)) !== digest) return undefined;
  return { count, refusals: JSON.parse(refusals) as Refused[] };
}

function digestOf(changes: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(changes)).digest('base64url');
}
