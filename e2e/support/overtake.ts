import type { Page } from '@playwright/test';

/** Holds the page's first write to `path` until `work` is done, so that no earlier read can tell the page of that work. */
export async function overtake(page: Page, path: string, work: () => Promise<unknown>): Promise<void> {
  let done: Promise<unknown> | undefined;
  await page.route(path, async (route) => {
    if (route.request().method() !== 'GET') await (done ??= work());
    await route.continue();
  });
}
