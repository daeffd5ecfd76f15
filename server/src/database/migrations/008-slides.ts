import type { Kysely } from 'kysely';
import { createPublishedTable } from '../publishedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createPublishedTable(db, 'slideDecks')
    .addColumn('slides', 'text', (column) => column.notNull())
    .execute();
}
