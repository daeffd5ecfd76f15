import { useEffect, useState } from 'react';
import type { Attempt } from '@quiz/core/quiz/attempt';
import { useDesk } from '../context/DeskContext';

/** A finished attempt: undefined while it is read, null if this device does not have it. */
export function useAttempt(id: string): Attempt | null | undefined {
  const { study } = useDesk();
  const [read, setRead] = useState<{ id: string; attempt: Attempt | null } | null>(() => {
    const attempt = study.store.getState().finished?.attempt;
    return attempt?.id === id ? { id, attempt } : null;
  });
  const settled = read?.id === id;
  useEffect(() => {
    if (settled) return;
    study.journal.readAttempts([id]).then(
      ([attempt = null]) => setRead({ id, attempt }),
      () => setRead({ id, attempt: null }),
    );
  }, [study, id, settled]);
  return settled ? read.attempt : undefined;
}
