import { rm } from 'node:fs/promises';
import type { User } from '@quiz/core/accounts/user';
import { UPLOAD_KEY_ENDING } from '@quiz/core/uploads/upload';
import type { Transaction } from 'kysely';
import type { Context } from '../context';
import { lockName } from '../database/lock';
import type { Database, Tables } from '../database/tables';
import { DAY_MS } from '../durations';
import { Failure } from '../http/failure';
import { contentHash } from '../media/contentHash';
import { mediaPath, saveMedia } from '../media/files';

export const MAX_SCHOOL_BYTES = 1_000_000_000;
/** How long a picture that nothing shows is kept, for an editor that is still open. */
export const UNUSED_LIFETIME_MS = 7 * DAY_MS;

/** Keeps the sweep from taking a file that is being uploaded again or put to use. */
function lockUploads(transaction: Transaction<Tables>): Promise<void> {
  return lockName(transaction, 'uploads');
}

export async function keepUpload({ db, settings, now }: Context, schoolId: string, picture: Buffer): Promise<string> {
  const imageKey = contentHash(picture) + UPLOAD_KEY_ENDING;
  await db.transaction().execute(async (transaction) => {
    await lockUploads(transaction);
    await transaction
      .insertInto('uploads')
      .values({ imageKey, schoolId, bytes: picture.length, touchedAt: now() })
      .onConflict((conflict) => conflict.columns(['imageKey', 'schoolId']).doUpdateSet({ touchedAt: now() }))
      .execute();
    const { total } = await transaction
      .selectFrom('uploads')
      .select(({ fn }) => fn.sum('bytes').as('total'))
      .where('schoolId', '=', schoolId)
      .executeTakeFirstOrThrow();
    if (Number(total) > MAX_SCHOOL_BYTES) {
      throw new Failure(413, 'pictures_full', `A school can keep ${MAX_SCHOOL_BYTES} bytes of pictures`);
    }
    await saveMedia(settings, imageKey, picture);
  });
  return imageKey;
}

/** Sets the pictures that a lesson or deck shows. Each must be the school's own upload. */
export async function showUploads(
  transaction: Transaction<Tables>,
  { schoolId, shownIn, now }: { schoolId: string; shownIn: string; now: number },
  imageKeys: readonly string[],
): Promise<void> {
  await lockUploads(transaction);
  const shown = [...new Set(imageKeys)];
  const touch = transaction.updateTable('uploads').set({ touchedAt: now }).where('schoolId', '=', schoolId);
  const before = transaction.selectFrom('uploadUses').select('imageKey').where('shownIn', '=', shownIn);
  await touch.where('imageKey', 'in', before).execute();
  await transaction.deleteFrom('uploadUses').where('shownIn', '=', shownIn).execute();
  if (shown.length === 0) return;

  const { numUpdatedRows } = await touch.where('imageKey', 'in', shown).executeTakeFirstOrThrow();
  if (numUpdatedRows < shown.length) {
    throw new Failure(422, 'unknown_picture', 'A picture is not among this school’s uploads');
  }
  await transaction
    .insertInto('uploadUses')
    .values(shown.map((imageKey) => ({ imageKey, schoolId, shownIn })))
    .execute();
}

/** A school's teachers read all its uploads; its students, those that a lesson or slide shows. */
export async function mayReadUpload(db: Database, { role, schoolId }: User, imageKey: string): Promise<boolean> {
  const found = await db
    .selectFrom(role === 'teacher' ? 'uploads' : 'uploadUses')
    .select('imageKey')
    .where('imageKey', '=', imageKey)
    .where('schoolId', '=', schoolId)
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}

export function sweepUnusedUploads({ db, settings, now }: Context): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockUploads(transaction);
    const swept = await transaction
      .deleteFrom('uploads')
      .where('touchedAt', '<', now() - UNUSED_LIFETIME_MS)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('uploadUses')
              .select('shownIn')
              .whereRef('uploadUses.imageKey', '=', 'uploads.imageKey')
              .whereRef('uploadUses.schoolId', '=', 'uploads.schoolId'),
          ),
        ),
      )
      .returning('imageKey')
      .execute();
    for (const { imageKey } of swept) {
      const others = transaction.selectFrom('uploads').select('schoolId').where('imageKey', '=', imageKey);
      if (!(await others.executeTakeFirst())) await rm(mediaPath(settings, imageKey), { force: true });
    }
  });
}
