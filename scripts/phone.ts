import { networkInterfaces } from 'node:os';
import { expo } from './lib/expo';
import { buildAndServe } from './lib/serve';

function addressOnLocalNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new Error('This machine is on no network that a phone could reach. Connect it, or set HOST.');
  return found.address;
}

const address = process.env.HOST && process.env.HOST !== '0.0.0.0' ? process.env.HOST : addressOnLocalNetwork();

if (!process.env.EXPO_PUBLIC_API_URL) {
  process.env.HOST ||= address;
  process.env.PORT ||= '3000';
  process.env.EXPO_PUBLIC_API_URL = `http://${address}:${process.env.PORT}`;
  await buildAndServe(process.argv.slice(2));
  // The server has said why it could not start.
  if (process.exitCode) process.exit();
}

console.log(`The phone will use the server at ${process.env.EXPO_PUBLIC_API_URL}`);
await expo(['start', '--go'], { stdio: 'inherit', env: { REACT_NATIVE_PACKAGER_HOSTNAME: address } });
// Expo takes Ctrl-C as a key press, so the server never saw the signal.
process.kill(process.pid, 'SIGTERM');
