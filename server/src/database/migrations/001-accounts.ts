import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('schools')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('timeZone', 'text', (column) => column.notNull())
    .addColumn('inviteCode', 'text', (column) => column.notNull().unique())
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('schoolId', 'text', (column) => column.notNull().references('schools.id'))
    .addColumn('shortId', 'bigint', (column) => column.notNull().unique())
    .addColumn('role', 'text', (column) => column.notNull())
    .addColumn('username', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', (column) => column.notNull())
    .addColumn('passwordHash', 'text', (column) => column.notNull())
    .addColumn('category', 'text', (column) => column.notNull())
    .addColumn('language', 'text', (column) => column.notNull())
    .addColumn('pushToken', 'text')
    .addColumn('resetCodeHash', 'text')
    .addColumn('resetCodeExpiresAt', 'bigint')
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('usersBySchool').on('users').columns(['schoolId', 'role']).execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('lastUsedAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('tokensByUser').on('tokens').column('userId').execute();

  await db.schema
    .createTable('knownAddresses')
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('addressHash', 'text', (column) => column.notNull())
    .addColumn('lastUsedAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('knownAddressesKey', ['userId', 'addressHash'])
    .execute();

  await db.schema
    .createTable('failedGuesses')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('forgottenAt', 'bigint', (column) => column.notNull())
    .execute();
}
