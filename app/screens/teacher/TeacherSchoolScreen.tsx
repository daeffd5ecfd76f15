import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { BankNotice } from '../../components/BankNotice';
import { Page } from '../../components/page/Page';
import { useUser } from '../../context/DeskContext';
import { useTranslation } from '../../hooks/useTranslation';
import { SchoolTiles } from '../school/SchoolTiles';
import { InviteCodeCard } from './InviteCodeCard';

export function TeacherSchoolScreen(): ReactNode {
  const t = useTranslation();
  const { schoolName } = useUser();
  return (
    <Page title={t('tab.School')}>
      <AppText kind="section" level={2}>
        {schoolName}
      </AppText>
      <BankNotice />
      <SchoolTiles routes={['CardList', 'Lessons', 'Slides', 'SessionList', 'SlotList']} />
      <InviteCodeCard />
    </Page>
  );
}
