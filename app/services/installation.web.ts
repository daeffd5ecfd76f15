/** Browsers keep offline storage and hashing from pages served over plain HTTP by another machine. */
export function lacksSecureConnection(): boolean {
  return !window.isSecureContext;
}

/** Makes the app open offline, and asks the browser not to evict what it stores. */
export function keepAppOnDevice(): void {
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  navigator.storage.persist().catch(() => undefined);
}

/** Tells screen readers and the browser's translator what language the page is in. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
