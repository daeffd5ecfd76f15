import type { Database } from '../database/tables';
import type { Saved } from './save';
import type { AttemptRow, Head, ProgressRow } from './tables';

export const ATTEMPTS_PER_PAGE = 200;
export const RECORDS_PER_PAGE = 2000;

export interface Changes {
  attempts: AttemptRow[];
  records: ProgressRow[];
  /** Everything numbered up to here is in this page or an earlier one. */
  position: number;
}

async function readRows(
  db: Database,
  position: number,
  { userId, shortId }: Head,
): Promise<[AttemptRow[], ProgressRow[]]> {
  const attempts = await db
    .selectFrom('attempts')
    .selectAll()
    .where('userId', '=', userId)
    .where('seq', '>', position)
    .orderBy('seq')
    .limit(ATTEMPTS_PER_PAGE + 1)
    .execute();
  const records = await db
    .selectFrom('progress')
    .selectAll()
    .where('shortId', '=', shortId)
    .where('seq', '>', position)
    .where('wrongCount', '>', 0)
    .orderBy('seq')
    .limit(RECORDS_PER_PAGE + 1)
    .execute();
  return [attempts, records];
}

function ownRows({ newAttempts, changedRecords }: Saved): [AttemptRow[], ProgressRow[]] {
  return [newAttempts, changedRecords.toSorted((a, b) => a.seq - b.seq)];
}

/** The next page past `position`. A device that was up to date needs only what it has just changed, so nothing is read. */
export async function changesSince(db: Database, position: number, saved: Saved): Promise<Changes> {
  const [attempts, records] =
    position === saved.before.seq ? ownRows(saved) : await readRows(db, position, saved.before);
  const firstLeftOut = Math.min(
    attempts[ATTEMPTS_PER_PAGE]?.seq ?? Infinity,
    records[RECORDS_PER_PAGE]?.seq ?? Infinity,
  );
  const end = Math.min(saved.after.seq, firstLeftOut - 1);
  return {
    attempts: attempts.filter(({ seq }) => seq <= end),
    records: records.filter(({ seq }) => seq <= end),
    position: end,
  };
}
