import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDesk } from '../../../context/DeskContext';

/** Leaves the runner when its quiz ends, whether here, by the timer or in another tab. */
export function useLeavingWhenOver(): void {
  const navigation = useNavigation();
  const { study } = useDesk();
  useFocusEffect(
    useCallback(() => {
      const quizId = study.store.getState().open?.id;
      const leaveIfOver = (): void => {
        const { open, finished } = study.store.getState();
        if (!navigation.isFocused() || (quizId && open?.id === quizId)) return;
        const attemptId = quizId ?? (finished?.timedOut ? finished.attempt.id : '');
        if (study.history.attempts.has(attemptId)) navigation.dispatch(StackActions.replace('Results', { attemptId }));
        else navigation.dispatch(StackActions.popToTop());
      };
      // At launch, the navigator takes no action until its own effects have run.
      const atLaunch = setTimeout(leaveIfOver);
      const stop = study.store.subscribe(leaveIfOver);
      return () => {
        clearTimeout(atLaunch);
        stop();
      };
    }, [study, navigation]),
  );
}
