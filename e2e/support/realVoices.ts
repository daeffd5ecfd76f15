import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, expect, type Page } from '@playwright/test';
import { launchOptions, PHONE } from './browser';

/** Runs `work` in a Chromium that speaks through a private speech-dispatcher, whose sound goes nowhere. */
export async function withRealVoices(baseURL: string, work: (page: Page) => Promise<void>): Promise<void> {
  const home = await mkdtemp(join(tmpdir(), 'quiz-speech-'));
  const socket = join(home, 'socket');
  await writeFile(join(home, 'speechd.conf'), 'AudioOutputMethod "libao"\nAddModule "espeak-ng" "sd_espeak-ng" ""\n');
  await writeFile(join(home, '.libao'), 'default_driver=null\n');
  const env = { ...process.env, HOME: home, XDG_RUNTIME_DIR: home, SPEECHD_ADDRESS: `unix_socket:${socket}` };
  const flags = ['--run-single', '--timeout', '0', '--config-dir', home, '--socket-path', socket];
  const dispatcher = spawn('speech-dispatcher', flags, { env, stdio: 'ignore' });
  try {
    await expect.poll(() => existsSync(socket), 'speech-dispatcher is listening').toBe(true);
    const browser = await chromium.launch({ ...launchOptions('--enable-speech-dispatcher'), env });
    await work(await browser.newPage({ ...PHONE, baseURL })).finally(() => browser.close());
  } finally {
    dispatcher.kill();
    await rm(home, { recursive: true, force: true, maxRetries: 5 });
  }
}
