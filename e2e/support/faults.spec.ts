import { expect, test } from './fixtures';

test('a throw and a request to another origin are both noticed', async ({ page, faults, server }) => {
  // A blank page has no content security policy, and the same server under another name is another origin.
  const elsewhere = `${server.url.replace('127.0.0.1', 'localhost')}/health`;
  await page.setContent(`<img src="${elsewhere}"><script>throw new Error('planted')</script>`);
  await expect
    .poll(() => faults.toSorted())
    .toEqual([expect.stringContaining(elsewhere), expect.stringContaining('planted')]);
  faults.length = 0;

  await page.goto('/');
  await page.evaluate((url) => fetch(url).catch(() => undefined), elsewhere);
  await expect.poll(() => faults.join()).toContain('Content Security Policy');
  await page.close();
  faults.length = 0;
});
