import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import {
  isDueSoon,
  newsIn,
  reminderTimeOf,
  type Booking,
  type BookingEvent,
  type BookingNotice,
} from '@quiz/core/notifications/notices';
import { useDesk } from '../context/DeskContext';
import { gateway } from '../services/notifications/gateway';
import { followPlan } from '../services/notifications/notifier';
import type { Message } from '../services/notifications/types';
import { useNow } from './useNow';
import { useSchoolTime } from './useSchoolTime';
import { useServerData } from './useServerData';
import { useTranslation } from './useTranslation';

const LOOK_EVERY_MS = 60_000;

export interface BookingAlerts {
  news: (BookingNotice & { message: Message })[];
  dueSoon: (Booking & { message: Message })[];
  offline: boolean;
}

/** Nothing pushes to the app, so while it is in view it looks for itself. */
function useLookingAgain(refetchInbox: () => void, refetchBookings: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const look = (): void => {
        if (AppState.currentState === 'background') return;
        refetchInbox();
        refetchBookings();
      };
      const looking = setInterval(look, LOOK_EVERY_MS);
      const stopListening = gateway.onReceive(look);
      return () => {
        clearInterval(looking);
        stopListening();
      };
    }, [refetchInbox, refetchBookings]),
  );
}

/** The student's unread news and imminent bookings. Also keeps the device's notifications in step with them. */
export function useBookingAlerts(): BookingAlerts {
  const t = useTranslation();
  const desk = useDesk();
  const now = useNow();
  const { dayAndTime } = useSchoolTime();
  const inbox = useServerData<BookingNotice[]>('/notifications');
  const { data: bookings, refetch } = useServerData<Booking[]>('/bookings');
  useLookingAgain(inbox.refetch, refetch);

  const describe = useCallback(
    (event: BookingEvent, { kind, startsAt }: Booking): Message => ({
      title: t(`notice.${kind}.${event}`),
      body: dayAndTime(startsAt),
    }),
    [t, dayAndTime],
  );
  const news = useMemo(
    () =>
      newsIn(inbox.data ?? [], now).map((notice) => ({ ...notice, message: describe(notice.event, notice.booking) })),
    [inbox.data, now, describe],
  );

  useEffect(() => {
    if (!bookings) return;
    const reminders = bookings.map((booking) => ({
      at: reminderTimeOf(booking),
      message: describe('reminder', booking),
    }));
    followPlan(desk, { channelName: t('notice.channel'), news, reminders });
  }, [desk, t, describe, news, bookings]);

  const dueSoon = (bookings ?? [])
    .filter((booking) => isDueSoon(booking, now))
    .map((booking) => ({ ...booking, message: describe('reminder', booking) }));
  return { news, dueSoon, offline: inbox.offline };
}
