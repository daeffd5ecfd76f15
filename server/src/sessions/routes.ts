import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@quiz/core/bookings/schemas';
import type { FastifyInstance } from 'fastify';
import { changeAndRead } from '../bookings/requests';
import { changeTimetable } from '../bookings/timetable';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { limitOf } from '../http/listLimit';
import type { RecordPath } from '../http/recordPath';
import { validate } from '../http/validate';
import { bookSeat, cancelSeat, createSession, editSession, removeSession } from './changes';
import { listSessions, readSession, SESSION_LISTS } from './read';

interface SeatPath {
  Params: { id: string; studentId: string };
}

export function sessionRoutes(app: FastifyInstance, context: Context): void {
  const change = changeAndRead(context, readSession);

  for (const list of [undefined, ...SESSION_LISTS]) {
    app.get(list ? `/sessions/${list}` : '/sessions', allow('signedIn'), async (request) =>
      listSessions(context.db, callerOf(request), { list, limit: limitOf(request) }, context.now()),
    );
  }

  app.get<RecordPath>('/sessions/:id', allow('signedIn'), async (request) =>
    readSession(context.db, callerOf(request), request.params.id),
  );

  app.post('/sessions', allow('teacher'), async (request) => {
    const session = validate(sessionSchema, request.body, { now: context.now() });
    return change(request, session.id ?? randomUUID(), (timetable, id) => createSession(timetable, id, session));
  });

  app.put<RecordPath>('/sessions/:id', allow('teacher'), async (request) => {
    const session = validate(sessionSchema, request.body, { now: context.now() });
    return change(request, request.params.id, (timetable, id) => editSession(timetable, id, session));
  });

  app.delete<RecordPath>('/sessions/:id', allow('teacher'), async (request, reply) => {
    const { schoolId } = callerOf(request);
    await changeTimetable(context, schoolId, (timetable) => removeSession(timetable, request.params.id));
    return reply.status(204).send();
  });

  app.post<RecordPath>('/sessions/:id/book', allow('student'), async (request) =>
    change(request, request.params.id, (timetable, id, student) => bookSeat(timetable, id, student.id)),
  );

  app.post<RecordPath>('/sessions/:id/cancel', allow('student'), async (request) =>
    change(request, request.params.id, (timetable, id, student) => cancelSeat(timetable, id, student.id, false)),
  );

  app.delete<SeatPath>('/sessions/:id/seats/:studentId', allow('teacher'), async (request) =>
    change(request, request.params.id, (timetable, id) => cancelSeat(timetable, id, request.params.studentId, true)),
  );
}
