import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { lazily } from '../components/lazily';
import { useDesk } from '../context/DeskContext';
import { useUpkeep } from '../hooks/useUpkeep';
import { BankDownloadScreen } from '../screens/account/BankDownloadScreen';
import { AttemptsScreen } from '../screens/quiz/AttemptsScreen';
import { ResultsScreen } from '../screens/quiz/ResultsScreen';
import { RunnerScreen } from '../screens/quiz/RunnerScreen';
import { SubjectsScreen } from '../screens/quiz/SubjectsScreen';
import { BOOKING_ROUTES } from './bookingRoutes';
import { CONTENT_ROUTES } from './contentRoutes';
import { HomeTabs, TABS } from './HomeTabs';
import { RouteStack } from './RouteStack';
import { SHEET_ROUTES } from './sheetRoutes';
import type { RouteEntry } from './types';

const ROUTES: RouteEntry[] = [
  { name: 'Home', path: '', screen: HomeTabs },
  { name: 'Subjects', path: 'subjects', screen: SubjectsScreen, only: 'student' },
  { name: 'Runner', path: 'runner', screen: RunnerScreen, only: 'student' },
  { name: 'Results', path: 'attempts/:attemptId', screen: ResultsScreen, only: 'student' },
  { name: 'Attempts', path: 'attempts', screen: AttemptsScreen, only: 'student' },
  {
    name: 'ChangePassword',
    path: 'password',
    screen: lazily(async () => (await import('../screens/account/ChangePasswordScreen')).ChangePasswordScreen),
  },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    screen: lazily(async () => (await import('../screens/account/DeleteAccountScreen')).DeleteAccountScreen),
    only: 'student',
  },
  ...SHEET_ROUTES,
  ...CONTENT_ROUTES,
  ...BOOKING_ROUTES,
];

export function SignedInStack(): ReactNode {
  const desk = useDesk();
  const role = useStore(desk.user, (user) => user.role);
  const hasBank = useStore(desk.bank.store, ({ edition }) => edition !== null);
  const routes = useMemo(() => ROUTES.filter(({ only = role }) => only === role), [role]);
  const tabNames = useMemo(() => TABS[role].map(({ name }) => name), [role]);
  useUpkeep();
  return hasBank ? <RouteStack routes={routes} tabNames={tabNames} /> : <BankDownloadScreen />;
}
