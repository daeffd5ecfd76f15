import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { Question } from '@quiz/core/bank/question';
import { CARD_SIZE } from '@quiz/core/quiz/attempt';
import { countQuestions, drawSimulation } from '@quiz/core/quiz/draw';
import { useDesk, useEdition, useUser } from '../context/DeskContext';
import { READ_AHEAD_DELAY_MS } from './useReadyQuestions';
import { useQuizLanguage } from './useQuizLanguage';

/** Draws the next simulation and reads it from the device while the student is still looking at Home. */
export function useNextSimulation(): { size: number; take(): Question[] } {
  const desk = useDesk();
  const topics = useEdition().questions.topicsOf(useUser().category);
  const { needed } = useQuizLanguage();
  const drawn = useRef<Question[] | null>(null);
  useFocusEffect(
    useCallback(() => {
      const drawing = setTimeout(() => {
        drawn.current = drawSimulation(topics, Math.random);
        desk.readAhead(drawn.current, needed);
      }, READ_AHEAD_DELAY_MS);
      return () => {
        clearTimeout(drawing);
        drawn.current = null;
      };
    }, [desk, topics, needed]),
  );
  return {
    size: Math.min(CARD_SIZE, countQuestions(topics)),
    take: () => drawn.current ?? drawSimulation(topics, Math.random),
  };
}
