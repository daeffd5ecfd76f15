import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { OpenQuiz } from '@quiz/core/quiz/openQuiz';
import { PageFrame } from '../../components/page/PageFrame';
import { useDesk, useEdition } from '../../context/DeskContext';
import { useKeys } from '../../hooks/useKeys';
import { useReadyQuestions } from '../../hooks/useReadyQuestions';
import { useTranslation } from '../../hooks/useTranslation';
import { AnswerCards } from './runner/AnswerCards';
import { FinishConfirmation } from './runner/FinishConfirmation';
import { Paging } from './runner/Paging';
import { PositionBar } from './runner/PositionBar';
import { QuestionPane } from './runner/QuestionPane';
import { createQuizView, QuizViewContext } from './runner/quizView';
import { TimerBadge } from './runner/TimerBadge';

/** Shows the quiz that is open, and leaves when it ends, whether here, by the timer or in another tab. */
export function RunnerScreen(): ReactNode {
  const navigation = useNavigation();
  const { study } = useDesk();
  const [quiz] = useState(() => study.store.getState().open);
  useEffect(() => {
    let left = false;
    const leaveIfOver = (): void => {
      const { open, finished } = study.store.getState();
      if (left || (quiz && open?.id === quiz.id)) return;
      left = true;
      const attemptId = quiz?.id ?? (finished?.timedOut ? finished.attempt.id : '');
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
  }, [study, quiz, navigation]);
  return quiz ? <Runner quiz={quiz} /> : null;
}

function Runner({ quiz }: { quiz: OpenQuiz }): ReactNode {
  const t = useTranslation();
  const desk = useDesk();
  const { questions } = useEdition();
  const [view] = useState(() => createQuizView(desk, quiz));
  useReadyQuestions(useMemo(() => quiz.questionIds.flatMap((id) => questions.get(id) ?? []), [quiz, questions]));
  const answerTrue = (): void => view.answer(true);
  useKeys({
    // True, vero or vrai, wahr.
    t: answerTrue,
    v: answerTrue,
    w: answerTrue,
    f: () => view.answer(false),
    arrowright: () => view.step(1),
    arrowleft: () => view.step(-1),
  });
  return (
    <QuizViewContext value={view}>
      <PageFrame
        title={t(`mode.${quiz.mode}`)}
        bandRight={quiz.limitMs === null ? null : <TimerBadge />}
        footer={
          <>
            <AnswerCards />
            <Paging />
          </>
        }
      >
        <PositionBar />
        <QuestionPane />
      </PageFrame>
      <FinishConfirmation />
    </QuizViewContext>
  );
}
