import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Question } from '@quiz/core/bank/question';
import { currentQuestionId } from '@quiz/core/quiz/openQuiz';
import { Card } from '../../../components/Card';
import { Toggle } from '../../../components/form/Toggle';
import { columnStyles } from '../../../components/page/PageFrame';
import { Explanation } from '../../../components/question/Explanation';
import { QuestionBody } from '../../../components/question/QuestionBody';
import { Statement } from '../../../components/question/Statement';
import { SampleTag } from '../../../components/SampleTag';
import { space } from '../../../constants/theme';
import { useEdition } from '../../../context/DeskContext';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { useSwipe } from '../../../hooks/useSwipe';
import { useTranslation } from '../../../hooks/useTranslation';
import { useWording } from '../../../hooks/useWording';
import { SaveNotice } from '../SaveNotice';
import { useQuiz, useQuizView } from './quizView';

/** The only part of the runner that scrolls, so a long question never moves the answers. */
export function QuestionPane(): ReactNode {
  const t = useTranslation();
  const view = useQuizView();
  const { study } = view.desk;
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(false);
  useEffect(
    () =>
      study.store.subscribe((now, before) => {
        if (!scrolled.current || now.open?.position === before.open?.position) return;
        scrolled.current = false;
        scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [study],
  );
  return (
    <View style={styles.pane} {...useSwipe(view.step)}>
      <ScrollView
        ref={scroller}
        onScroll={() => (scrolled.current = true)}
        scrollEventThrottle={100}
        contentContainerStyle={[columnStyles.column, styles.content]}
      >
        <SaveNotice />
        <Card role="group" aria-label={t('runner.question')}>
          <SampleTag />
          <CurrentQuestion />
        </Card>
        {view.quiz().limitMs === null ? <CheckSwitch /> : null}
      </ScrollView>
    </View>
  );
}

function CurrentQuestion(): ReactNode {
  const question = useEdition().questions.get(useQuiz(currentQuestionId));
  return question ? <ShownQuestion question={question} /> : <Statement wording={null} />;
}

function ShownQuestion({ question }: { question: Question }): ReactNode {
  const checked = useQuiz(({ checkedIds }) => checkedIds.includes(question.id));
  return (
    <>
      <QuestionBody imageKey={question.imageKey} wording={useWording(question)} smallFigure={useScreenSize().short} />
      {checked ? <Explanation key={question.id} question={question} /> : null}
    </>
  );
}

function CheckSwitch(): ReactNode {
  const t = useTranslation();
  const { choices } = useQuizView().desk;
  const value = useStore(choices.store, (state) => state.checkAtOnce);
  return <Toggle label={t('runner.check')} value={value} onChange={(checkAtOnce) => choices.change({ checkAtOnce })} />;
}

const styles = StyleSheet.create({ pane: { flex: 1 }, content: { paddingVertical: space.sm } });
