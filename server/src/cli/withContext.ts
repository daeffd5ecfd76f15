import { openContext, type Context } from '../context';
import { readSettings } from '../settings';

/** Opens the configured store for one command. A thrown error is printed as its message, with exit code 1. */
export async function withContext<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const context = await openContext(readSettings(process.env));
  try {
    return await work(context);
  } finally {
    await context.db.destroy();
  }
}
