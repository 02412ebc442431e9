import { sql } from 'kysely';
import type { Db } from '../../db/schema';

const SECRET_COLUMN = /hash|secret|token/i;
// It holds nothing but the means to sign in.
const LEFT_OUT = ['signInCodes'];

/** Every table with a `userId`, as the database lists them, so that a new one is never forgotten. */
export async function readOwnedRows(db: Db, userId: string) {
  const owned = (await db.introspection.getTables()).filter(
    ({ schema, name, columns }) =>
      schema !== 'pgboss' &&
      !LEFT_OUT.includes(name) &&
      columns.some((column) => column.name === 'userId'),
  );

  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const tables: Record<string, unknown[]> = {};
      for (const { name, columns } of owned) {
        const shown = columns
          .filter((column) => column.name !== 'userId' && !SECRET_COLUMN.test(column.name))
          .map((column) => sql.id(column.name));
        const query = sql`select ${sql.join(shown)} from ${sql.id(name)} where "userId" = ${userId}`;
        tables[name] = (await query.execute(snapshot)).rows;
      }
      return tables;
    });
}
