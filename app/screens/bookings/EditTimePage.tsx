import type { ReactNode } from 'react';
import { hasStarted } from '@quiz/core/bookings/rules';
import type { StoredTime } from '@quiz/core/bookings/timeForm';
import type { Booking } from '@quiz/core/notifications/notices';
import { AppText } from '../../components/AppText';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Page } from '../../components/page/Page';
import { Section } from '../../components/Section';
import { ServerDataState } from '../../components/ServerDataState';
import { useLeavingAction } from '../../hooks/useLeavingAction';
import { useNow } from '../../hooks/useNow';
import { useServerData } from '../../hooks/useServerData';
import { useTranslation } from '../../hooks/useTranslation';
import { useRouteParams } from '../../navigation/useRouteParams';
import { BookedStudent, type StudentBooking } from './BookedStudent';
import { TimeForm } from './TimeForm';
import { TimeRow } from './TimeRow';

interface Props<Item> {
  kind: Booking['kind'];
  noteOf: (record: Item) => string;
  bookingsOf: (record: Item) => StudentBooking[];
}

/** One session or slot for a teacher: who booked it, its form until it starts, and its removal. */
export function EditTimePage<Item extends StoredTime>({ kind, noteOf, bookingsOf }: Props<Item>): ReactNode {
  const t = useTranslation();
  const now = useNow();
  const { id } = useRouteParams<'EditSession' | 'EditSlot'>();
  const path = `/${kind}s/${encodeURIComponent(id)}`;
  const read = useServerData<Item>(path);
  const remove = useLeavingAction((api) => api.call('DELETE', path));
  const { data: record, offline } = read;
  const bookings = record ? bookingsOf(record) : [];
  return (
    <Page title={t(`timetable.${kind}.title`)}>
      <ServerDataState of={read} />
      {record ? (
        <>
          <TimeRow of={record} withDay note={noteOf(record)} />
          <Section title={t('timetable.bookedBy')}>
            {bookings.length === 0 ? <AppText>{t('timetable.nobody')}</AppText> : null}
            {bookings.map((booking) => (
              <BookedStudent key={booking.studentId} {...booking} offline={offline} />
            ))}
          </Section>
          {hasStarted(record.startsAt, now) || remove.done ? null : (
            <Section title={t('common.edit')}>
              <TimeForm {...{ kind, record, offline }} />
            </Section>
          )}
          <DestructiveButton
            icon="trash-outline"
            label={t('common.remove')}
            question={t(`timetable.${kind}.removeTitle`)}
            consequence={t('timetable.removeMessage')}
            disabled={offline}
            action={remove}
          />
        </>
      ) : null}
    </Page>
  );
}
