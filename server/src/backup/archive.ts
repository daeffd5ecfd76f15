import { sql, type Kysely } from 'kysely';
import { migrate } from '../database/migrate';
import { openSqlite } from '../database/open';
import type { Database } from '../database/tables';

export const MEDIA_TABLE = 'backupMedia';

/** A backup is one SQLite file: the usual tables, whichever database they came from, and the media in chunks. */
export interface Archive {
  db: Database;
  media: Kysely<{ [MEDIA_TABLE]: { key: string; position: number; bytes: Buffer } }>;
}

function archiveOn(db: Database): Archive {
  return { db, media: db as unknown as Archive['media'] };
}

export async function withNewArchive(file: string, fill: (archive: Archive) => Promise<void>): Promise<void> {
  const db = openSqlite(file);
  try {
    await migrate(db);
    await db.schema
      .createTable(MEDIA_TABLE)
      .addColumn('key', 'text', (column) => column.notNull())
      .addColumn('position', 'integer', (column) => column.notNull())
      .addColumn('bytes', 'blob', (column) => column.notNull())
      .addPrimaryKeyConstraint('backupMediaKey', ['key', 'position'])
      .execute();
    await fill(archiveOn(db));
  } finally {
    await db.destroy();
  }
}

async function isWholeArchive(db: Database): Promise<boolean> {
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(db);
  const tables = await db.introspection.getTables();
  return rows[0]?.integrity_check === 'ok' && tables.some(({ name }) => name === MEDIA_TABLE);
}

/** Brings an earlier release's backup up to date in place, so give it a copy. */
export async function withArchive(file: string, read: (archive: Archive) => Promise<void>): Promise<void> {
  const db = openSqlite(file);
  try {
    if (!(await isWholeArchive(db).catch(() => false))) throw new Error('This file is not a backup, or it is damaged.');
    await migrate(db);
    await read(archiveOn(db));
  } finally {
    await db.destroy();
  }
}

/** Every table of the schema, each after those that it refers to. */
export async function tablesInOrder({ db }: Archive): Promise<string[]> {
  const ordered = new Set<string>();
  async function add(table: string): Promise<void> {
    const { rows } = await sql<{ table: string }>`select "table" from pragma_foreign_key_list(${table})`.execute(db);
    for (const parent of rows) if (parent.table !== table) await add(parent.table);
    ordered.add(table);
  }
  for (const { name } of await db.introspection.getTables()) if (name !== MEDIA_TABLE) await add(name);
  return [...ordered];
}
