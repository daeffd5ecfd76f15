import { appendFileSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ROOT, SAMPLE_BANK_DIR } from '../scripts/lib/paths';
import { runOrFail } from '../scripts/lib/run';
import { goOffline, launchOptions, untilInstalled } from './support/browser';
import { test as base, expect } from './support/fixtures';
import { TestServer } from './support/server';

// These tests run on `npm pack`'s tarball, unpacked away from the checkout with only its declared dependencies.
const test = base.extend<{ unpacked: string }, { tarball: string }>({
  tarball: [
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'quiz-tarball-'));
      await runOrFail('npm', ['pack', '--ignore-scripts', '--pack-destination', folder]);
      await use(join(folder, readdirSync(folder)[0]));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  async unpacked({ tarball }, use) {
    const folder = mkdtempSync(join(tmpdir(), 'quiz-package-'));
    await runOrFail('tar', ['-xzf', tarball], { cwd: folder });
    for (const name of Object.keys(manifestOf(join(folder, 'package')).dependencies)) {
      const link = join(folder, 'node_modules', name);
      mkdirSync(dirname(link), { recursive: true });
      symlinkSync(join(ROOT, 'node_modules', name), link);
    }
    await use(join(folder, 'package'));
    rmSync(folder, { recursive: true });
  },
  async server({ unpacked }, use) {
    const command = join(unpacked, manifestOf(unpacked).bin['driving-theory-quiz']);
    const server = await TestServer.start(SAMPLE_BANK_DIR, command);
    await use(server);
    await server.dispose();
  },
});

// Only the whole browser can say whether an app is installable.
test.use({ launchOptions: launchOptions() });
test.describe.configure({ mode: 'default' });

const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const signInButton = (page) => page.getByRole('button', { name: 'Sign in' }).first();

test('the package serves the sample bank and an installable app that opens offline', async ({ page, student }) => {
  expect(await student.api.get('/bank')).toMatchObject({ sample: true });
  await page.goto('/');
  await expect(signInButton(page)).toBeVisible();

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every test's browser profile is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await goOffline(page);
  for (const path of ['/', '/app/any/screen']) {
    await page.goto(path);
    await expect(signInButton(page)).toBeVisible();
  }
  const [worker] = page.context().serviceWorkers();
  for (const scope of [page, worker])
    await expect(scope.evaluate("fetch('/health')")).rejects.toThrow('Failed to fetch');
  await expect(page.goto('/me'), 'the app does not stand in for the API').rejects.toThrow('DISCONNECTED');
});

test('a new version waits for the open page to close', async ({ page, context, unpacked }) => {
  await page.goto('/');
  await untilInstalled(page);
  await page.evaluate('window.neverReloaded = true; window.firstWorker = navigator.serviceWorker.controller; 0');

  const workerFile = join(unpacked, 'app/dist/sw.js');
  for (const extension of ['.br', '.gz']) rmSync(workerFile + extension);
  appendFileSync(workerFile, '\nself.version = 2;');
  const newWorker = context.waitForEvent('serviceworker');
  await page.evaluate('navigator.serviceWorker.ready.then((registration) => registration.update()).then(() => 0)');

  await expect.poll(() => page.evaluate('navigator.serviceWorker.ready.then(({ waiting }) => !!waiting)')).toBe(true);
  expect(await page.evaluate('neverReloaded && navigator.serviceWorker.controller === firstWorker')).toBe(true);

  await page.close();
  const worker = await newWorker;
  await expect.poll(() => worker.evaluate('[version, serviceWorker.state]')).toEqual([2, 'activated']);
});
