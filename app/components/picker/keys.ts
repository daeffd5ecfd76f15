/** The part of a browser's key event that shortcuts need. */
export interface KeyPress {
  key: string;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault(): void;
  stopPropagation(): void;
}

/**
 * Props for a view that hears keys before the fields inside it, which keep them from `useKeys`. An action that
 * returns false leaves the key to them. Only the web calls these; "Mod+" stands for Ctrl or Command.
 */
export function keysWithin(actions: Record<string, (() => unknown) | undefined>): object {
  return {
    onKeyDownCapture(press: KeyPress): void {
      const action = actions[(press.ctrlKey || press.metaKey ? 'Mod+' : '') + press.key];
      if (!action || action() === false) return;
      press.preventDefault();
      press.stopPropagation();
    },
  };
}
