import { REMINDER_LEAD_MS } from '@quiz/core/notifications/notices';
import { changeTimetable, type Timetable } from '../bookings/timetable';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import { selectUpcomingBookings, type BookingSelection } from './bookings';

function selectDue(db: Database, now: number): BookingSelection {
  return selectUpcomingBookings(db, now)
    .where('startsAt', '<=', now + REMINDER_LEAD_MS)
    .where('reminded', '=', 0);
}

async function remindSchool({ db, schoolId, now, notify }: Timetable): Promise<void> {
  for (const booking of await selectDue(db, now).where('schoolId', '=', schoolId).execute()) {
    const { kind, id, studentId } = booking;
    const marking =
      kind === 'slot'
        ? db.updateTable('slots').set({ reminded: 1 }).where('id', '=', id)
        : db.updateTable('seats').set({ reminded: 1 }).where('sessionId', '=', id).where('studentId', '=', studentId);
    await marking.execute();
    await notify(studentId, 'reminder', kind, booking);
  }
}

/** What is due is read again under the school's lock and marked with its notice, so no restart or rival repeats one. */
export async function sendDueReminders(context: Context): Promise<void> {
  const schools = await selectDue(context.db, context.now()).clearSelect().select('schoolId').distinct().execute();
  for (const { schoolId } of schools) await changeTimetable(context, schoolId, remindSchool);
}
