import { fileURLToPath } from 'node:url';

// This file is two folders below server/ as source, and one below it inside the bundle in dist/.
const SERVER_FOLDER = new URL(import.meta.url.endsWith('.ts') ? '../../' : '../', import.meta.url);

export const SAMPLE_BANK_DIR = fileURLToPath(new URL('sample-bank', SERVER_FOLDER));
