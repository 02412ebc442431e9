import type { Card } from '@flashcard-quiz/core/records/records';
import {
  ratingsInOrder,
  SHUFFLE_MODULUS,
  shuffleWeights,
} from '@flashcard-quiz/core/study/review-order';
import type { FlashcardPlan } from '@flashcard-quiz/core/study/session-plan';
import { sql } from 'kysely';
import type { DeviceDatabase } from '../store/schema';
import type { Session } from './sessions';

/** Cards held in memory each way, so that a run costs the same in a deck of any size. */
export const WINDOW = 60;

const COLUMNS = ['card.id', 'front', 'back', 'sourcePage', 'sourceQuote'] as const;

export type Flashcard = Pick<Card, 'id' | 'front' | 'back' | 'sourcePage' | 'sourceQuote'>;
export type FlashcardRating = 'easy' | 'hard';

/** Each live card that the session has rated, with its latest rating there. */
function ratedIn(db: DeviceDatabase, sessionId: string) {
  const latest = db
    .selectFrom('standingReview')
    .select((row) => ['cardId', 'result', row.fn.max('at').as('at')])
    .where('sessionId', '=', sessionId)
    .groupBy('cardId');
  return db
    .selectFrom(latest.as('latest'))
    .innerJoin('card', 'card.id', 'latest.cardId')
    .where('card.deletedAt', 'is', null);
}

export async function readCounts(db: DeviceDatabase, session: Session, hardOnly: boolean) {
  const deck = await db
    .selectFrom('deckCount')
    .select(['cards', 'hard'])
    .where('deckId', '=', session.deckId)
    .executeTakeFirst();
  const { easy, hard, stillHard } = await ratedIn(db, session.id)
    .select([
      sql<number>`count(*) filter (where result = 'easy')`.as('easy'),
      sql<number>`count(*) filter (where result = 'hard')`.as('hard'),
      sql<number>`count(*) filter (where rating = 'hard')`.as('stillHard'),
    ])
    .executeTakeFirstOrThrow();

  const left = hardOnly ? (deck?.hard ?? 0) - stillHard : (deck?.cards ?? 0) - easy - hard;
  return { easy, hard, left };
}

function placeInShuffle(seed: number) {
  const terms = shuffleWeights(seed).map(
    (weight, index) => sql`unicode(substr(id, ${sql.lit(-1 - index)})) * ${sql.lit(weight)}`,
  );
  return sql`(${sql.join(terms, sql` + `)}) % ${sql.lit(SHUFFLE_MODULUS)}`;
}

/** The next cards that the session has not rated, in review order. */
export async function readUpcoming(db: DeviceDatabase, session: Session, plan: FlashcardPlan) {
  const rated = db
    .selectFrom('standingReview')
    .select('cardId')
    .where('sessionId', '=', session.id);
  const place = plan.shuffleSeed === null ? sql`position` : placeInShuffle(plan.shuffleSeed);

  const upcoming: Flashcard[] = [];
  for (const rating of ratingsInOrder(plan.hardOnly)) {
    if (upcoming.length === WINDOW) break;
    const next = db
      .selectFrom('card')
      .select('id')
      .where('deckId', '=', session.deckId)
      .where('rating', '=', rating)
      .where('deletedAt', 'is', null)
      .where('id', 'not in', rated)
      .orderBy(place)
      .orderBy('id')
      .limit(WINDOW - upcoming.length);
    // Ids first, so that a shuffle sorts the index and not the cards' text.
    const cards = db.selectFrom('card').select(COLUMNS).where('id', 'in', next);
    upcoming.push(...(await cards.orderBy(place).orderBy('id').execute()));
  }
  return upcoming;
}

/** The latest rating first. */
export async function readHistory(db: DeviceDatabase, sessionId: string) {
  const rows = await ratedIn(db, sessionId)
    .select([...COLUMNS, 'result'])
    .orderBy('latest.at', 'desc')
    .limit(WINDOW)
    .execute();
  return rows.map(({ result, ...card }) => ({ card, rating: result as FlashcardRating }));
}
