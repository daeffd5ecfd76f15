import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('schoolId', 'text', (column) => column.notNull().references('schools.id'))
    .addColumn('startsAt', 'bigint', (column) => column.notNull())
    .addColumn('endsAt', 'bigint', (column) => column.notNull())
    .addColumn('capacity', 'integer', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('sessionsBySchool').on('sessions').columns(['schoolId', 'startsAt']).execute();
  await db.schema.createIndex('sessionsByStart').on('sessions').column('startsAt').execute();

  await db.schema
    .createTable('seats')
    .addColumn('sessionId', 'text', (column) => column.notNull().references('sessions.id').onDelete('cascade'))
    .addColumn('studentId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('reminded', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('seatsKey', ['sessionId', 'studentId'])
    .execute();
  await db.schema.createIndex('seatsByStudent').on('seats').column('studentId').execute();
}
