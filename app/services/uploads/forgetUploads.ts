import { UPLOAD_KEY_ENDING } from '@quiz/core/uploads/upload';
import type { Device } from '../device/types';

/** A school's pictures lie among the bank's figures, which all the device's users share, so they go at sign-out. */
export async function forgetUploads({ figures }: Device): Promise<void> {
  for (const key of await figures.keys()) if (key.includes(UPLOAD_KEY_ENDING)) await figures.remove(key);
}
