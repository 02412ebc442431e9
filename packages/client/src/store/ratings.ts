import { sql } from 'kysely';
import { jsonList } from './json-list';
import type { DeviceDatabase } from './schema';

/** A card's rating is its latest Easy or Hard that was not undone. */
export async function refreshRatings(db: DeviceDatabase, cardIds: string[]): Promise<void> {
  await sql`
    update card set (rating, ratedAt) = (
      select coalesce(max(result), 'none'), max(at) from (
        select result, at from standingReview
        where cardId = card.id and result in ('easy', 'hard')
        order by at desc, id desc limit 1))
    where id in ${jsonList(cardIds)}
      and (ratedAt is not null or exists (select 1 from review where cardId = card.id))`.execute(
    db,
  );
}
