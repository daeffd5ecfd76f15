import { build } from 'esbuild';
import manifest from '../../package.json';
import { CLI_FILE, ROOT } from '../lib/paths';

/** The bundle is an ES module, and the CommonJS packages inside it expect these names. */
const PREAMBLE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url), __dirname = import.meta.dirname, __filename = import.meta.filename;`;

export async function buildServer(): Promise<void> {
  await build({
    stdin: { contents: "import './server/src/cli.ts';", resolveDir: ROOT },
    absWorkingDir: ROOT,
    outfile: CLI_FILE,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    banner: { js: PREAMBLE },
    // The root's dependencies are the native modules, which npm installs for each machine.
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}
