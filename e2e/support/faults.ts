import type { BrowserContext } from '@playwright/test';

/** Notes in `faults` each request to another origin, each refusal by the content security policy and each throw. */
export function watchForFaults(context: BrowserContext, ownOrigin: string, faults: string[]): void {
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== ownOrigin) faults.push(`A request left our origin: ${url.href}`);
  });
  context.on('weberror', (webError) => faults.push(`The page threw: ${webError.error().stack || webError.error()}`));
  // The policy stops some requests before they are made, and only the console hears of those.
  context.on('console', (message) => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy')) faults.push(message.text());
  });
}
