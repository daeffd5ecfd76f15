import { useMemo } from 'react';
import type { AttemptSummary, History } from '@quiz/core/history/History';
import { countedAttempts } from '@quiz/core/history/stats';
import { useDesk, useEdition } from '../context/DeskContext';
import { useStoreInView } from './useStoreInView';

/** The student's history, in a wrapper that is new whenever the history has changed. */
export function useHistory(): { history: History } {
  const { study } = useDesk();
  const revision = useStoreInView(study.store, (state) => state.revision);
  return useMemo(() => ({ history: study.history, revision }), [study, revision]);
}

/** The attempts that count under the bank in use, oldest first. */
export function useCountedAttempts(): AttemptSummary[] {
  const current = useHistory();
  const { sample } = useEdition().manifest;
  return useMemo(() => countedAttempts(current.history.attempts.values(), sample), [current, sample]);
}
