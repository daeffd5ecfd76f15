import type { ReactNode } from 'react';
import { useAfterPaint } from '../hooks/useAfterPaint';

/** For parts that can follow a moment after the rest of their screen. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint() ? children : null;
}
