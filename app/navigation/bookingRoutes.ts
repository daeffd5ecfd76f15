import type { RouteEntry } from './types';

export type BookingParams = {
  TheorySessions: undefined;
  DrivingLessons: undefined;
  SessionList: undefined;
  SlotList: undefined;
};

export const BOOKING_ROUTES: RouteEntry[] = [];
