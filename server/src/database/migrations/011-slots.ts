import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('slots')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('schoolId', 'text', (column) => column.notNull().references('schools.id'))
    .addColumn('teacherId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('studentId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('startsAt', 'bigint', (column) => column.notNull())
    .addColumn('endsAt', 'bigint', (column) => column.notNull())
    .addColumn('state', 'text', (column) => column.notNull())
    .addColumn('reminded', 'integer', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('slotsBySchool').on('slots').columns(['schoolId', 'startsAt']).execute();
  await db.schema.createIndex('slotsByTeacher').on('slots').columns(['teacherId', 'endsAt']).execute();
  await db.schema.createIndex('slotsByStudent').on('slots').columns(['studentId', 'startsAt']).execute();
  await db.schema.createIndex('slotsByStart').on('slots').column('startsAt').execute();
}
