import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE_DIR, CLI_FILE, ROOT, WEB_DIR } from '../lib/paths';
import { sourceFiles } from './sources';

export interface Target {
  name: string;
  inputs: string[];
  output: string;
  build(): Promise<void>;
}

const SHARED_INPUTS = ['core/src/**', 'scripts/{build,lib}/**', 'package.json', 'package-lock.json'];

// The builders load on demand: their tools take longer to import than a start with nothing to build.
export const SERVER: Target = {
  name: 'server',
  inputs: ['server/src/**', ...SHARED_INPUTS],
  output: CLI_FILE,
  build: async () => (await import('./server')).buildServer(),
};
export const WEB_APP: Target = {
  name: 'web app',
  inputs: ['app/**', ...SHARED_INPUTS],
  output: WEB_DIR,
  build: async () => (await import('./web')).buildWebApp(),
};
export const TARGETS = [SERVER, WEB_APP];

/** By content, since a checkout changes a file's time without changing the file. */
function fingerprint(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const file of sourceFiles(patterns)) hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** Builds each target whose inputs changed since it was last built. */
export async function buildStale(targets: Target[], stampDir = CACHE_DIR): Promise<void> {
  mkdirSync(stampDir, { recursive: true });
  for (const target of targets) {
    const stamp = join(stampDir, `${target.name}.inputs`);
    const inputs = fingerprint(target.inputs);
    if (existsSync(target.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) continue;

    console.error(`Building the ${target.name}…`);
    rmSync(stamp, { force: true });
    await target.build();
    writeFileSync(stamp, inputs);
  }
}
