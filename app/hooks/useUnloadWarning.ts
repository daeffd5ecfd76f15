/** A phone app has no tab to close. */
export const useUnloadWarning: (unsaved: boolean) => void = () => undefined;
