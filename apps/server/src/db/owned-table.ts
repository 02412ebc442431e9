import type { Kysely } from 'kysely';

/** Starts a table whose rows go when their user does. Give it a key or index that starts with `userId`. */
export function createOwnedTable(db: Kysely<unknown>, name: string) {
  return db.schema
    .createTable(name)
    .addColumn('userId', 'uuid', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    );
}
