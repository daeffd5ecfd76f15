import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/page/Page';
import { SampleTag } from '../../components/SampleTag';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useCountedAttempts } from '../../hooks/useHistory';
import { useTranslation } from '../../hooks/useTranslation';
import { ErrorLineCard } from './ErrorLineCard';
import { TopicBars } from './TopicBars';

export function StatsScreen(): ReactNode {
  const t = useTranslation();
  const attempts = useCountedAttempts();
  const painted = useAfterPaint();
  return (
    <Page title={t('tab.Stats')}>
      {attempts.length === 0 ? (
        <EmptyState icon="analytics-outline" message={t('stats.none')} />
      ) : (
        <>
          <SampleTag />
          <ErrorLineCard attempts={attempts} />
          {painted ? <TopicBars attempts={attempts} /> : null}
        </>
      )}
    </Page>
  );
}
