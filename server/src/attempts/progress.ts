import type { Progress } from '@quiz/core/quiz/progress';
import { sql, type RawBuilder } from 'kysely';
import { isSqlite } from '../database/open';
import { prepared } from '../database/prepared';
import type { Database } from '../database/tables';
import type { ProgressRow } from './tables';

/** One user's progress, to be numbered from `firstSeq`. The database makes the rows: a sync has about thirty. */
export interface ProgressChange {
  shortId: number;
  firstSeq: number;
  progress: Progress[];
}

const GROWING_COLUMNS = ['"wrongCount"', '"lastWrongAt"', '"lastCorrectAt"'];

function selectRows(db: Database, changes: RawBuilder<string>): RawBuilder<ProgressRow> {
  const numbers = GROWING_COLUMNS.map((_name, position) => `cast(entry.value ->> ${position + 1} as bigint)`);
  const fields = sql`entry.value ->> 0, ${sql.raw(numbers.join())}`;
  // Without a `where`, SQLite would read a following `on conflict` as a join.
  return isSqlite(db)
    ? sql`select change.value ->> 'shortId', (change.value ->> 'firstSeq') + entry.key, ${fields}
        from jsonb_each(${changes}) as change, jsonb_each(change.value, '$.progress') as entry where true`
    : sql`select change."shortId", "firstSeq" + entry.ordinality - 1, ${fields}
        from jsonb_to_recordset(${changes}) as change("shortId" bigint, "firstSeq" bigint, progress jsonb),
          jsonb_array_elements(change.progress) with ordinality as entry`;
}

const upsertProgress = prepared<ProgressChange[], ProgressRow>((db, changes) => {
  const highest = isSqlite(db) ? 'max' : 'greatest';
  const merge = GROWING_COLUMNS.map((name) => `${name} = ${highest}(progress.${name}, excluded.${name})`).join();
  const grows = GROWING_COLUMNS.map((name) => `excluded.${name} > progress.${name}`).join(' or ');
  const upsert = sql<ProgressRow>`
    insert into progress ("shortId", seq, "questionId", ${sql.raw(GROWING_COLUMNS.join())}) ${selectRows(db, changes)}
    on conflict ("shortId", "questionId") do update set seq = excluded.seq, ${sql.raw(merge)} where ${sql.raw(grows)}
    returning *`;
  // Most rows were never wrong. PostgreSQL can keep them off the wire; SQLite cannot filter what a write returns.
  return isSqlite(db) ? upsert : sql`with changed as (${upsert}) select * from changed where "wrongCount" > 0`;
});

/** Keeps the highest of each field, as `mergeProgress` does, and gives the error records that changed. */
export async function mergeProgressRows(db: Database, changes: ProgressChange[]): Promise<ProgressRow[]> {
  if (changes.every(({ progress }) => progress.length === 0)) return [];
  return (await upsertProgress(db, changes)).filter(({ wrongCount }) => wrongCount > 0);
}

/** For a user who is being removed: progress has no foreign key to cascade. */
export async function deleteProgressOf(db: Database, userId: string): Promise<void> {
  const shortId = db.selectFrom('users').select('shortId').where('id', '=', userId);
  await db.deleteFrom('progress').where('shortId', '=', shortId).execute();
}
