import { useEffect, useState, type ReactNode } from 'react';
import { useShell } from '../context/ShellContext';
import { JoinScreen } from '../screens/account/JoinScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { ServerAddressScreen } from '../screens/account/ServerAddressScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { clearNotifications } from '../services/notifications/notifier';
import { forgetUploads } from '../services/uploads/forgetUploads';
import { RouteStack } from './RouteStack';
import type { RouteEntry } from './types';

const ROUTES: RouteEntry[] = [
  { name: 'SignIn', path: 'sign-in', screen: SignInScreen },
  { name: 'Join', path: 'join', screen: JoinScreen },
  { name: 'ResetPassword', path: 'new-password', screen: ResetPasswordScreen },
];
const SERVER_ROUTE: RouteEntry = { name: 'ServerAddress', path: 'server', screen: ServerAddressScreen };

export function SignedOutStack(): ReactNode {
  const shell = useShell();
  const [routes] = useState(() => {
    if (shell.builtInServer) return ROUTES;
    return shell.server ? [...ROUTES, SERVER_ROUTE] : [SERVER_ROUTE, ...ROUTES];
  });
  useEffect(() => {
    // Whichever way a sign-in ended, its reminders must not go on sounding, nor its school's pictures stay.
    clearNotifications();
    forgetUploads(shell.device).catch(() => undefined);
  }, [shell]);
  return <RouteStack routes={routes} />;
}
