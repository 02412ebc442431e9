import type { Review, StudySession } from '@flashcard-quiz/core/records/records';
import { localDate } from '@flashcard-quiz/core/streak/local-date';
import { parsePlan } from '@flashcard-quiz/core/study/session-plan';
import type * as z from 'zod';
import type { Device } from '../device';
import type { DeviceDatabase } from '../store/schema';
import type { Writer } from '../store/writer';

export type Session = Pick<StudySession, 'id' | 'deckId' | 'mode'>;

type NewReview = Pick<Review, 'cardId' | 'result'> &
  Partial<Pick<Review, 'questionType' | 'answer' | 'undoes'>>;

export async function readPlan<Plan>(
  db: DeviceDatabase,
  session: Session,
  schema: z.ZodType<Plan>,
) {
  const row = await db
    .selectFrom('studySession')
    .select('plan')
    .where('id', '=', session.id)
    .where('deckId', '=', session.deckId)
    .where('mode', '=', session.mode)
    .executeTakeFirst();
  return row ? parsePlan(schema, row.plan) : null;
}

/**
 * A session gets its record with its first review, and then replaces the deck's unfinished ones.
 * Later only what differs is written.
 */
export async function saveSession(
  writer: Writer,
  session: Session,
  { plan, isFinished }: { plan: object; isFinished: boolean },
): Promise<void> {
  const fields = { plan: JSON.stringify(plan), endedAt: isFinished ? writer.now : null };
  const sessions = writer.db.selectFrom('studySession').select(['id', 'plan', 'endedAt']);
  const saved = await sessions.where('id', '=', session.id).executeTakeFirst();
  if (saved) {
    if (saved.plan === fields.plan && (saved.endedAt !== null) === isFinished) return;
    return writer.update('studySession', [{ id: session.id, ...fields }]);
  }

  const replaced = await sessions
    .where('deckId', '=', session.deckId)
    .where('mode', '=', session.mode)
    .where('endedAt', 'is', null)
    .execute();
  await endSessions(writer, replaced);
  await writer.create('studySession', [
    { ...session, ...fields, localDate: localDate(writer.now), startedAt: writer.now },
  ]);
}

export function endSessions(writer: Writer, sessions: { id: string }[]): Promise<void> {
  const edits = sessions.map(({ id }) => ({ id, endedAt: writer.now }));
  return writer.update('studySession', edits);
}

/** Timed after the card's last review, so that it replaces one from a device with a fast clock. */
export async function addReview(
  device: Device,
  writer: Writer,
  sessionId: string,
  review: NewReview,
): Promise<void> {
  const last = await writer.db
    .selectFrom('review')
    .select((row) => row.fn.max<number | null>('at').as('at'))
    .where('cardId', '=', review.cardId)
    .executeTakeFirstOrThrow();
  const at = Math.max(writer.now, (last.at ?? 0) + 1);
  const blank = { questionType: null, answer: null, undoes: null };
  await writer.create('review', [{ id: device.newId(), sessionId, at, ...blank, ...review }]);
}

/** Undoes every review of the card in the session: two devices may each have made one. */
export async function undoReviews(
  device: Device,
  writer: Writer,
  sessionId: string,
  cardId: string,
) {
  const reviews = await writer.db
    .selectFrom('standingReview')
    .select(['id', 'sessionId'])
    .where('cardId', '=', cardId)
    .execute();
  for (const { id } of reviews.filter((review) => review.sessionId === sessionId)) {
    await addReview(device, writer, sessionId, { cardId, result: 'undo', undoes: id });
  }
}
