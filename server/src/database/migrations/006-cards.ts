import type { Kysely } from 'kysely';
import { createPublishedTable } from '../publishedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createPublishedTable(db, 'cards')
    .addColumn('title', 'text', (column) => column.notNull())
    .addColumn('questionIds', 'text', (column) => column.notNull())
    .addColumn('createdBy', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('cardsBySchool').on('cards').columns(['schoolId', 'createdAt', 'id']).execute();

  await db.schema
    .createTable('cardAssignments')
    .addColumn('cardId', 'text', (column) => column.notNull().references('cards.id').onDelete('cascade'))
    .addColumn('studentId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('cardAssignmentsKey', ['cardId', 'studentId'])
    .execute();
  await db.schema.createIndex('cardAssignmentsByStudent').on('cardAssignments').column('studentId').execute();
}
