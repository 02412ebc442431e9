import { sql } from 'kysely';
import type { DeviceDatabase } from './schema';

const addToCounts = (row: 'new' | 'old', sign: '+' | '-') => `
  update deckCount set
    cards = cards ${sign} 1,
    easy = easy ${sign} (${row}.rating = 'easy'),
    hard = hard ${sign} (${row}.rating = 'hard')
  where deckId = ${row}.deckId and ${row}.deletedAt is null;`;

/** One list of statements per format version. A released version is never edited. */
const MIGRATIONS: string[][] = [
  [
    `create table folder (
      id text primary key, stamps text not null,
      name text not null, createdAt integer not null, deletedAt integer)`,
    `create table deck (
      id text primary key, stamps text not null,
      title text not null, topic text not null, folderId text, starred integer not null,
      visibility text not null, strictSpelling integer not null, sourceType text not null,
      copiedFromDeckId text, copyCount integer not null,
      createdAt integer not null, deletedAt integer, search text not null)`,
    `create table card (
      id text primary key, stamps text not null,
      deckId text not null, front text not null, back text not null, position real not null,
      sourcePage integer, sourceQuote text, createdAt integer not null, deletedAt integer,
      search text not null, rating text not null default 'none', ratedAt integer)`,
    `create index cardByDeck on card (deckId, deletedAt, position, id)`,
    `create index cardByRating on card (deckId, rating, position, id) where deletedAt is null`,
    `create index cardInTrash on card (deletedAt) where deletedAt is not null`,
    `create table studyDay (id text primary key, stamps text not null, date text not null)`,
    `create table studySession (
      id text primary key, stamps text not null,
      deckId text not null, mode text not null, plan text, localDate text not null,
      startedAt integer not null, endedAt integer)`,
    `create index sessionByDeck on studySession (deckId, startedAt)`,
    `create table review (
      id text primary key, stamps text not null,
      cardId text not null, sessionId text not null, at integer not null, result text not null,
      questionType text, answer text, undoes text)`,
    `create index reviewByCard on review (cardId, at)`,
    `create index reviewBySession on review (sessionId, at)`,
    `create index reviewByUndone on review (undoes) where undoes is not null`,
    `create view standingReview as select * from review
      where result <> 'undo'
        and not exists (select 1 from review as undoing where undoing.undoes = review.id)`,
    `create table tutorMessage (
      id text primary key, stamps text not null,
      deckId text not null, role text not null, text text not null, createdAt integer not null)`,
    `create index tutorMessageByDeck on tutorMessage (deckId, createdAt)`,
    `create table tombstone (
      id text primary key, stamps text not null,
      kind text not null, deckId text, editedAt integer not null, removedAt integer not null,
      withDeck integer not null)`,

    `create table deckCount (
      deckId text primary key,
      cards integer not null default 0, easy integer not null default 0,
      hard integer not null default 0) without rowid`,
    `create trigger cardAdded after insert on card begin
      insert into deckCount (deckId) values (new.deckId) on conflict do nothing;
      ${addToCounts('new', '+')} end`,
    `create trigger cardChanged after update of rating, deletedAt on card begin
      ${addToCounts('old', '-')} ${addToCounts('new', '+')} end`,
    `create trigger cardRemoved after delete on card begin ${addToCounts('old', '-')} end`,

    `create table outbox (
      number integer primary key autoincrement,
      tableName text not null, rowId text not null, change text not null)`,
    `create index outboxByRow on outbox (rowId)`,
    `create table refusal (
      id integer primary key autoincrement,
      reason text not null, tableName text not null, text text not null, at integer not null)`,
    `create table local (key text primary key, value text not null)`,
  ],
];

export async function migrate(db: DeviceDatabase): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      'This data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  if (version === MIGRATIONS.length) return;

  await db.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}
