import type { Transaction } from 'kysely';
import { perContext, type Context } from '../context';
import { lockUsers } from '../database/lock';
import type { Tables } from '../database/tables';

type Cleanup = (transaction: Transaction<Tables>, studentId: string) => Promise<void>;

const cleanupsOf = perContext((): Cleanup[] => []);

/** For what a cascading foreign key cannot do. Runs in the removal's transaction, just before the student's row goes. */
export function onStudentRemoval(context: Context, cleanup: Cleanup): void {
  cleanupsOf(context).push(cleanup);
}

export async function removeStudent(context: Context, studentId: string): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, studentId);
    for (const cleanup of cleanupsOf(context)) await cleanup(transaction, studentId);
    await transaction.deleteFrom('users').where('id', '=', studentId).execute();
  });
}
