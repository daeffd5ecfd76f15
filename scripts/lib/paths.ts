import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');
export const APP_DIR = join(ROOT, 'app');
export const WEB_DIR = join(APP_DIR, 'dist');
export const CLI_FILE = join(ROOT, 'server/dist/cli.js');
export const SAMPLE_BANK_DIR = join(ROOT, 'server/sample-bank');
/** Scratch space that is safe to delete at any time. */
export const CACHE_DIR = join(ROOT, '.cache');
