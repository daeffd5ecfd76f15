import type { ReactNode } from 'react';
import { LazySchoolAlerts } from './LazySchoolAlerts';
import { SchoolPage } from './SchoolPage';
import { SchoolTiles } from './SchoolTiles';

export function SchoolScreen(): ReactNode {
  return (
    <SchoolPage>
      <LazySchoolAlerts />
      <SchoolTiles routes={['ExamSheet', 'Lessons', 'TheorySessions', 'DrivingLessons', 'Slides', 'Video']} />
    </SchoolPage>
  );
}
