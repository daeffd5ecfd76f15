import { buildStale, SERVER, TARGETS } from './build/targets';

await buildStale(process.argv.includes('server') ? [SERVER] : TARGETS);
