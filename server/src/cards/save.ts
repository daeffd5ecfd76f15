import { randomUUID } from 'node:crypto';
import type { User } from '@quiz/core/accounts/user';
import { STUDENT_LEFT, type CardContent } from '@quiz/core/cards/card';
import type { Save } from '@quiz/core/publishing/schemas';
import { catalogOf } from '../bank/catalog';
import type { Context } from '../context';
import { lockUsers } from '../database/lock';
import { Failure } from '../http/failure';
import { holdForSave, versionOf } from '../publishing/versions';

/** Creates or replaces a card, and gives its id. */
export async function saveCard(context: Context, teacher: User, request: CardContent & Save): Promise<string> {
  const { id = randomUUID(), basedOn, questionIds, assignedTo } = request;
  const { schoolId } = teacher;
  const { questions } = await catalogOf(context).current();
  const unknown = questionIds.find((questionId) => questions.get(questionId)?.retired !== false);
  if (unknown) throw new Failure(422, 'unknown_card_question', `The bank has no question ${unknown}`, 'questionIds');

  const title = request.title.trim();
  const version = versionOf([title, questionIds, assignedTo.toSorted()]);
  const content = { title, questionIds: JSON.stringify(questionIds), version };
  await context.db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, ...assignedTo);
    const students = await transaction
      .selectFrom('users')
      .select('id')
      .where((user) => user.and({ schoolId, role: 'student' }))
      .where('id', 'in', assignedTo)
      .execute();
    if (students.length < assignedTo.length) throw new Failure(404, STUDENT_LEFT, 'No such student', 'assignedTo');

    await holdForSave(transaction, 'cards', { id, schoolId, version }, basedOn);
    await transaction
      .insertInto('cards')
      .values({ id, schoolId, ...content, createdBy: teacher.id, createdAt: context.now() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(content))
      .execute();
    await transaction.deleteFrom('cardAssignments').where('cardId', '=', id).execute();
    await transaction
      .insertInto('cardAssignments')
      .values(assignedTo.map((studentId) => ({ cardId: id, studentId })))
      .execute();
  });
  return id;
}
