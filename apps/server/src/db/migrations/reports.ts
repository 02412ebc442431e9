import type { Kysely } from 'kysely';
import { createOwnedTable } from '../owned-table';

export async function up(db: Kysely<unknown>) {
  await createOwnedTable(db, 'reports')
    .addColumn('subjectKind', 'text', (column) => column.notNull())
    .addColumn('subjectId', 'uuid', (column) => column.notNull())
    .addColumn('reason', 'text', (column) => column.notNull())
    .addColumn('text', 'text', (column) => column.notNull())
    .addColumn('context', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('reportsKey', ['userId', 'subjectKind', 'subjectId'])
    .execute();
}
