import { randomUUID } from 'node:crypto';
import { open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import type { Context } from '../context';
import { isMediaKey, mediaPath } from '../media/files';
import { renameDurably } from '../media/renameDurably';
import type { Settings } from '../settings';
import { MEDIA_TABLE, tablesInOrder, withNewArchive, type Archive } from './archive';
import { copyTables, holdsData, type Report } from './rows';

const CHUNK_BYTES = 1024 * 1024;

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function addMedia(settings: Settings, { media }: Archive, added: Set<string>): Promise<void> {
  for (const key of await readdir(settings.mediaDir)) {
    if (!isMediaKey(key) || added.has(key)) continue;
    const file = await open(mediaPath(settings, key)).catch(ignoreMissing);
    if (!file) continue;
    let position = 0;
    for await (const bytes of file.createReadStream({ highWaterMark: CHUNK_BYTES })) {
      await media.insertInto(MEDIA_TABLE).values({ key, position: position++, bytes }).execute();
    }
    added.add(key);
  }
}

async function fill({ db, settings }: Context, archive: Archive, report: Report): Promise<void> {
  const tables = await tablesInOrder(archive);
  const added = new Set<string>();
  // A running server adds and removes files, so they are gathered on both sides of the tables' snapshot.
  report('Copying media...');
  await addMedia(settings, archive, added);
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((snapshot) => archive.db.transaction().execute((copy) => copyTables(snapshot, copy, tables, report)));
  await addMedia(settings, archive, added);
  report(`media files: ${added.size}`);
}

/** The file appears whole or not at all. */
export async function backUp(context: Context, file: string, replace: boolean, report: Report): Promise<void> {
  if (!replace && (await stat(file).catch(ignoreMissing))?.size) {
    throw new Error(`${file} exists. Choose another name, or add --force to replace it.`);
  }
  if (!(await holdsData(context.db))) throw new Error('There is no data to back up. Check DATA_DIR and DATABASE_URL.');
  const draft = `${file}.${randomUUID()}.partial`;
  await writeFile(draft, '', { mode: 0o600 });
  try {
    await withNewArchive(draft, (archive) => fill(context, archive, report));
    await renameDurably(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
