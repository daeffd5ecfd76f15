import { useEffect } from 'react';
import type { Question } from '@quiz/core/bank/question';
import { useDesk } from '../context/DeskContext';
import { useQuizLanguage } from './useQuizLanguage';

/** Lets the screen that asks be drawn first. */
export const READ_AHEAD_DELAY_MS = 100;

/** Keeps these questions read ahead in the chosen language. */
export function useReadyQuestions(questions: readonly Question[]): void {
  const desk = useDesk();
  const { needed } = useQuizLanguage();
  useEffect(() => {
    const reading = setTimeout(() => void desk.readAhead(questions, needed), READ_AHEAD_DELAY_MS);
    return () => clearTimeout(reading);
  }, [desk, questions, needed]);
}
