import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/**
 * For a button that appears where another was just tapped. False, after mounting and after each new `tap`, for as long
 * as the second half of a double tap may still land.
 */
export function usePastDoubleTap(tap?: unknown): boolean {
  const [waitedOut, setWaitedOut] = useState<{ tap: unknown } | null>(null);
  useEffect(() => {
    const waiting = setTimeout(() => setWaitedOut({ tap }), DOUBLE_TAP_MS);
    return () => clearTimeout(waiting);
  }, [tap]);
  return waitedOut !== null && waitedOut.tap === tap;
}
