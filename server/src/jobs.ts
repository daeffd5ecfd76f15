import { perContext, type Context } from './context';
import { MINUTE_MS } from './durations';

type Job = () => Promise<void>;

const jobsOf = perContext((): Job[] => []);

/** Every server process runs the job, so it must claim its work in the database. */
export function everyMinute(context: Context, job: Job): void {
  jobsOf(context).push(job);
}

/** A job that fails stops no other. */
export async function runJobs(context: Context, onError: (error: unknown) => void): Promise<void> {
  for (const job of jobsOf(context)) await job().catch(onError);
}

/** Runs the jobs now and then each minute. The returned function stops them, after any run in progress. */
export function startJobs(context: Context, onError: (error: unknown) => void): () => Promise<void> {
  let running = runJobs(context, onError);
  const timer = setInterval(() => {
    running = running.then(() => runJobs(context, onError));
  }, MINUTE_MS);
  return (): Promise<void> => {
    clearInterval(timer);
    return running;
  };
}
