import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;

/** Gathers the calls made in one turn of the event loop, so that they share their statements and their commit. */
export function batched<Input, Output>(
  work: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(work, { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate });
  return (input: Input): Promise<Output> => loader.load(input);
}
