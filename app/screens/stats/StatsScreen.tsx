import { memo, type ReactNode } from 'react';
import { AfterPaint } from '../../components/AfterPaint';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/page/Page';
import { SampleTag } from '../../components/SampleTag';
import { useCountedAttempts } from '../../hooks/useHistory';
import { useTranslation } from '../../hooks/useTranslation';
import { useWantedOrIdle } from '../../hooks/useWantedOrIdle';
import { ErrorLineCard } from './ErrorLineCard';
import { TopicBars } from './TopicBars';

/** Home mounts this ahead, unseen, and it is then built in the background. */
export function StatsScreen(): ReactNode {
  return useWantedOrIdle() ? <Stats /> : null;
}

const Stats = memo(function Stats(): ReactNode {
  const t = useTranslation();
  const attempts = useCountedAttempts();
  return (
    <Page title={t('tab.Stats')}>
      {attempts.length === 0 ? (
        <EmptyState icon="analytics-outline" message={t('stats.none')} />
      ) : (
        <>
          <SampleTag />
          <ErrorLineCard attempts={attempts} />
          <AfterPaint>
            <TopicBars attempts={attempts} />
          </AfterPaint>
        </>
      )}
    </Page>
  );
});
