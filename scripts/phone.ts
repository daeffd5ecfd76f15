import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildStale, TARGETS } from './build/targets';
import { expo } from './lib/expo';
import { CLI_FILE } from './lib/paths';

function addressOnLocalNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new Error('This machine is on no network that a phone could reach. Connect it, or set HOST.');
  return found.address;
}

/** Serves until this process ends, and gives the server's URL once it listens. */
async function serveOn(host: string): Promise<string> {
  await buildStale(TARGETS);
  const server = spawn(process.execPath, [CLI_FILE, 'serve', ...process.argv.slice(2)], {
    env: { ...process.env, HOST: host },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => server.kill());
  return new Promise((resolve, reject) => {
    server.on('close', () => reject(new Error('The server did not start.')));
    server.stdout.setEncoding('utf8').on('data', (text: string) => {
      process.stdout.write(text);
      const [url] = /http:\/\/\S+/.exec(text) ?? [];
      if (url) resolve(url);
    });
  });
}

const host = process.env.HOST && process.env.HOST !== '0.0.0.0' ? process.env.HOST : addressOnLocalNetwork();
const serverUrl = process.env.EXPO_PUBLIC_API_URL || (await serveOn(host));

console.log(`The phone will use the server at ${serverUrl}`);
await expo(['start', '--go'], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
// Expo takes Ctrl-C as a key press, so the server never sees the signal.
process.exit();
