import type { Database } from '../database/tables';
import type { SyncPoint } from './tables';

const CURSOR = /^(\d{1,15})\.(\d{1,15})\.(\w{0,16})$/;

/** How far the device has read, and a point at or past it that proves which history it read. */
export function toCursor(position: number, { seq, tag }: SyncPoint): string {
  return `${position}.${seq}.${tag}`;
}

/** Undefined for a cursor that this user's history did not issue. */
export async function positionOf(db: Database, cursor: string, head: SyncPoint): Promise<number | undefined> {
  const match = CURSOR.exec(cursor);
  if (!match) return undefined;
  const [position, seq, tag] = [Number(match[1]), Number(match[2]), match[3]];
  if (position > seq || seq > head.seq) return undefined;
  if (seq === 0) return 0;
  const point =
    seq === head.seq
      ? head
      : await db
          .selectFrom('syncPoints')
          .select('tag')
          .where('userId', '=', head.userId)
          .where('seq', '=', seq)
          .executeTakeFirst();
  return point?.tag === tag ? position : undefined;
}
