import { lessonSchema } from '@quiz/core/lessons/schemas';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { limitOf } from '../http/listLimit';
import type { RecordPath } from '../http/recordPath';
import { validate } from '../http/validate';
import { listLessons, readLesson, removeLesson, saveLesson } from './store';

export function lessonRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/lessons', allow('signedIn'), async (request) =>
    listLessons(db, callerOf(request).schoolId, limitOf(request)),
  );

  app.get<RecordPath>('/lessons/:id', allow('signedIn'), async (request) =>
    readLesson(db, callerOf(request).schoolId, request.params.id),
  );

  app.post('/lessons', allow('teacher'), async (request) => {
    const { schoolId } = callerOf(request);
    return readLesson(db, schoolId, await saveLesson(context, schoolId, validate(lessonSchema, request.body)));
  });

  app.delete<RecordPath>('/lessons/:id', allow('teacher'), async (request, reply) => {
    await removeLesson(context, callerOf(request).schoolId, request.params.id);
    return reply.status(204).send();
  });
}
