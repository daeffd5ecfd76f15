import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sourceFiles } from './sources';
import { buildStale, WEB_APP } from './targets';

function scratchTarget() {
  const folder = mkdtempSync(join(tmpdir(), 'quiz-build-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [input, output] = [join(folder, 'input.ts'), join(folder, 'output.js')];
  writeFileSync(input, 'one');
  const build = vi.fn(async () => writeFileSync(output, 'built'));
  return { input, output, build, run: () => buildStale([{ name: 'scratch', inputs: [input], output, build }], folder) };
}

test('builds again only when an input changes or the output is gone', async () => {
  const { input, output, build, run } = scratchTarget();
  await run();
  writeFileSync(input, 'one');
  await run();
  expect(build).toHaveBeenCalledTimes(1);

  writeFileSync(input, 'two');
  await run();
  expect(build).toHaveBeenCalledTimes(2);

  rmSync(output);
  await run();
  expect(build).toHaveBeenCalledTimes(3);
});

test('a failed build is not taken for a good one when the change is undone', async () => {
  const { input, build, run } = scratchTarget();
  await run();
  writeFileSync(input, 'broken');
  build.mockRejectedValueOnce(new Error('syntax error'));
  await expect(run()).rejects.toThrow('syntax error');
  writeFileSync(input, 'one');
  await run();
  expect(build).toHaveBeenCalledTimes(3);
});

test("the web app's inputs include core, and neither tests nor its own output", () => {
  const inputs = sourceFiles(WEB_APP.inputs);
  expect(inputs).toEqual(expect.arrayContaining(['app/app.json', 'app/public/index.html', 'core/src/languages.ts']));
  expect(inputs.filter((file) => /\.test\.|\/(dist|generated|node_modules)\//.test(file))).toEqual([]);
});
