import { sql, type Kysely } from 'kysely';

const OWNER = `"userId" uuid not null references users (id) on delete cascade`;

const SYNCED_TABLES = {
  folder: `name text not null, "createdAt" bigint not null, "deletedAt" bigint`,
  deck: `
    title text not null, topic text not null, "folderId" uuid, starred boolean not null,
    visibility text not null, "strictSpelling" boolean not null, "sourceType" text not null,
    "copiedFromDeckId" uuid, "copyCount" integer not null,
    "createdAt" bigint not null, "deletedAt" bigint`,
  card: `
    "deckId" uuid not null, front text not null, back text not null,
    position double precision not null, "sourcePage" integer, "sourceQuote" text,
    "createdAt" bigint not null, "deletedAt" bigint`,
  studyDay: `date text not null`,
  studySession: `
    "deckId" uuid not null, mode text not null, plan text, "localDate" text not null,
    "startedAt" bigint not null, "endedAt" bigint`,
  review: `
    "cardId" uuid not null, "sessionId" uuid not null, at bigint not null, result text not null,
    "questionType" text, answer text, undoes uuid`,
  tutorMessage: `
    "deckId" uuid not null, role text not null, text text not null, "createdAt" bigint not null`,
  tombstone: `
    kind text not null, "deckId" uuid, "editedAt" bigint not null, "removedAt" bigint not null,
    "withDeck" boolean not null`,
};

const STATEMENTS = [
  ...Object.entries(SYNCED_TABLES).flatMap(([table, columns]) => [
    `create table "${table}" (
      ${OWNER}, id uuid not null, sequence bigint not null, size integer not null,
      stamps json not null, ${columns}, primary key ("userId", id))`,
    `create index on "${table}" ("userId", sequence)`,
  ]),
  ...['card', 'studySession', 'tutorMessage'].map(
    (table) => `create index on "${table}" ("deckId", "userId")`,
  ),
  `create index on review ("cardId", "userId")`,
  ...['folder', 'deck', 'card'].map(
    (table) => `create index on ${table} ("deletedAt", "userId") where "deletedAt" is not null`,
  ),

  `create table "syncCounters" (
    ${OWNER} primary key, sequence bigint not null, mark text not null)`,
  `create table "syncHistory" (
    ${OWNER}, sequence bigint not null, mark text not null, primary key ("userId", sequence))`,
  `create table "syncReceipts" (
    ${OWNER}, device uuid not null, first bigint not null, count integer not null,
    digest text not null, refusals text not null, primary key ("userId", device))`,
];

export async function up(db: Kysely<unknown>) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
