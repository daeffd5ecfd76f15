import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './paths';

export interface Finished {
  ok: boolean;
  /** Standard output and standard error, interleaved. */
  output: string;
}

/** For a tool that spends its time in Babel, whose short-lived trees would keep Node's default collector busy. */
export const ROOMY_HEAP = { NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}` };

/** Runs a program to its end. `env` adds to the current environment, and undefined removes a setting. */
export async function run(program: string, args: string[], options: SpawnOptions = {}): Promise<Finished> {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  return { ok: code === 0, output };
}

export async function runOrFail(program: string, args: string[], options?: SpawnOptions): Promise<string> {
  const { ok, output } = await run(program, args, options);
  if (!ok) throw new Error(`${[program, ...args].join(' ')} failed\n${output}`);
  return output;
}
