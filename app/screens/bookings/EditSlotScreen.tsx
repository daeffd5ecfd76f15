import type { ReactNode } from 'react';
import type { DrivingSlot } from '@quiz/core/bookings/records';
import { useTranslation } from '../../hooks/useTranslation';
import { EditTimePage } from './EditTimePage';

export function EditSlotScreen(): ReactNode {
  const t = useTranslation();
  return (
    <EditTimePage<DrivingSlot>
      kind="slot"
      noteOf={({ teacherName }) => t('timetable.teacher', { name: teacherName })}
      bookingsOf={({ id, studentId, studentName }) =>
        studentId && studentName
          ? [{ studentId, name: studentName, cancel: (api) => api.call('POST', `/slots/${id}/cancel`) }]
          : []
      }
    />
  );
}
