import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { countBlanks } from '@quiz/core/quiz/openQuiz';
import { Confirmation } from '../../../components/Confirmation';
import { useAfterPaint } from '../../../hooks/useAfterPaint';
import { useTranslation } from '../../../hooks/useTranslation';
import { useQuizView } from './quizView';

export function FinishConfirmation(): ReactNode {
  const { desk, confirming } = useQuizView();
  const asked = useStore(confirming);
  // Not read before it is asked, so that starting a quiz does not redraw this.
  return useStore(desk.study.store, ({ open }) => asked && open !== null) ? <FinishDialog /> : null;
}

function FinishDialog(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { desk, confirming, quiz } = useQuizView();
  const painted = useAfterPaint();
  useEffect(() => {
    if (painted) navigation.preload('Results', { attemptId: quiz().id });
  }, [painted, navigation, quiz]);
  const blanks = countBlanks(quiz());
  return (
    <Confirmation
      tone={blanks > 0 ? 'primary' : 'success'}
      icon="flag-outline"
      title={t('finish.title')}
      message={blanks > 0 ? t('finish.blanks', { count: blanks }) : t('finish.allAnswered')}
      confirm={{ label: t('runner.finish'), eager: true, onPress: () => desk.study.finish() }}
      onClose={() => confirming.setState(false)}
    />
  );
}
