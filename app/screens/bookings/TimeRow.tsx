import type { ComponentProps, ReactNode } from 'react';
import type { Timed } from '@quiz/core/bookings/records';
import { endOf } from '@quiz/core/bookings/rules';
import { Row } from '../../components/Row';
import { useSchoolTime } from '../../hooks/useSchoolTime';

interface Props extends Omit<ComponentProps<typeof Row>, 'title'> {
  of: Timed;
  /** For a row that stands under no day's heading. */
  withDay?: boolean;
}

/** A row whose title is a session's or slot's hours. */
export function TimeRow({ of, withDay, ...row }: Props): ReactNode {
  const { day, time } = useSchoolTime();
  const hours = `${time(of.startsAt)}–${time(endOf(of))}`;
  return <Row title={withDay ? `${day(of.startsAt)}\n${hours}` : hours} {...row} />;
}
