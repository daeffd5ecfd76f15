import { createHash } from 'node:crypto';
import { HASH_LENGTH } from '@quiz/core/bank/manifest';

export function contentHash(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}
