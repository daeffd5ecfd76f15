import { open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Until its folder is flushed, a power cut can undo a rename that the database already relies on. */
export async function renameDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(to));
  await folder.sync().finally(() => folder.close());
}
