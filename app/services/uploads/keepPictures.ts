import type { Figures } from '../bank/Figures';

/** Fetches those that the device lacks, in order. Says whether it now holds them all. */
export async function keepPictures(figures: Figures, imageKeys: readonly string[]): Promise<boolean> {
  for (const imageKey of imageKeys) if (!(await figures.load(imageKey))) return false;
  return true;
}
