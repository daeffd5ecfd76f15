import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Role } from '@quiz/core/accounts/user';
import type { BookingParams } from './bookingRoutes';
import type { ContentParams } from './contentRoutes';
import type { SheetParams } from './sheetRoutes';

export type TabParams = Record<'Quiz' | 'Stats' | 'Students' | 'Sheets' | 'School' | 'Profile', undefined>;

/** On the web, params are part of the address, so they are strings. */
export type RouteParams = {
  ServerAddress: undefined;
  SignIn: undefined;
  Join: undefined;
  ResetPassword: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  Subjects: undefined;
  Runner: undefined;
  Results: { attemptId: string };
  Attempts: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
} & SheetParams &
  ContentParams &
  BookingParams;

export interface RouteEntry {
  name: keyof RouteParams;
  /** The web address under /app/, with `:name` for a param. */
  path: string;
  screen: ComponentType;
  /** Left out, every user has the screen. */
  only?: Role;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the way React Navigation takes an app's route list
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
