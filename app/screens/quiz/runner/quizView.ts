import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { OpenQuiz } from '@quiz/core/quiz/openQuiz';
import type { Desk } from '../../../services/Desk';

/** The runner's hold on its quiz. Each part reads only the value that it draws, so a tap redraws little. */
export interface QuizView {
  desk: Desk;
  /** The open quiz. Before there is one, the likely next; after it, how it last stood while the runner slides away. */
  quiz(): OpenQuiz;
  confirming: StoreApi<boolean>;
  answer(given: boolean): void;
  step(by: 1 | -1): void;
  askToFinish(): void;
}

export function createQuizView(desk: Desk): QuizView {
  const { study, choices } = desk;
  const confirming = createStore<boolean>(() => false);
  let latest = study.store.getState().open ?? desk.quizFor(desk.nextSimulation());
  const quiz = (): OpenQuiz => (latest = study.store.getState().open ?? latest);
  return {
    desk,
    quiz,
    confirming,
    answer: (given) => study.answer(given, choices.store.getState().checkAtOnce),
    step: (by) => study.goTo(quiz().position + by),
    askToFinish: () => confirming.setState(true),
  };
}

export const QuizViewContext = createContext<QuizView | null>(null);

export function useQuizView(): QuizView {
  const view = use(QuizViewContext);
  if (!view) throw new Error('useQuizView is for the parts of the runner');
  return view;
}

export function useQuiz<Slice>(select: (quiz: OpenQuiz) => Slice): Slice {
  const view = useQuizView();
  return useStore(view.desk.study.store, () => select(view.quiz()));
}
