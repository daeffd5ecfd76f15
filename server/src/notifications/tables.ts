import type { Booking, BookingEvent } from '@quiz/core/notifications/notices';

export interface NotificationTables {
  notices: {
    id: string;
    studentId: string;
    event: BookingEvent;
    kind: Booking['kind'];
    bookingId: string;
    startsAt: number;
    createdAt: number;
    read: number;
  };
}
