import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES, type Language } from '@quiz/core/languages';
import { contentHash } from '../../media/contentHash';
import { formatBytes, MAX_FIGURE_BYTES, MAX_FIGURES, MAX_FILE_BYTES, MAX_FOLDER_BYTES } from '../limits';
import { BankError } from '../problems';

export interface FolderFile {
  /** Relative to the bank's folder. */
  path: string;
  bytes: Buffer;
}

export interface FolderFiles {
  about: FolderFile;
  topics: FolderFile;
  questions: FolderFile;
  translations: Map<Language, FolderFile>;
  figures: FolderFile[];
  /** Files among the translations and figures that are neither. */
  ignored: string[];
  /** Equal for folders whose files are equal. */
  fingerprint: string;
}

export const FIGURE_EXTENSION = /\.(jpe?g|png|webp|gif)$/i;

/** Loads a bank's files once, so that what is checked is also what is stored. */
export async function loadFiles(dir: string): Promise<FolderFiles> {
  const hashes: [path: string, hash: string][] = [];
  let totalBytes = 0;

  async function load(path: string, maxBytes: number): Promise<FolderFile> {
    const stats = await stat(join(dir, path)).catch(unreadable(dir, path));
    if (!stats.isFile()) throw new BankError([`${path}: is not a file`]);
    if (stats.size > maxBytes) {
      throw new BankError([`${path}: is ${formatBytes(stats.size)}; the limit is ${formatBytes(maxBytes)}`]);
    }
    totalBytes += stats.size;
    if (totalBytes > MAX_FOLDER_BYTES) {
      throw new BankError([`${dir}: holds more than the limit of ${formatBytes(MAX_FOLDER_BYTES)}`]);
    }
    const bytes = await readFile(join(dir, path)).catch(unreadable(dir, path));
    hashes.push([path, contentHash(bytes)]);
    return { path, bytes };
  }

  const questions = await load('questions.csv', MAX_FILE_BYTES);
  const topics = await load('topics.csv', MAX_FILE_BYTES);
  const about = await load('about.json', MAX_FILE_BYTES);

  const ignored: string[] = [];
  const translations = new Map<Language, FolderFile>();
  for (const path of await listFolder(dir, 'translations')) {
    const language = LANGUAGES.find((code) => code !== 'it' && path.toLowerCase() === `translations/${code}.csv`);
    if (!language) ignored.push(path);
    else if (translations.has(language)) throw new BankError([`${path}: is a second file for ${language}; remove one`]);
    else translations.set(language, await load(path, MAX_FILE_BYTES));
  }

  const figurePaths = await listFolder(dir, 'figures');
  if (figurePaths.length > MAX_FIGURES) {
    throw new BankError([`figures: holds ${figurePaths.length} files; the limit is ${MAX_FIGURES}`]);
  }
  const figures: FolderFile[] = [];
  for (const path of figurePaths) {
    if (FIGURE_EXTENSION.test(path)) figures.push(await load(path, MAX_FIGURE_BYTES));
    else ignored.push(path);
  }

  const fingerprint = contentHash(JSON.stringify([hashes, ignored]));
  return { about, topics, questions, translations, figures, ignored, fingerprint };
}

/** An absent folder is empty. Hidden files, such as a desktop's or an editor's, are left out. */
async function listFolder(dir: string, folder: string): Promise<string[]> {
  const names = await readdir(join(dir, folder)).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? [] : unreadable(dir, folder)(error),
  );
  return names
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => `${folder}/${name}`);
}

function unreadable(dir: string, path: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const cause = error.code === 'ENOENT' ? `was not found in ${dir}` : `cannot be read (${error.message})`;
    throw new BankError([`${path}: ${cause}`]);
  };
}
