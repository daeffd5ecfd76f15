import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/page/ListPage';
import { useCountedAttempts } from '../../hooks/useHistory';
import { useTranslation } from '../../hooks/useTranslation';
import { AttemptRow } from './AttemptRow';

export function AttemptsScreen(): ReactNode {
  const t = useTranslation();
  const attempts = useCountedAttempts();
  return (
    <ListPage
      title={t('attempts.title')}
      items={useMemo(() => [...attempts].reverse(), [attempts])}
      keyOf={({ id }) => id}
      renderItem={(attempt) => <AttemptRow attempt={attempt} />}
      empty={<EmptyState icon="clipboard-outline" message={t('attempts.none')} />}
    />
  );
}
