import type { Kysely } from 'kysely';
import { createPublishedTable } from '../publishedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createPublishedTable(db, 'reviewLessons')
    .addColumn('title', 'text', (column) => column.notNull())
    .addColumn('topicId', 'text', (column) => column.notNull())
    .addColumn('updatedAt', 'bigint', (column) => column.notNull())
    .addColumn('imageKeys', 'text', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .execute();
  await db.schema
    .createIndex('reviewLessonsBySchool')
    .on('reviewLessons')
    .columns(['schoolId', 'updatedAt', 'id'])
    .execute();
}
