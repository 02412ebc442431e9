import { fold } from '@flashcard-quiz/core/text/fold';
import { isStopWord } from '@flashcard-quiz/core/text/language';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';

export interface TutorCard {
  id: string;
  front: string;
  back: string;
}

/** More cards of a usual length than a prompt can hold. */
const MOST_CARDS = 600;
const MOST_TERMS = 10;
const ASKING_WORDS = /^(explain|give|tell|please|mean|means|cards?|hints?|clue|ipaliwanag)$/;
const ACCENTED = 'ñÑáÁàâéÉèêíÍìîóÓòôúÚùûü';

/** Longer words tend to be rarer, so they are the ones kept. A plural also finds its singular. */
function searchTerms(text: string): string[] {
  const words = fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const terms = words
    .filter((word) => !isStopWord(word) && !ASKING_WORDS.test(word))
    .map((word) => (word.length > 4 ? word.replace(/e?s$/, '') : word));
  return [...new Set(terms)].sort((a, b) => b.length - a.length).slice(0, MOST_TERMS);
}

/** `translate` is slow, so text that is plain ASCII skips it. */
function folded(column: string) {
  const text = sql.ref(column);
  return sql`lower(case when octet_length(${text}) = length(${text}) then ${text}
    else translate(${text}, ${ACCENTED}, ${[...ACCENTED].map(fold).join('')}) end collate "C")`;
}

/** Ranks in the database, so that a deck of any size sends over only what a prompt can use. */
export function openDeckCards(db: Db, userId: string, deckId: string) {
  const cards = db
    .selectFrom('card')
    .select(['id', 'front', 'back'])
    .where((row) => row.and({ userId, deckId }))
    .where('deletedAt', 'is', null);

  return {
    byId: (id: string) => cards.where('id', '=', id).executeTakeFirst(),

    /** A sample from all over the deck and, if that is all of it, the deck in order. */
    async overview() {
      const sample = await cards
        .select('position')
        .orderBy(sql`uuid_hash(id)`)
        .limit(MOST_CARDS)
        .execute();
      const inOrder = [...sample].sort((a, b) => a.position - b.position);
      return { sample, whole: sample.length < MOST_CARDS ? inOrder : undefined };
    },

    /** Best first. A word counts by its length, and double on the front. */
    async matching(text: string): Promise<TutorCard[]> {
      const scores = searchTerms(text).map(
        (term) => sql`${sql.lit(term.length)} * (case
          when strpos(question, ${term}) > 0 then 2
          when strpos(answer, ${term}) > 0 then 1 else 0 end)`,
      );
      if (scores.length === 0) return [];
      const searchable = cards.select([
        folded('front').as('question'),
        folded('back').as('answer'),
      ]);
      // `offset 0` keeps the planner from folding each card once per term.
      const ranking = sql<TutorCard>`
        select id, front, back from (
          select *, ${sql.join(scores, sql` + `)} as score
          from ${searchable.offset(sql.lit(0)).as('searchable')} offset 0) as scored
        where score > 0 order by score desc, octet_length(front), id limit ${MOST_CARDS}`;
      return (await ranking.execute(db)).rows;
    },
  };
}
