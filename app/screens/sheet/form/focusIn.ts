import type { View } from 'react-native';

/** Moves a browser's keyboard focus to the first such element in a view. On a phone a view is no element. */
export function focusIn(view: View | null, tag: 'select' | 'input' | 'button'): void {
  (view as Partial<Element> | null)?.querySelector?.(tag)?.focus();
}
