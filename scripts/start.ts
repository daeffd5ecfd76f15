import { pathToFileURL } from 'node:url';
import { buildStale, TARGETS } from './build/targets';
import { CLI_FILE } from './lib/paths';

await buildStale(TARGETS);

// Served from this process, so that a signal sent to npm reaches the server.
process.argv = [process.execPath, CLI_FILE, 'serve', ...process.argv.slice(2)];
await import(pathToFileURL(CLI_FILE).href);
