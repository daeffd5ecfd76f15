export const MAX_UPLOAD_BYTES = 20_000_000;
/** Room for a 64-megapixel phone camera. */
export const MAX_UPLOAD_PIXELS = 65_000_000;

/** Follows the content hash in an upload's key, so that it is never taken for one of the bank's figures. */
export const UPLOAD_KEY_ENDING = '-upload.webp';

export interface Upload {
  imageKey: string;
}
