import type { ComponentType } from 'react';
import { lazily } from '../components/lazily';
import type * as Screens from '../screens/bookings/screens';
import type { RouteEntry } from './types';

export type BookingParams = {
  TheorySessions: undefined;
  DrivingLessons: undefined;
  SessionList: undefined;
  NewSession: undefined;
  EditSession: { id: string };
  SlotList: undefined;
  NewSlot: undefined;
  EditSlot: { id: string };
};

function load(name: keyof typeof Screens): ComponentType {
  return lazily(async () => (await import('../screens/bookings/screens'))[name]);
}

export const BOOKING_ROUTES: RouteEntry[] = [
  { name: 'TheorySessions', path: 'theory', screen: load('TheoryBookingScreen'), only: 'student' },
  { name: 'DrivingLessons', path: 'driving', screen: load('DrivingLessonsScreen'), only: 'student' },
  { name: 'SessionList', path: 'sessions', screen: load('SessionListScreen'), only: 'teacher' },
  { name: 'NewSession', path: 'sessions/new', screen: load('NewSessionScreen'), only: 'teacher' },
  { name: 'EditSession', path: 'sessions/:id', screen: load('EditSessionScreen'), only: 'teacher' },
  { name: 'SlotList', path: 'slots', screen: load('SlotListScreen'), only: 'teacher' },
  { name: 'NewSlot', path: 'slots/new', screen: load('NewSlotScreen'), only: 'teacher' },
  { name: 'EditSlot', path: 'slots/:id', screen: load('EditSlotScreen'), only: 'teacher' },
];
