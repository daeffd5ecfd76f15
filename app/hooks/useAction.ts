import { useRef, useState } from 'react';
import { failureOf, type Failure } from '../services/api/failure';

export interface Action<Input> {
  /** Never throws, and does nothing while the last run is under way. Says whether it worked. */
  run(input: Input): Promise<boolean>;
  busy: boolean;
  failure: Failure | null;
}

/** Work that a tap starts and that may fail. */
export function useAction<Input = void>(work: (input: Input) => Promise<unknown>): Action<Input> {
  const [state, setState] = useState<Omit<Action<Input>, 'run'>>({ busy: false, failure: null });
  const running = useRef(false);

  async function run(input: Input): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, failure: null });
    const failure = await work(input).then(() => null, failureOf);
    running.current = false;
    setState({ busy: false, failure });
    return failure === null;
  }

  return { ...state, run };
}
