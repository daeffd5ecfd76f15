import type { Booking, BookingEvent } from '@quiz/core/notifications/notices';
import type { Transaction } from 'kysely';
import type { Context } from '../context';
import { lockName } from '../database/lock';
import type { Tables } from '../database/tables';
import { inboxGateway } from '../notifications/gateway';

/** A transaction that has one school's sessions and slots to itself. */
export interface Timetable {
  db: Transaction<Tables>;
  schoolId: string;
  /** Read after the wait for the lock. */
  now: number;
  notify(
    studentId: string,
    event: BookingEvent,
    kind: Booking['kind'],
    of: { id: string; startsAt: number },
  ): Promise<void>;
}

/** The rules span seats, slots, teachers and students, so one lock a school is the simplest that keeps them all. */
export function lockTimetable(transaction: Transaction<Tables>, schoolId: string): Promise<void> {
  return lockName(transaction, `timetable ${schoolId}`);
}

export function changeTimetable<Result>(
  context: Context,
  schoolId: string,
  change: (timetable: Timetable) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    await lockTimetable(db, schoolId);
    const now = context.now();
    const notify: Timetable['notify'] = (studentId, event, kind, { id, startsAt }) =>
      inboxGateway.send(db, { studentId, event, kind, bookingId: id, startsAt, createdAt: now });
    return change({ db, schoolId, now, notify });
  });
}
