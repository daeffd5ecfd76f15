import { BUILT_IN_SERVER } from '../config/server';
import { device } from './device/device';
import { Shell } from './Shell';

/** Starts the app's services on this phone or browser. */
export function launchShell(): Shell {
  const shell = new Shell(device, BUILT_IN_SERVER);
  void shell.launch();
  return shell;
}
