import type { StudentSummary } from '@quiz/core/accounts/replies';
import type { FastifyInstance } from 'fastify';
import { lastSimulationsOf } from '../attempts/summary';
import type { Context } from '../context';
import { allow, callerOf } from '../http/guards';
import { limitOf } from '../http/listLimit';
import type { RecordPath } from '../http/recordPath';
import { issueResetCode } from './credentials';
import { removeStudent } from './removal';
import { readSchool, replaceInviteCode } from './schools';
import { readStudent, selectUsers, toUser } from './users';

const byName = new Intl.Collator('it').compare;

export function schoolRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/school', allow('teacher'), async (request) => readSchool(db, callerOf(request).schoolId));

  app.post('/school/invite-code', allow('teacher'), async (request) =>
    replaceInviteCode(db, callerOf(request).schoolId),
  );

  app.get('/students', allow('teacher'), async (request): Promise<StudentSummary[]> => {
    const { schoolId } = callerOf(request);
    const students = await selectUsers(db).where('schoolId', '=', schoolId).where('role', '=', 'student').execute();
    const listed = students
      .sort((a, b) => byName(a.displayName, b.displayName) || byName(a.username, b.username))
      .slice(0, limitOf(request));
    const simulations = await lastSimulationsOf(
      context,
      listed.map(({ id }) => id),
    );
    return listed.map((student) => ({ ...toUser(student), lastSimulations: simulations.get(student.id) ?? [] }));
  });

  app.post<RecordPath>('/students/:id/reset-code', allow('teacher'), async (request) => {
    const { id } = await readStudent(db, callerOf(request).schoolId, request.params.id);
    return issueResetCode(context, id);
  });

  app.delete<RecordPath>('/students/:id', allow('teacher'), async (request, reply) => {
    const { id } = await readStudent(db, callerOf(request).schoolId, request.params.id);
    await removeStudent(context, id);
    return reply.status(204).send();
  });
}
