import { inChunksOf } from '@quiz/core/collections';
import type { Context } from '../context';
import { hasMedia, saveMedia } from '../media/files';
import { catalogOf } from './catalog';
import { buildEdition } from './edition/buildEdition';
import { withRetired } from './edition/retire';
import { loadFiles, type FolderFiles } from './folder/files';
import { readFolder, type BankFolder } from './folder/readFolder';
import { BankError } from './problems';
import { summarize, type ImportReport } from './report';
import { SAMPLE_BANK_DIR } from './sampleBank';
import { findCurrentBank, findCurrentVersion, findManifest, saveParts, switchEdition } from './store';

const FIGURES_SAVED_AT_ONCE = 16;

/** Makes the folder's bank the current one, or throws a BankError and changes nothing. */
export async function importBank(context: Context, dir: string): Promise<ImportReport> {
  const files = await loadFiles(dir);
  let report = await reportIfCurrent(context, files);
  if (report) return report;
  const folder = await readFolder(files);
  // Retired questions depend on the edition before, so losing a race with another import means building again.
  while (!report) report = await publish(context, files, folder, await findCurrentVersion(context.db));
  return report;
}

/** Imports the sample where there is no bank yet, and reports it. Null means that there was one. */
export async function ensureBank(context: Context): Promise<ImportReport | null> {
  if (await findCurrentVersion(context.db)) return null;
  const files = await loadFiles(SAMPLE_BANK_DIR);
  return publish(context, files, await readFolder(files), undefined);
}

/** Spares a restart the parsing of a folder that it has imported already. */
async function reportIfCurrent({ db, settings }: Context, files: FolderFiles): Promise<ImportReport | null> {
  const current = await findCurrentBank(db);
  if (current?.fingerprint !== files.fingerprint) return null;
  const manifest = await findManifest(db, current.bankVersion);
  const whole = manifest?.packs.every(({ figures }) => figures.every(([key]) => hasMedia(settings, key)));
  return whole ? { ...JSON.parse(current.summary), bankVersion: current.bankVersion, changed: false } : null;
}

async function publish(
  context: Context,
  files: FolderFiles,
  folder: BankFolder,
  previousVersion: string | undefined,
): Promise<ImportReport | null> {
  const catalog = catalogOf(context);
  const previous = previousVersion ? await catalog.edition(previousVersion) : undefined;
  if (previous && folder.about.sample && !previous.manifest.sample) {
    throw new BankError(['about.json: this is a sample, and a sample cannot replace a real bank']);
  }
  const content = previous ? await withRetired(folder, previous, catalog) : folder;
  const edition = buildEdition(content);

  const newFigures = [...folder.figures].filter(([key]) => !hasMedia(context.settings, key));
  for (const batch of inChunksOf(FIGURES_SAVED_AT_ONCE, newFigures)) {
    await Promise.all(batch.map(([key, bytes]) => saveMedia(context.settings, key, bytes)));
  }
  await saveParts(context.db, edition);

  const summary = summarize(content, folder.unknownTranslations, files.ignored);
  const source = { fingerprint: files.fingerprint, summary: JSON.stringify(summary) };
  if (!(await switchEdition(context.db, edition.manifest, source, previousVersion))) return null;
  const { bankVersion } = edition.manifest;
  return { ...summary, bankVersion, changed: bankVersion !== previousVersion };
}
