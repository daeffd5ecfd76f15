import type { ReactNode } from 'react';
import { Page } from '../../components/page/Page';
import { useTranslation } from '../../hooks/useTranslation';

export function SchoolScreen(): ReactNode {
  const t = useTranslation();
  return <Page title={t('tab.School')} />;
}
