import { randomUUID } from 'node:crypto';
import { slotSchema } from '@quiz/core/bookings/schemas';
import type { FastifyInstance } from 'fastify';
import { onStudentRemoval } from '../accounts/removal';
import { changeAndRead } from '../bookings/requests';
import { changeTimetable } from '../bookings/timetable';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { limitOf } from '../http/listLimit';
import type { RecordPath } from '../http/recordPath';
import { validate } from '../http/validate';
import { bookSlot, cancelLesson, createSlot, editSlot, removeSlot, reopenLessonsOf } from './changes';
import { listSlots, readSlot, SLOT_LISTS } from './read';

export function slotRoutes(app: FastifyInstance, context: Context): void {
  const change = changeAndRead(context, readSlot);
  onStudentRemoval(context, reopenLessonsOf);

  for (const list of [undefined, ...SLOT_LISTS]) {
    app.get(list ? `/slots/${list}` : '/slots', allow('signedIn'), async (request) =>
      listSlots(context.db, callerOf(request), { list, limit: limitOf(request) }, context.now()),
    );
  }

  app.get<RecordPath>('/slots/:id', allow('signedIn'), async (request) =>
    readSlot(context.db, callerOf(request), request.params.id, context.now()),
  );

  app.post('/slots', allow('teacher'), async (request) => {
    const slot = validate(slotSchema, request.body, { now: context.now() });
    return change(request, slot.id ?? randomUUID(), (timetable, id, teacher) =>
      createSlot(timetable, id, teacher, slot),
    );
  });

  app.put<RecordPath>('/slots/:id', allow('teacher'), async (request) => {
    const slot = validate(slotSchema, request.body, { now: context.now() });
    return change(request, request.params.id, (timetable, id) => editSlot(timetable, id, slot));
  });

  app.delete<RecordPath>('/slots/:id', allow('teacher'), async (request, reply) => {
    await changeTimetable(context, callerOf(request).schoolId, (timetable) => removeSlot(timetable, request.params.id));
    return reply.status(204).send();
  });

  app.post<RecordPath>('/slots/:id/book', allow('student'), async (request) =>
    change(request, request.params.id, bookSlot),
  );

  app.post<RecordPath>('/slots/:id/cancel', allow('signedIn'), async (request) =>
    change(request, request.params.id, cancelLesson),
  );
}
