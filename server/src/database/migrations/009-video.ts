import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('examVideo')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('ticketSecret', 'text', (column) => column.notNull())
    .execute();
}
