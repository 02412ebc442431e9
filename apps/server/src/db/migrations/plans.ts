import type { Kysely } from 'kysely';
import { createOwnedTable } from '../owned-table';

export async function up(db: Kysely<unknown>) {
  await createOwnedTable(db, 'aiUses')
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('key', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addColumn('dayEndsAt', 'bigint')
    .addColumn('leaseEndsAt', 'bigint')
    .addPrimaryKeyConstraint('aiUsesKey', ['userId', 'kind', 'key'])
    .execute();
  await db.schema
    .createIndex('aiUsesByDay')
    .on('aiUses')
    .columns(['userId', 'dayEndsAt'])
    .execute();

  await createOwnedTable(db, 'subscriptions')
    .addColumn('endsAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('subscriptionsKey', ['userId'])
    .execute();

  await db.schema
    .createTable('prepaidCodes')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('batch', 'text', (column) => column.notNull())
    .addColumn('days', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .addColumn('usedAt', 'bigint')
    .addColumn('usedBy', 'uuid', (column) => column.references('users.id').onDelete('set null'))
    .execute();
}
