import { sql } from 'kysely';
import { insertRows, type ColumnTypes } from '../database/jsonRows';
import { isSqlite } from '../database/open';
import type { Database } from '../database/tables';
import type { AttemptRow, Head, ProgressRow, SyncPoint } from './tables';

const SEQUENCED = { userId: 'text', seq: 'bigint' } as const;
const ATTEMPT_COLUMNS: ColumnTypes<AttemptRow> = {
  ...SEQUENCED,
  id: 'text',
  mode: 'text',
  cardId: 'text',
  bankVersion: 'text',
  sample: 'bigint',
  questionIds: 'text',
  given: 'text',
  answerKey: 'text',
  errors: 'bigint',
  startedAt: 'text',
  finishedAt: 'text',
  finishedAtMs: 'bigint',
};
const PROGRESS_COLUMNS: ColumnTypes<ProgressRow> = {
  shortId: 'bigint',
  seq: 'bigint',
  questionId: 'text',
  wrongCount: 'bigint',
  lastWrongAt: 'bigint',
  lastCorrectAt: 'bigint',
};
const GROWING_COLUMNS = ['"wrongCount"', '"lastWrongAt"', '"lastCorrectAt"'];

/** A user who is gone is left out. */
export async function readHeads(db: Database, userIds: string[]): Promise<Map<string, Head>> {
  const latest = sql`from "syncPoints" where "userId" = users.id order by seq desc limit 1`;
  const { rows } = await sql<Head>`
    select id as "userId", "shortId",
      coalesce((select seq ${latest}), 0) as seq, coalesce((select tag ${latest}), '') as tag
    from users where id in (${sql.join(userIds)})`.execute(db);
  return new Map(rows.map((head) => [head.userId, head]));
}

/** Gives the rows that went in: those whose id was new. */
export async function insertAttempts(db: Database, rows: AttemptRow[]): Promise<Pick<AttemptRow, 'id' | 'userId'>[]> {
  if (rows.length === 0) return [];
  const insert = insertRows(db, 'attempts', ATTEMPT_COLUMNS, rows);
  return (await sql<AttemptRow>`${insert} on conflict (id) do nothing returning id, "userId"`.execute(db)).rows;
}

/** Keeps the highest of each field, as `mergeProgress` does, and gives the error records that changed. */
export async function mergeProgressRows(db: Database, rows: ProgressRow[]): Promise<ProgressRow[]> {
  if (rows.length === 0) return [];
  const highest = isSqlite(db) ? 'max' : 'greatest';
  const merge = GROWING_COLUMNS.map((name) => `${name} = ${highest}(progress.${name}, excluded.${name})`).join();
  const grows = GROWING_COLUMNS.map((name) => `excluded.${name} > progress.${name}`).join(' or ');
  const upsert = sql<ProgressRow>`${insertRows(db, 'progress', PROGRESS_COLUMNS, rows)}
    on conflict ("shortId", "questionId") do update set seq = excluded.seq, ${sql.raw(merge)} where ${sql.raw(grows)}
    returning *`;
  // Most rows were never wrong. PostgreSQL can keep them off the wire; SQLite cannot filter what a write returns.
  const query = isSqlite(db)
    ? upsert
    : sql<ProgressRow>`with changed as (${upsert}) select * from changed where "wrongCount" > 0`;
  return (await query.execute(db)).rows.filter(({ wrongCount }) => wrongCount > 0);
}

export async function insertPoints(db: Database, points: SyncPoint[]): Promise<void> {
  if (points.length > 0) await insertRows(db, 'syncPoints', { ...SEQUENCED, tag: 'text' }, points).execute(db);
}
