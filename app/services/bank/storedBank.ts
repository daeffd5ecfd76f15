import { HASH_LENGTH } from '@quiz/core/bank/manifest';
import type { Device } from '../device/types';

/** The manifest of the edition in use. Writing this row is what switches banks. */
export const LIVE_KEY = 'bank/live';
export const PART_PREFIX = 'bank/part/';

export function partKey(hash: string): string {
  return PART_PREFIX + hash;
}

export async function hashOfBytes(device: Device, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const leading = new Uint8Array(await device.sha256(bytes), 0, HASH_LENGTH / 2);
  return Array.from(leading, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function hashOfText(device: Device, text: string): Promise<string> {
  return hashOfBytes(device, new TextEncoder().encode(text));
}
