import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/page/Page';
import { useUser } from '../../context/DeskContext';
import { useTranslation } from '../../hooks/useTranslation';
import { LazySchoolAlerts } from './LazySchoolAlerts';
import { SchoolTiles } from './SchoolTiles';

export function SchoolScreen(): ReactNode {
  const t = useTranslation();
  const { schoolName } = useUser();
  return (
    <Page title={t('tab.School')}>
      <AppText kind="section" level={2}>
        {schoolName}
      </AppText>
      <LazySchoolAlerts />
      <SchoolTiles routes={['ExamSheet', 'Lessons', 'TheorySessions', 'DrivingLessons', 'Slides', 'Video']} />
    </Page>
  );
}
