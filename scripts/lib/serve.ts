import { pathToFileURL } from 'node:url';
import { buildStale, TARGETS } from '../build/targets';
import { CLI_FILE } from './paths';

/** Builds what is stale and serves it from this process, so that a signal sent to npm reaches the server. */
export async function buildAndServe(args: string[]): Promise<void> {
  await buildStale(TARGETS);
  process.argv = [process.execPath, CLI_FILE, 'serve', ...args];
  await import(pathToFileURL(CLI_FILE).href);
}
