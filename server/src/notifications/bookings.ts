import type { Booking } from '@quiz/core/notifications/notices';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/tables';

/** The app schedules a reminder for each, and iOS keeps 64. */
const MOST_BOOKINGS = 60;

interface BookingRow {
  kind: Booking['kind'];
  id: string;
  schoolId: string;
  studentId: string;
  startsAt: number;
  reminded: number;
}

export type BookingSelection = SelectQueryBuilder<{ bookings: BookingRow }, 'bookings', BookingRow>;

/** Every seat and driving lesson that has not started, as one table. */
export function selectUpcomingBookings(db: Database, now: number): BookingSelection {
  const columns = ['id', 'schoolId', 'studentId', 'startsAt', 'reminded'] as const;
  const kind = sql.lit<Booking['kind']>;
  const seats = db
    .selectFrom('sessions')
    .innerJoin('seats', 'sessionId', 'id')
    .select([kind('session').as('kind'), ...columns]);
  const lessons = db
    .selectFrom('slots')
    .select([kind('slot').as('kind'), ...columns])
    .where('state', '=', 'booked')
    .$narrowType<{ studentId: string }>();
  return db.selectFrom(seats.unionAll(lessons).as('bookings')).selectAll().where('startsAt', '>', now);
}

export function toBooking({ kind, id, startsAt }: Pick<BookingRow, 'kind' | 'id' | 'startsAt'>): Booking {
  return { kind, id, startsAt: new Date(startsAt).toISOString() };
}

/** The student's upcoming bookings, soonest first. */
export async function listBookings(db: Database, studentId: string, now: number): Promise<Booking[]> {
  const rows = await selectUpcomingBookings(db, now)
    .where('studentId', '=', studentId)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(MOST_BOOKINGS)
    .execute();
  return rows.map(toBooking);
}
