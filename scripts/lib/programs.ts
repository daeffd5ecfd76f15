import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findProgram(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));
}

export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? ['chromium', 'chromium-browser', 'google-chrome'].map(findProgram).find(Boolean);
}

/** Chromium without its window, which takes a third less work to drive. CHROMIUM_PATH wins here too. */
export function findHeadlessShell(): string | undefined {
  return process.env.CHROMIUM_PATH ?? findProgram('chromium-headless-shell');
}
