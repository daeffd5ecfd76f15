import { startTransition, useEffect, useState } from 'react';

/** False until the screen has been drawn once, for parts that can follow a moment later. */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    let waiting: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      waiting = setTimeout(() => startTransition(() => setPainted(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(waiting);
    };
  }, []);
  return painted;
}
