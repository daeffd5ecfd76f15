import { globSync } from 'tinyglobby';
import { ROOT } from '../lib/paths';

const NOT_SOURCE = [
  '**/{node_modules,dist,testing}/**',
  'app/{generated,android,ios}/**',
  '**/*.test.{ts,tsx}',
  '**/*.tsbuildinfo',
];

/** The files that go into a build, as sorted paths from the repository's root. */
export function sourceFiles(patterns: string[]): string[] {
  return globSync(patterns, { cwd: ROOT, ignore: NOT_SOURCE }).sort();
}
