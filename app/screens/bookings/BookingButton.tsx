import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useSchoolTime } from '../../hooks/useSchoolTime';
import { useTranslation } from '../../hooks/useTranslation';
import type { Booker, BookingStep } from './useBooker';

interface Props {
  step: BookingStep;
  of: { id: string; startsAt: string };
  booker: Booker;
  disabled: boolean;
  /** Asks before taking the step. */
  onPress?: () => void;
}

export function BookingButton({ step, of, booker, disabled, onPress }: Props): ReactNode {
  const t = useTranslation();
  const { dayAndTime } = useSchoolTime();
  const busy = booker.busyWith === of.id;
  return (
    <Button
      small
      look={step === 'book' && !disabled ? 'main' : 'quiet'}
      label={t(`booking.${step}`)}
      spokenLabel={t(`booking.${step}At`, { when: dayAndTime(of.startsAt) })}
      busy={busy}
      disabled={disabled || (booker.busyWith !== null && !busy)}
      onPress={onPress ?? (() => booker.take(step, of.id))}
    />
  );
}
