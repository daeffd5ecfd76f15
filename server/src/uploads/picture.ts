import { MAX_UPLOAD_PIXELS } from '@quiz/core/uploads/upload';
import pLimit from 'p-limit';
import { Failure } from '../http/failure';

const LONGEST_SIDE = 1600;
/** JPEG, PNG and WebP, read as hex. No other decoder, such as SVG's, is ever given an upload. */
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** Decoding a large photo can take hundreds of megabytes. */
const oneAtATime = pLimit(1);

function notAPicture(): never {
  throw new Failure(415, 'not_a_picture', 'The file must be a whole JPEG, PNG or WebP picture');
}

/** Draws the picture again, upright and scaled down. Only pixels are carried over: no location, no other metadata. */
export async function redraw(upload: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(upload) || !SIGNATURES.test(upload.toString('hex', 0, 12))) notAPicture();
  const { default: sharp } = await import('sharp');
  const picture = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await picture.metadata().catch(notAPicture);
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new Failure(413, 'picture_too_large', `A picture can have at most ${MAX_UPLOAD_PIXELS} pixels`);
  }
  picture.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true }).webp();
  return oneAtATime(() => picture.toBuffer().catch(notAPicture));
}
