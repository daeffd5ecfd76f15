import { millisecondsInHour } from 'date-fns/constants';

export const REMINDER_LEAD_MS = 24 * millisecondsInHour;

/** A student's seat at a theory session, or driving lesson. */
export interface Booking {
  kind: 'session' | 'slot';
  /** The session's or the slot's. */
  id: string;
  startsAt: string;
}

export type BookingEvent = 'booked' | 'cancelled' | 'cancelledBySchool' | 'moved' | 'reminder';

/** One entry of a student's inbox. */
export interface BookingNotice {
  id: string;
  event: BookingEvent;
  booking: Booking;
  createdAt: string;
  /** Dismissed, or overtaken by later news of the same booking. */
  read: boolean;
}

export function reminderTimeOf({ startsAt }: Booking): number {
  return Date.parse(startsAt) - REMINDER_LEAD_MS;
}

export function isDueSoon(booking: Booking, now: number): boolean {
  return reminderTimeOf(booking) <= now && now < Date.parse(booking.startsAt);
}

/** Leaves out the server's reminders: the app makes its own from the bookings, which works offline too. */
export function newsIn(inbox: readonly BookingNotice[], now: number): BookingNotice[] {
  return inbox.filter(
    ({ read, event, booking }) => !read && event !== 'reminder' && now < Date.parse(booking.startsAt),
  );
}
