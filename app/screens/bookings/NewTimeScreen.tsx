import type { ReactNode } from 'react';
import type { Booking } from '@quiz/core/notifications/notices';
import { FailureNotice } from '../../components/FailureNotice';
import { Page } from '../../components/page/Page';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { TimeForm } from './TimeForm';

function NewTimeScreen({ kind }: { kind: Booking['kind'] }): ReactNode {
  const t = useTranslation();
  const offline = !useOnline();
  return (
    <Page title={t(`timetable.${kind}.new`)}>
      {offline ? <FailureNotice failure={{ kind: 'unreachable' }} /> : null}
      <TimeForm kind={kind} offline={offline} />
    </Page>
  );
}

export const NewSessionScreen = (): ReactNode => <NewTimeScreen kind="session" />;
export const NewSlotScreen = (): ReactNode => <NewTimeScreen kind="slot" />;
