import { useState, type ReactNode } from 'react';
import type { DrivingSlot } from '@quiz/core/bookings/records';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useTranslation } from '../../hooks/useTranslation';
import { TimeRow } from './TimeRow';

/** The rest wait behind a link, so that the available slots stay near. */
const LATEST_PAST = 2;

interface Props {
  upcoming: readonly DrivingSlot[];
  past: readonly DrivingSlot[];
  renderCancel: (lesson: DrivingSlot) => ReactNode;
}

export function MyLessons({ upcoming, past, renderCancel }: Props): ReactNode {
  const t = useTranslation();
  const [allPast, setAllPast] = useState(false);
  return (
    <Section title={t('driving.mine')}>
      {upcoming.length === 0 ? <AppText>{t('driving.noneMine')}</AppText> : null}
      {[...upcoming, ...(allPast ? past : past.slice(0, LATEST_PAST))].map((lesson) => (
        <TimeRow
          key={lesson.id}
          of={lesson}
          withDay
          note={t('timetable.teacher', { name: lesson.teacherName })}
          edge={lesson.state === 'booked' ? 'success' : undefined}
          disabled={lesson.state !== 'booked'}
        >
          {lesson.state === 'booked' ? renderCancel(lesson) : null}
          {lesson.state === 'done' ? <Tag tone="neutral" label={t('driving.done')} /> : null}
          {lesson.state === 'cancelled' ? <Tag tone="warning" label={t('driving.cancelled')} /> : null}
        </TimeRow>
      ))}
      {past.length > LATEST_PAST ? (
        <Button
          look="link"
          label={t(allPast ? 'driving.fewPast' : 'driving.allPast')}
          onPress={() => setAllPast(!allPast)}
        />
      ) : null}
    </Section>
  );
}
