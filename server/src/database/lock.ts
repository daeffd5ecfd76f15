import { sql, type Transaction } from 'kysely';
import { isAmong } from './jsonRows';
import { isSqlite } from './open';
import { prepared } from './prepared';
import type { Tables } from './tables';

const lockUserRows = prepared<string[], unknown>(
  (db, ids) => sql`select 1 from users where ${isAmong(db, 'id', ids)} order by id for no key update`,
);

/**
 * Holds these users until the transaction ends; read their rows after this call.
 * A SQLite transaction already holds the whole database.
 */
export async function lockUsers(transaction: Transaction<Tables>, ...ids: string[]): Promise<void> {
  if (!isSqlite(transaction)) await lockUserRows(transaction, ids);
}

/** Like `lockUsers`, for work that has no row to lock, such as an import. */
export async function lockName(transaction: Transaction<Tables>, name: string): Promise<void> {
  if (isSqlite(transaction)) return;
  await sql`select pg_advisory_xact_lock(hashtextextended(current_schema() || ${name}, 0))`.execute(transaction);
}
