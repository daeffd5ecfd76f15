import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useDesk } from '../../context/DeskContext';
import { useTranslation } from '../../hooks/useTranslation';

export function SaveNotice(): ReactNode {
  const t = useTranslation();
  const { study } = useDesk();
  if (!useStore(study.store, (state) => state.saveFailed)) return null;
  const action = { label: t('common.retry'), onPress: () => void study.save() };
  return <Notice tone="danger" title={t('save.failed')} detail={t('save.advice')} action={action} />;
}
