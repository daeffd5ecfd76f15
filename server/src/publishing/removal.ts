import type { Transaction } from 'kysely';
import { lockName } from '../database/lock';
import type { Tables } from '../database/tables';
import { notFound } from '../http/failure';

export async function removePublished(
  transaction: Transaction<Tables>,
  table: 'cards' | 'reviewLessons',
  schoolId: string,
  id: string,
): Promise<void> {
  await lockName(transaction, `${table} ${id}`);
  const { numDeletedRows } = await transaction
    .deleteFrom(table)
    .where('id', '=', id)
    .where('schoolId', '=', schoolId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw notFound('record');
}
