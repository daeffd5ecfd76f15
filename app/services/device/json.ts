import type { RowStore } from './types';

/** Everything that the device keeps for one user lies under this prefix. */
export function userPrefix(userId: string): string {
  return `user/${userId}/`;
}

/** Null for a row that is absent or is no longer JSON. A read that fails still throws, so it never passes for empty. */
export function parseRow<Value>(text: string | null | undefined): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export async function readJson<Value>(rows: RowStore, key: string): Promise<Value | null> {
  return parseRow<Value>((await rows.read([key]))[0]);
}

export function writeJson(rows: RowStore, key: string, value: unknown): Promise<void> {
  return rows.write([[key, JSON.stringify(value)]]);
}
