import { setImmediate as nextTurn } from 'node:timers/promises';
import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 32;

/**
 * Gathers calls that arrive together, so that they share their statements and their commit. One batch starts in each
 * turn of the event loop, so a long queue does not hold up other requests.
 */
export function batched<Input, Output>(
  work: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  let lastTurn = Promise.resolve();
  function batchScheduleFn(start: () => void): void {
    lastTurn = lastTurn.then(() => nextTurn()).then(start);
  }
  const loader = new DataLoader(work, { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn });
  return (input: Input): Promise<Output> => loader.load(input);
}
