import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { CardPlan } from '@quiz/core/quiz/openQuiz';
import { useDesk } from '../context/DeskContext';
import { useQuizLanguage } from './useQuizLanguage';
import { READ_AHEAD_DELAY_MS } from './useReadyQuestions';

/** While the student looks at Home, draws the next simulation, reads it from the device and builds the runner unseen. */
export function useNextSimulation(): () => CardPlan {
  const desk = useDesk();
  const navigation = useNavigation();
  const { needed } = useQuizLanguage();
  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      const preparing = setTimeout(async () => {
        await desk.readAhead(desk.nextSimulation().questions.slice(0, 1), needed);
        if (wanted) navigation.preload('Runner');
      }, READ_AHEAD_DELAY_MS);
      return () => {
        wanted = false;
        clearTimeout(preparing);
      };
    }, [desk, navigation, needed]),
  );
  return () => desk.nextSimulation();
}
