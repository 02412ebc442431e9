import type { Kysely } from 'kysely';
import { createOwnedTable } from '../owned-table';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'uuid', (column) => column.primaryKey())
    .addColumn('username', 'text', (column) => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('recoveryCodeHash', 'text')
    .addColumn('googleSubject', 'text', (column) => column.unique())
    .addColumn('displayName', 'text', (column) => column.notNull())
    .addColumn('timeZone', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addColumn('deletedAt', 'bigint')
    .execute();

  await createOwnedTable(db, 'signIns')
    .addColumn('id', 'uuid', (column) => column.primaryKey())
    .addColumn('deviceName', 'text', (column) => column.notNull())
    .addColumn('sharedComputer', 'boolean', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addColumn('lastSeenAt', 'bigint', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('signInsByUser').on('signIns').column('userId').execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('code', 'text', (column) => column.primaryKey())
    .addColumn('secretHash', 'text', (column) => column.notNull())
    .addColumn('deviceName', 'text', (column) => column.notNull())
    .addColumn('addressHash', 'text', (column) => column.notNull())
    .addColumn('sharedComputer', 'boolean', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .addColumn('userId', 'uuid', (column) => column.references('users.id').onDelete('cascade'))
    .execute();

  await db.schema
    .createTable('rateLimits')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('points', 'integer', (column) => column.notNull())
    .addColumn('expire', 'bigint')
    .execute();
}
