import { HASH_LENGTH, hashOfImageKey, type FigurePack, type FigureRef } from '@quiz/core/bank/manifest';
import { contentHash } from '../../media/contentHash';
import { MAX_PACK_BYTES } from '../limits';

const HASH_BITS = HASH_LENGTH * 4;

/**
 * Halves the figures on successive bits of their keys until each half is small enough. A figure's pack then depends on
 * its key alone, so a changed figure leaves the other packs as they were.
 */
export function packFigures(figures: readonly FigureRef[], bit: number = 0): FigurePack[] {
  if (figures.length === 0) return [];
  const bytes = figures.reduce((sum, [, size]) => sum + size, 0);
  if (bytes <= MAX_PACK_BYTES || figures.length === 1 || bit === HASH_BITS) {
    const sorted = figures.toSorted(([a], [b]) => (a < b ? -1 : 1));
    return [{ hash: contentHash(sorted.map(([key]) => key).join()), figures: sorted }];
  }
  const bitOf = ([key]: FigureRef): bigint => (BigInt(`0x${hashOfImageKey(key)}`) >> BigInt(bit)) & 1n;
  const halves = [0n, 1n].map((value) => figures.filter((figure) => bitOf(figure) === value));
  return halves.flatMap((half) => packFigures(half, bit + 1));
}
