import type { SyncReply } from '@flashcard-quiz/core/api/routes/sync';
import { TABLE_NAMES, type TableName } from '@flashcard-quiz/core/records/tables';
import { packRows } from '@flashcard-quiz/core/sync/wire';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { checkCursor, formatCursor, readHead, type Cursor, type Head, type Pass } from './cursor';
import { toRows, type Columns } from './rows';

export type Page = Omit<SyncReply, 'now'>;

interface Room {
  rows: number;
  characters: number;
}

const PAGE: Room = { rows: 4000, characters: 800_000 };
// A new device shows its decks, and can start on one, after a single quick reply.
const VERY_FIRST_PAGE: Room = { rows: 400, characters: 100_000 };

export async function pull(db: Db, userId: string, since?: string): Promise<Page> {
  if (since === formatCursor({ head: await readHead(db, userId) })) return {};

  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (transaction) => {
    const head = await readHead(transaction, userId);
    const cursor = await checkCursor(transaction, userId, head, since);
    return cursor ? readPage(transaction, userId, cursor, head) : { resend: 'everything' };
  });
}

/**
 * The next page after `cursor`. A row that changes during a pass moves above its ceiling, and the
 * pass after it brings that row. The device is known to hold the newest `held` rows already.
 */
export async function readPage(db: Db, userId: string, cursor: Cursor, head: Head, held = 0) {
  const wanted = head.sequence - held;
  const pass = cursor.pass ?? passOver(cursor.head.sequence, wanted);
  const isFirstPage = pass.table === 0 && pass.after === pass.since;
  const room = { ...(isFirstPage && pass.since === 0 ? VERY_FIRST_PAGE : PAGE) };
  const blocks = [];
  let next: Pass | undefined;

  for (const [index, table] of TABLE_NAMES.entries()) {
    if (index < pass.table || pass.since >= pass.ceiling) continue;
    const after = index === pass.table ? pass.after : pass.since;
    const rows = await readInOrder(db, userId, table, { ...pass, after }, room);
    const last = rows.at(-1);
    if (!last) continue;
    blocks.push(packRows(table, rows));
    room.rows -= rows.length;
    room.characters -= rows.reduce((sum, { size }) => sum + size, 0);
    if (room.rows > 0 && room.characters > 0) continue;
    next = { ...pass, table: index, after: last.sequence };
    break;
  }

  const total = next && isFirstPage ? await countRows(db, userId, pass) : undefined;
  if (!next && pass.ceiling < wanted) next = passOver(pass.ceiling, head.sequence);
  return {
    rows: blocks.length > 0 ? blocks : undefined,
    cursor: formatCursor({ head, pass: next }),
    more: next && true,
    total,
  } satisfies Page;
}

function passOver(since: number, ceiling: number): Pass {
  return { since, ceiling, table: 0, after: since };
}

async function readInOrder(db: Db, userId: string, table: TableName, pass: Pass, room: Room) {
  const { rows } = await sql<Columns>`
    select * from (
      select *, sum(size) over (order by sequence) - size as earlier from ${sql.table(table)}
      where "userId" = ${userId} and sequence > ${pass.after} and sequence <= ${pass.ceiling}
      order by sequence limit ${room.rows}) as candidates
    where earlier < ${room.characters} order by sequence`.execute(db);
  return toRows(table, rows);
}

async function countRows(db: Db, userId: string, { since, ceiling }: Pass) {
  const counts = TABLE_NAMES.map(
    (table) => sql`(
      select count(*) from ${sql.table(table)}
      where "userId" = ${userId} and sequence > ${since} and sequence <= ${ceiling})`,
  );
  const { rows } = await sql<{ total: number }>`
    select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return rows[0]?.total;
}
