import SQLite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect, SqliteDatabase, SqliteStatement, TransactionSettings } from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 15_000;
const CACHED_STATEMENTS = 200;

class EagerlyLockingDriver extends SqliteDriver {
  /** A deferred transaction fails at its first write if another process wrote meanwhile; an immediate one waits. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Makes an interrupted migration roll back whole. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(file: string): SqliteDatabase {
  const connection = new SQLite(file, { timeout: BUSY_TIMEOUT_MS });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // A sync rewrites many pages: these spare each a copy to a temporary file, and most a checkpoint of its own.
  connection.pragma('temp_store = MEMORY');
  connection.pragma('wal_autocheckpoint = 8000');
  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text: string) => connection.prepare(text),
  });
  return { prepare: (text: string) => statements.memo(text), close: () => connection.close() };
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: async (): Promise<SqliteDatabase> => connect(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new EagerlyLockingDriver(config),
    createAdapter: () => new TransactionalDdlAdapter(),
  });
}
