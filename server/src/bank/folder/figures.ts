import { basename } from 'node:path';
import { contentHash } from '../../media/contentHash';
import { MAX_FIGURE_SIDE } from '../limits';
import type { Problems } from '../problems';
import { FIGURE_EXTENSION, type FolderFile } from './files';

const EXTENSION_BY_FORMAT: Partial<Record<string, string>> = { jpeg: 'jpg', png: 'png', webp: 'webp', gif: 'gif' };

/** Finds a figure by its file's name, with or without the extension and in any case. */
export class FigureFolder {
  private readonly filesByName = new Map<string, FolderFile[]>();

  constructor(files: readonly FolderFile[]) {
    for (const file of files) {
      const fileName = basename(file.path).normalize('NFC').toLowerCase();
      for (const name of [fileName, fileName.replace(FIGURE_EXTENSION, '')]) {
        this.filesByName.set(name, [...this.named(name), file]);
      }
    }
  }

  named(name: string): FolderFile[] {
    return this.filesByName.get(name.toLowerCase()) ?? [];
  }
}

/** Decodes every picture whole, so that a cut-off file is found here and not in a quiz. */
export async function keyFigures(files: readonly FolderFile[], problems: Problems): Promise<Map<FolderFile, string>> {
  // Loaded here because a server that imports nothing has no use for it.
  const { default: sharp } = await import('sharp');

  async function extensionOf({ bytes }: FolderFile): Promise<string | undefined> {
    const picture = sharp(bytes, { failOn: 'error' });
    const { format, width, height } = await picture.metadata();
    const extension = EXTENSION_BY_FORMAT[format];
    if (!extension || Math.max(width, height) > MAX_FIGURE_SIDE) return undefined;
    await picture.raw().toBuffer();
    return extension;
  }

  const extensions = await Promise.all(files.map((file) => extensionOf(file).catch(() => undefined)));
  const keys = new Map<FolderFile, string>();
  files.forEach((file, position) => {
    const extension = extensions[position];
    if (extension) keys.set(file, `${contentHash(file.bytes)}.${extension}`);
    else problems.add(file.path, `must be a whole JPEG, PNG, WebP or GIF of at most ${MAX_FIGURE_SIDE} pixels a side`);
  });
  return keys;
}
