const HEADER_BYTES = 8;

/** An MP4 is a row of boxes, each led by its size and type. In a cut-off download the last one overshoots. */
export function isWholeMp4(file: Buffer): boolean {
  const types = new Set<string>();
  let position = 0;
  while (position + HEADER_BYTES <= file.length) {
    let length = file.readUInt32BE(position) || file.length - position;
    // 0 meant that the box runs to the end of the file; 1, that a 64-bit size follows.
    if (length === 1 && position + 2 * HEADER_BYTES <= file.length) {
      length = Number(file.readBigUInt64BE(position + HEADER_BYTES));
    }
    types.add(file.toString('latin1', position + 4, position + HEADER_BYTES));
    if (length < HEADER_BYTES || !types.has('ftyp')) return false;
    position += length;
  }
  return position === file.length && types.has('moov') && types.has('mdat');
}
