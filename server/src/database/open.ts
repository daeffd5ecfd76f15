import path from 'node:path';
import { Kysely, sql, SqliteAdapter } from 'kysely';
import type { Settings } from '../settings';
import { sqliteDialect } from './sqlite';
import type { Database } from './tables';

export const SQLITE_FILE = 'school.sqlite';

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (!databaseUrl) return new Kysely({ dialect: sqliteDialect(path.join(dataDir, SQLITE_FILE)) });
  const { postgresDialect } = await import('./postgres');
  return new Kysely({ dialect: postgresDialect(databaseUrl) });
}

export function isSqlite(db: Database): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** The PostgreSQL schema that holds our tables; SQLite has none. */
export async function currentSchema(db: Database): Promise<string | undefined> {
  if (isSqlite(db)) return undefined;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return rows[0]?.name;
}
