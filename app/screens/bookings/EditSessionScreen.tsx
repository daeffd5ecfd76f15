import type { ReactNode } from 'react';
import type { TheorySession } from '@quiz/core/bookings/records';
import { useTranslation } from '../../hooks/useTranslation';
import { EditTimePage } from './EditTimePage';

export function EditSessionScreen(): ReactNode {
  const t = useTranslation();
  return (
    <EditTimePage<TheorySession>
      kind="session"
      noteOf={({ bookedBy, capacity }) => t('timetable.seatsBooked', { booked: bookedBy.length, capacity })}
      bookingsOf={(session) =>
        session.students.map(({ id, displayName }) => ({
          studentId: id,
          name: displayName,
          cancel: (api) => api.call('DELETE', `/sessions/${session.id}/seats/${id}`),
        }))
      }
    />
  );
}
