import { CHANGED_MEANWHILE } from '@quiz/core/publishing/published';
import type { Transaction } from 'kysely';
import { lockName } from '../database/lock';
import type { Tables } from '../database/tables';
import { Failure, notFound } from '../http/failure';
import { contentHash } from '../media/contentHash';

interface Replacement {
  id: string;
  schoolId: string;
  version: string;
}

export function versionOf(content: object): string {
  return contentHash(JSON.stringify(content));
}

/**
 * Holds the record until the transaction ends, and refuses a save that would undo a colleague's change or removal.
 * A save that brings what is stored already passes, so one whose reply was lost can be sent again.
 */
export async function holdForSave(
  transaction: Transaction<Tables>,
  table: 'cards' | 'reviewLessons' | 'slideDecks',
  { id, schoolId, version }: Replacement,
  basedOn: string | undefined,
  versionIfAbsent?: string,
): Promise<void> {
  await lockName(transaction, `${table} ${id}`);
  const stored = await transaction
    .selectFrom(table)
    .select(['schoolId', 'version'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored && stored.schoolId !== schoolId) throw notFound('record');
  const current = stored?.version ?? versionIfAbsent;
  if (basedOn !== undefined && current !== basedOn && current !== version) {
    throw new Failure(409, CHANGED_MEANWHILE, 'This was changed or removed after it was opened', 'basedOn');
  }
}
