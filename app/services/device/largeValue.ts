import { parseRow, readJson, writeJson } from './json';
import type { Device, Row } from './types';

/** At three bytes a character, a piece stays under 500 kB. */
const PIECE_LENGTH = 160_000;

function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half a surrogate pair would not survive the phone's UTF-8 storage.
    const end = start + PIECE_LENGTH + ((text.codePointAt(start + PIECE_LENGTH - 1) ?? 0) > 0xffff ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

export async function readLarge<Value>({ rows }: Device, key: string): Promise<Value | null> {
  const pieces = await rows.read((await readJson<string[]>(rows, key)) ?? []);
  return pieces.includes(null) ? null : parseRow<Value>(pieces.join(''));
}

/** Stores JSON of any size. It goes live by one last write, so a kill leaves the old value whole. */
export async function writeLarge(device: Device, key: string, json: string): Promise<void> {
  const { rows } = device;
  const generation = device.newId();
  const pieces = cut(json).map((piece, n): Row => [`${key}#${generation}/${n}`, piece]);
  const replaced = (await readJson<string[]>(rows, key)) ?? [];
  await rows.write(pieces);
  await writeJson(
    rows,
    key,
    pieces.map(([pieceKey]) => pieceKey),
  );
  await rows.remove(replaced);
}
