import type { StudySession } from '@flashcard-quiz/core/records/records';
import {
  flashcardPlanSchema,
  parsePlan,
  quizPlanSchema,
} from '@flashcard-quiz/core/study/session-plan';
import { sql } from 'kysely';
import type { DeviceDatabase } from '../store/schema';
import { readCounts } from './flashcard-queue';
import { readAnswers, readAskedCards } from './quiz-run';
import type { Session } from './sessions';

export interface Unfinished extends Session {
  title: string;
  done: number;
  left: number;
}

async function progressOf(db: DeviceDatabase, session: Session & Pick<StudySession, 'plan'>) {
  if (session.mode === 'flashcard') {
    const plan = parsePlan(flashcardPlanSchema, session.plan);
    const counts = plan && (await readCounts(db, session, plan.hardOnly));
    return counts && { done: counts.easy + counts.hard, left: counts.left };
  }
  const plan = parsePlan(quizPlanSchema, session.plan);
  if (!plan) return null;
  const answers = await readAnswers(db, session.id);
  const unanswered = plan.questions.filter(({ cardId }) => !answers.has(cardId));
  return { done: answers.size, left: (await readAskedCards(db, unanswered)).size };
}

/** Half-done runs and quizzes from any device, the last one worked on first. */
export async function readUnfinished(
  db: DeviceDatabase,
  { limit, of }: { limit: number; of?: Omit<Session, 'id'> },
): Promise<Unfinished[]> {
  let open = db
    .selectFrom('studySession')
    .innerJoin('deck', 'deck.id', 'studySession.deckId')
    .select(['studySession.id', 'deckId', 'mode', 'plan', 'title'])
    .where('endedAt', 'is', null)
    .where('deck.deletedAt', 'is', null)
    .orderBy(sql`(select max(at) from review where sessionId = studySession.id)`, 'desc');
  if (of) open = open.where('deckId', '=', of.deckId).where('mode', '=', of.mode);

  const found: Unfinished[] = [];
  for (const { plan, ...session } of await open.execute()) {
    if (found.length === limit) break;
    const progress = await progressOf(db, { ...session, plan });
    if (progress && progress.done > 0 && progress.left > 0) found.push({ ...session, ...progress });
  }
  return found;
}
