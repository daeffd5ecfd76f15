import { randomUUID } from 'node:crypto';
import { readFile, rm, stat } from 'node:fs/promises';
import { randomToken } from '../accounts/secrets';
import type { Context } from '../context';
import { lockName } from '../database/lock';
import type { Database, Tables } from '../database/tables';
import { mediaPath, saveMedia } from '../media/files';
import { isWholeMp4 } from './mp4';

export const VIDEO_KEY_PREFIX = 'video-';
const MAX_VIDEO_BYTES = 1_000_000_000;

export type StoredVideo = Tables['examVideo'];

export function findVideo(db: Database): Promise<StoredVideo | undefined> {
  return db.selectFrom('examVideo').selectAll().executeTakeFirst();
}

/** Says whether there was a video before. */
async function replaceVideo({ db, settings }: Context, video: StoredVideo | null): Promise<boolean> {
  const replaced = await db.transaction().execute(async (transaction) => {
    await lockName(transaction, 'examVideo');
    const rows = await transaction.deleteFrom('examVideo').returning('key').execute();
    if (video) await transaction.insertInto('examVideo').values(video).execute();
    return rows;
  });
  for (const { key } of replaced) await rm(mediaPath(settings, key), { force: true });
  return replaced.length > 0;
}

/** Copies the file in, and gives its key. The earlier video goes only once this one is whole. */
export async function loadVideo(context: Context, path: string): Promise<string> {
  const details = await stat(path);
  if (!details.isFile() || details.size > MAX_VIDEO_BYTES) throw new Error(`${path} must be a file of at most 1 GB.`);
  const bytes = await readFile(path);
  if (!isWholeMp4(bytes)) throw new Error(`${path} is not a whole MP4 video. Nothing has changed.`);
  const key = `${VIDEO_KEY_PREFIX}${randomUUID()}.mp4`;
  await saveMedia(context.settings, key, bytes);
  await replaceVideo(context, { key, ticketSecret: randomToken() });
  return key;
}

export function removeVideo(context: Context): Promise<boolean> {
  return replaceVideo(context, null);
}
