import { setImmediate as nextTurn } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

const MAX_BATCH_SIZE = 32;
const MAX_BATCHES_AT_ONCE = 3;

/**
 * Gathers calls that arrive together, so that they share their statements and their commit. A batch goes on filling
 * while it waits for those before it, so a busier server does less for each call. One batch starts in each turn of the
 * event loop, so a long queue does not hold up other requests.
 */
export function batched<Input, Output>(
  work: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const whenFree = pLimit(MAX_BATCHES_AT_ONCE);
  let lastTurn = Promise.resolve();
  let lastStarted: Promise<unknown> | undefined;
  async function run(start: () => void): Promise<void> {
    await (lastTurn = lastTurn.then(() => nextTurn()));
    start();
    await Promise.allSettled([lastStarted]);
  }
  const loader = new DataLoader((inputs: readonly Input[]) => (lastStarted = work(inputs)), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (start) => void whenFree(run, start),
  });
  return (input: Input): Promise<Output> => loader.load(input);
}
