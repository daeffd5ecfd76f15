import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import type { RecordPath } from '../http/recordPath';
import { everyMinute } from '../jobs';
import { listBookings } from './bookings';
import { forgetPastNotices, listNotices, markRead } from './inbox';
import { sendDueReminders } from './reminders';

export function notificationRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  everyMinute(context, () => sendDueReminders(context));
  everyMinute(context, () => forgetPastNotices(context));

  app.get('/bookings', allow('student'), async (request) => listBookings(db, callerOf(request).id, context.now()));

  app.get('/notifications', allow('student'), async (request) => listNotices(db, callerOf(request).id));

  app.post<RecordPath>('/notifications/:id/read', allow('student'), async (request, reply) => {
    await markRead(db, callerOf(request).id, request.params.id);
    return reply.status(204).send();
  });
}
