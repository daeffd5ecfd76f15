import type { BookingNotice } from '@quiz/core/notifications/notices';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import { notFound } from '../http/failure';
import { toBooking } from './bookings';

const MOST_NOTICES = 100;

/** The unread first, then the newest. */
export async function listNotices(db: Database, studentId: string): Promise<BookingNotice[]> {
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('read')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(MOST_NOTICES)
    .execute();
  return rows.map(({ id, event, kind, bookingId, startsAt, createdAt, read }) => ({
    id,
    event,
    booking: toBooking({ kind, id: bookingId, startsAt }),
    createdAt: new Date(createdAt).toISOString(),
    read: read === 1,
  }));
}

export async function markRead(db: Database, studentId: string, id: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('notices')
    .set({ read: 1 })
    .where('id', '=', id)
    .where('studentId', '=', studentId)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw notFound('notice');
}

export async function forgetPastNotices({ db, now }: Context): Promise<void> {
  await db.deleteFrom('notices').where('startsAt', '<=', now()).execute();
}
