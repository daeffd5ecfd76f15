import { createHash } from 'node:crypto';
import { HASH_LENGTH } from '@quiz/core/bank/manifest';

const HASH_PATTERN = new RegExp(`^[0-9a-f]{${HASH_LENGTH}}$`);

export function contentHash(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}

export function isContentHash(value: unknown): value is string {
  return typeof value === 'string' && HASH_PATTERN.test(value);
}
