import { createReadStream } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../context';
import { isMediaKey, mediaPath } from '../media/files';
import { renameDurably } from '../media/renameDurably';
import type { Settings } from '../settings';
import { MEDIA_TABLE, tablesInOrder, withArchive, type Archive } from './archive';
import { copyTables, holdsData, untyped, type Report } from './rows';

async function* chunksOf({ media }: Archive, key: string): AsyncGenerator<Buffer> {
  const chunks = media.selectFrom(MEDIA_TABLE).select('bytes').where('key', '=', key).orderBy('position');
  for await (const { bytes } of chunks.stream()) yield bytes;
}

async function restoreMedia(settings: Settings, archive: Archive, scratch: string): Promise<Set<string>> {
  const files = await archive.media.selectFrom(MEDIA_TABLE).select('key').distinct().execute();
  const draft = path.join(scratch, 'draft');
  for (const { key } of files) {
    await writeFile(draft, chunksOf(archive, key), { flush: true });
    await renameDurably(draft, mediaPath(settings, key));
  }
  return new Set(files.map(({ key }) => key));
}

/** Files first and the tables in one transaction, so an interrupted restore leaves the old data working. */
async function replaceAll({ db, settings }: Context, archive: Archive, scratch: string, report: Report): Promise<void> {
  const tables = await tablesInOrder(archive);
  const restored = await restoreMedia(settings, archive, scratch);
  report(`media files: ${restored.size}`);
  await db.transaction().execute(async (target) => {
    for (const table of tables.toReversed()) await untyped(target).deleteFrom(table).execute();
    await archive.db.transaction().execute((source) => copyTables(source, target, tables, report));
  });
  for (const key of await readdir(settings.mediaDir)) {
    if (isMediaKey(key) && !restored.has(key)) await rm(mediaPath(settings, key));
  }
}

export async function restore(context: Context, file: string, replace: boolean, report: Report): Promise<void> {
  if (!replace && (await holdsData(context.db))) {
    throw new Error('This server already holds data. Add --force to replace all of it with the backup.');
  }
  // Inside the media folder, so that files move into place within one file system.
  const scratch = await mkdtemp(path.join(context.settings.mediaDir, '.restore-'));
  try {
    report('Checking the backup...');
    const copy = path.join(scratch, 'backup');
    await writeFile(copy, createReadStream(file));
    await withArchive(copy, (archive) => replaceAll(context, archive, scratch, report));
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
