import { access, constants, mkdir } from 'node:fs/promises';
import { migrate } from './database/migrate';
import { openDatabase } from './database/open';
import type { Database } from './database/tables';
import type { Settings } from './settings';

/** What every route, job and command works with. */
export interface Context {
  /** SQLite has one connection: inside a transaction use its own handle, or the query waits for ever. */
  db: Database;
  settings: Settings;
  /** Epoch milliseconds. */
  now: () => number;
}

/** Opens and migrates the store. The caller ends with `context.db.destroy()`. */
export async function openContext(settings: Settings): Promise<Context> {
  await mkdir(settings.mediaDir, { recursive: true, mode: 0o700 });
  await access(settings.mediaDir, constants.W_OK);
  const db = await openDatabase(settings);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, settings, now: Date.now };
}

/** Gives each context its own lazily made value, such as a cache. */
export function perContext<Value>(create: (context: Context) => Value): (context: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return (context: Context): Value => {
    const value = values.get(context) ?? create(context);
    values.set(context, value);
    return value;
  };
}
