import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { renameDurably } from './renameDurably';

const KEY_PATTERN = /^[a-z0-9][a-z0-9_-]{0,79}\.[a-z0-9]{2,5}$/i;

/** A key is a plain file name whose extension gives its type. It never names other content later. */
export function isMediaKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

export function mediaPath({ mediaDir }: Settings, key: string): string {
  if (!isMediaKey(key)) throw new Error(`${JSON.stringify(key)} is not a media key`);
  return join(mediaDir, key);
}

export function hasMedia(settings: Settings, key: string): boolean {
  return existsSync(mediaPath(settings, key));
}

/** The file appears whole or not at all, even after a power cut. */
export async function saveMedia(settings: Settings, key: string, bytes: Uint8Array): Promise<void> {
  const draft = join(settings.mediaDir, `.${randomUUID()}`);
  try {
    await writeFile(draft, bytes, { flush: true });
    await renameDurably(draft, mediaPath(settings, key));
  } finally {
    await rm(draft, { force: true });
  }
}
