/** Actions by lower-case `KeyboardEvent.key`. */
export type KeyActions = Record<string, () => void>;

/** Shortcuts are for the web; a phone has no keys. */
export const useKeys: (actions: KeyActions) => void = () => undefined;
