import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('uploads')
    .addColumn('imageKey', 'text', (column) => column.notNull())
    .addColumn('schoolId', 'text', (column) => column.notNull().references('schools.id'))
    .addColumn('bytes', 'integer', (column) => column.notNull())
    .addColumn('touchedAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('uploadsKey', ['imageKey', 'schoolId'])
    .execute();

  await db.schema
    .createTable('uploadUses')
    .addColumn('imageKey', 'text', (column) => column.notNull())
    .addColumn('schoolId', 'text', (column) => column.notNull())
    .addColumn('shownIn', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('uploadUsesKey', ['imageKey', 'schoolId', 'shownIn'])
    .addForeignKeyConstraint('uploadUsesUpload', ['imageKey', 'schoolId'], 'uploads', ['imageKey', 'schoolId'])
    .execute();
  await db.schema.createIndex('uploadUsesByPlace').on('uploadUses').column('shownIn').execute();
}
