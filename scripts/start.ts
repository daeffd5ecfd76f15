import { buildAndServe } from './lib/serve';

await buildAndServe(process.argv.slice(2));
