import type { CreateTableBuilder, Kysely } from 'kysely';

/** The columns that cards, review lessons and slide decks began with. Migrations use it, so it must not change. */
export function createPublishedTable(db: Kysely<unknown>, table: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(table)
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('schoolId', 'text', (column) => column.notNull().references('schools.id'))
    .addColumn('version', 'text', (column) => column.notNull());
}
