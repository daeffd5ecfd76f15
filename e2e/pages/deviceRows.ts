import type { Page } from '@playwright/test';

/** The rows that the app has stored in the browser, for keys that contain `part`. */
export function readRows(page: Page, part: string): Promise<[key: string, value: string][]> {
  return page.evaluate(
    (wanted) =>
      new Promise<[string, string][]>((resolve) => {
        const opening = indexedDB.open('driving-theory-quiz');
        opening.onsuccess = (): void => {
          const reading = opening.result.transaction('rows');
          const [keys, values] = [reading.objectStore('rows').getAllKeys(), reading.objectStore('rows').getAll()];
          reading.oncomplete = (): void => {
            opening.result.close();
            const rows = keys.result.map((key, n): [string, string] => [String(key), values.result[n]]);
            resolve(rows.filter(([key]) => key.includes(wanted)));
          };
        };
      }),
    part,
  );
}

/** The reply to a read as the app would show it offline, or null. */
export async function readCopy(page: Page, path: string): Promise<unknown> {
  const rows = new Map(await readRows(page, `/copy${path}`));
  const pieceKeys: string[] = JSON.parse([...rows].find(([key]) => !key.includes('#'))?.[1] ?? '[]');
  return JSON.parse(pieceKeys.map((key) => rows.get(key)).join('') || 'null');
}

/** Deletes rows behind the app's back, as a browser short of space may. */
export async function evictRows(page: Page, part: string): Promise<void> {
  await page.evaluate(
    (keys) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('driving-theory-quiz');
        opening.onsuccess = (): void => {
          const writing = opening.result.transaction('rows', 'readwrite');
          for (const key of keys) writing.objectStore('rows').delete(key);
          writing.oncomplete = (): void => resolve(opening.result.close());
        };
      }),
    (await readRows(page, part)).map(([key]) => key),
  );
}
