import type { QuizCard } from '@flashcard-quiz/core/quiz/question';
import type { Rating } from '@flashcard-quiz/core/study/review-order';
import { sql } from 'kysely';
import type { DeviceDatabase } from '../store/schema';

const CARDS_PER_READ = 2000;

type Columns = [id: string, front: string, back: string, rating: Rating];

/** The whole deck, in order: any card may share a front with the one that is asked. */
export async function readQuizCards(db: DeviceDatabase, deckId: string): Promise<QuizCard[]> {
  const cards: QuizCard[] = [];
  let after = sql`true`;
  for (;;) {
    // As JSON, because on the web each row and column is a call into WebAssembly.
    const { rows } = await sql<{ json: string }>`
      select json_group_array(json_array(id, front, back, rating)) as json from (
        select * from card where deckId = ${deckId} and deletedAt is null and ${after}
        order by position, id limit ${CARDS_PER_READ})`.execute(db);
    const page = JSON.parse(rows[0]?.json ?? '[]') as Columns[];
    for (const [id, front, back, rating] of page) cards.push({ id, front, back, rating });

    const lastId = page[CARDS_PER_READ - 1]?.[0];
    if (lastId === undefined) return cards;
    after = sql`(position, id) > (select position, id from card where id = ${lastId})`;
  }
}
