import { useState } from 'react';
import { usePastDoubleTap } from '../../hooks/usePastDoubleTap';
import { useServerAction } from '../../hooks/useServerAction';
import type { Failure } from '../../services/api/failure';

export type BookingStep = 'book' | 'cancel';

export interface Booker {
  take(step: BookingStep, id: string): void;
  /** The record whose request is under way, or was only just answered. */
  busyWith: string | null;
  /** The last step, once the server has accepted it. */
  done: BookingStep | null;
  failure: Failure | null;
}

/** Books and cancels for a whole page, since a refusal can take its row off the list. */
export function useBooker(path: '/sessions' | '/slots'): Booker {
  const [last, setLast] = useState<{ step: BookingStep; id: string } | null>(null);
  const { run, busy, failure } = useServerAction((api, request: { step: BookingStep; id: string }) => {
    setLast(request);
    return api.call('POST', `${path}/${request.id}/${request.step}`);
  });
  // A quick reply puts Cancel, or the next slot's Book, under the finger.
  const settled = usePastDoubleTap(last) && !busy;
  return {
    take: (step, id) => void run({ step, id }),
    busyWith: last && !settled ? last.id : null,
    done: !busy && !failure && last ? last.step : null,
    failure,
  };
}
