import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { countBlanks } from '@quiz/core/quiz/openQuiz';
import { Confirmation } from '../../../components/Confirmation';
import { useTranslation } from '../../../hooks/useTranslation';
import { useQuizView } from './quizView';

export function FinishConfirmation(): ReactNode {
  const t = useTranslation();
  const { desk, confirming, quiz } = useQuizView();
  const stillOpen = useStore(desk.study.store, ({ open }) => open !== null);
  if (!useStore(confirming) || !stillOpen) return null;
  const blanks = countBlanks(quiz());
  return (
    <Confirmation
      tone={blanks > 0 ? 'primary' : 'success'}
      icon="flag-outline"
      title={t('finish.title')}
      message={blanks > 0 ? t('finish.blanks', { count: blanks }) : t('finish.allAnswered')}
      confirm={{ label: t('runner.finish'), onPress: () => desk.study.finish() }}
      onClose={() => confirming.setState(false)}
    />
  );
}
