import { hash, randomBytes, randomInt } from 'node:crypto';

/** Leaves out characters that are read as one another: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V. */
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}

export function randomPassword(): string {
  return Array.from({ length: 4 }, () => randomCode(4).toLowerCase()).join('-');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
