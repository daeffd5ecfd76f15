import type { Booking, BookingNotice } from '@quiz/core/notifications/notices';
import type { FastifyInstance } from 'fastify';
import type { RecordPath } from '../bookings/requests';
import type { Context } from '../context';
import { notFound } from '../http/failure';
import { allow, callerOf } from '../http/guards';
import { everyMinute } from '../jobs';
import { selectUpcomingBookings, toBooking } from './bookings';
import { sendDueReminders } from './reminders';

const MOST_NOTICES = 100;
/** The app schedules a reminder for each, and iOS keeps 64. */
const MOST_BOOKINGS = 60;

export function notificationRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  everyMinute(context, () => sendDueReminders(context));
  everyMinute(
    context,
    async () => void (await db.deleteFrom('notices').where('startsAt', '<=', context.now()).execute()),
  );

  app.get('/bookings', allow('student'), async (request): Promise<Booking[]> => {
    const rows = await selectUpcomingBookings(db, context.now())
      .where('studentId', '=', callerOf(request).id)
      .orderBy('startsAt')
      .orderBy('id')
      .limit(MOST_BOOKINGS)
      .execute();
    return rows.map(toBooking);
  });

  app.get('/notifications', allow('student'), async (request): Promise<BookingNotice[]> => {
    const rows = await db
      .selectFrom('notices')
      .selectAll()
      .where('studentId', '=', callerOf(request).id)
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
  });

  app.post<RecordPath>('/notifications/:id/read', allow('student'), async (request, reply) => {
    const { numUpdatedRows } = await db
      .updateTable('notices')
      .set({ read: 1 })
      .where('id', '=', request.params.id)
      .where('studentId', '=', callerOf(request).id)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw notFound('notice');
    return reply.status(204).send();
  });
}
