import type { ReactNode } from 'react';
import type { DrivingSlot } from '@quiz/core/bookings/records';
import { CANCELLATION_HOURS } from '@quiz/core/bookings/rules';
import { Confirmation } from '../../components/Confirmation';
import { useSchoolTime } from '../../hooks/useSchoolTime';
import { useTranslation } from '../../hooks/useTranslation';
import type { Booker, BookingStep } from './useBooker';

export interface LessonStep {
  step: BookingStep;
  slot: DrivingSlot;
}

/** Before a booking that cannot be cancelled, and before a cancellation. */
export function LessonConfirmation(props: LessonStep & { booker: Booker; onClose: () => void }): ReactNode {
  const { step, slot, booker, onClose } = props;
  const t = useTranslation();
  const when = useSchoolTime().dayAndTime(slot.startsAt);
  const onPress = (): void => {
    onClose();
    booker.take(step, slot.id);
  };
  return step === 'book' ? (
    <Confirmation
      icon="time-outline"
      title={t('driving.lateTitle')}
      message={t('driving.lateMessage', { when, hours: CANCELLATION_HOURS })}
      confirm={{ label: t('booking.book'), onPress }}
      onClose={onClose}
    />
  ) : (
    <Confirmation
      icon="car-outline"
      tone="danger"
      title={t('driving.cancelTitle')}
      message={t('driving.cancelMessage', { when })}
      confirm={{ label: t('driving.cancel'), onPress }}
      other={{ label: t('common.keep'), onPress: onClose }}
      onClose={onClose}
    />
  );
}
