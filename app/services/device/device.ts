import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { figures } from './figures';
import { rows } from './rows';
import { secret } from './secret';
import type { Device } from './types';

export const device: Device = {
  rows,
  figures,
  secret,
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  newId: () => randomUUID(),
  now: () => Date.now(),
  steadyNow: () => performance.now(),
};
