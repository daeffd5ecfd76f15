import sharp from 'sharp';
import type { Upload } from '@quiz/core/uploads/upload';
import type { Account } from './api';

/** A JPEG of one colour. */
export function photo(background: string, width = 800, height = 600): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(url: string, { token }: Account, background: string): Promise<string> {
  const reply = await fetch(`${url}/uploads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg' },
    body: Uint8Array.from(await photo(background)),
  });
  return ((await reply.json()) as Upload).imageKey;
}
