import { sql, type Kysely } from 'kysely';
import { createOwnedTable } from '../owned-table';

export async function up(db: Kysely<unknown>) {
  await createOwnedTable(db, 'uploadedFiles')
    .addColumn('id', 'uuid', (column) => column.notNull())
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('storageKey', 'text', (column) => column.notNull())
    .addColumn('mime', 'text')
    .addColumn('sizeBytes', 'integer', (column) => column.notNull())
    .addColumn('pages', 'json')
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('uploadedFilesKey', ['userId', 'id'])
    .execute();

  await createOwnedTable(db, 'generations')
    .addColumn('id', 'uuid', (column) => column.notNull())
    .addColumn('request', 'json')
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('error', 'text')
    .addColumn('cards', 'json', (column) => column.notNull())
    .addColumn('runId', 'uuid')
    .addColumn('leaseEndsAt', 'bigint')
    .addColumn('crashes', 'integer', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('generationsKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('generationsUnderWay')
    .on('generations')
    .column('leaseEndsAt')
    .where(sql.ref('leaseEndsAt'), 'is not', null)
    .execute();
}
