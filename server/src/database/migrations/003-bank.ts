import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('bankEditions')
    .addColumn('bankVersion', 'text', (column) => column.primaryKey())
    .addColumn('manifest', 'text', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('bankParts')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('bytes', 'integer', (column) => column.notNull())
    .addColumn('json', 'text', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('bankPacks')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('imageKeys', 'text', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('bankFigures')
    .addColumn('imageKey', 'text', (column) => column.primaryKey())
    .execute();

  await db.schema
    .createTable('bankCurrent')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('bankVersion', 'text', (column) => column.notNull().references('bankEditions.bankVersion'))
    .addColumn('fingerprint', 'text', (column) => column.notNull())
    .addColumn('summary', 'text', (column) => column.notNull())
    .execute();
}
