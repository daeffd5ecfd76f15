import type { ReactNode } from 'react';
import { Page } from '../../components/page/Page';
import { useTranslation } from '../../hooks/useTranslation';

export function StatsScreen(): ReactNode {
  const t = useTranslation();
  return <Page title={t('tab.Stats')} />;
}
