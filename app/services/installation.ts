/** A phone app is installed already, and has all that it needs. */
export function lacksSecureConnection(): boolean {
  return false;
}

export function keepAppOnDevice(): void {}

export const declareLanguage: (language: string) => void = () => undefined;
