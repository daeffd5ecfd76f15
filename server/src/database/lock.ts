import { sql, type Transaction } from 'kysely';
import { isSqlite } from './open';
import type { Tables } from './tables';

/**
 * Holds the rows with these ids until the transaction ends; read them after this call.
 * A SQLite transaction already holds the whole database.
 */
export async function lockRows(transaction: Transaction<Tables>, table: keyof Tables, ...ids: string[]): Promise<void> {
  if (isSqlite(transaction) || ids.length === 0) return;
  await sql`select 1 from ${sql.table(table)} where id in (${sql.join(ids)}) order by id for no key update`.execute(
    transaction,
  );
}

/** Like `lockRows`, for work that has no row to lock, such as an import. */
export async function lockName(transaction: Transaction<Tables>, name: string): Promise<void> {
  if (isSqlite(transaction)) return;
  await sql`select pg_advisory_xact_lock(hashtextextended(current_schema() || ${name}, 0))`.execute(transaction);
}
