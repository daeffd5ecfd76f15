import type { SpawnOptions } from 'node:child_process';
import { join } from 'node:path';
import { APP_DIR, ROOT } from './paths';
import { ROOMY_HEAP, runOrFail } from './run';

/** Runs Expo's command line, kept from contacting Expo's servers. */
export function expo(args: string[], options: SpawnOptions = {}): Promise<string> {
  return runOrFail(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: APP_DIR,
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...ROOMY_HEAP, ...options.env },
  });
}
