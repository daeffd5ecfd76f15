import { startTransition, useEffect, useState } from 'react';

/** Makes a change of state once the next frame is drawn, as work that any tap may interrupt. Returns the way to cancel. */
export function afterPaint(change: () => void): () => void {
  let waiting: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => {
    waiting = setTimeout(() => startTransition(change));
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(waiting);
  };
}

/** False until the screen has been drawn once, for parts that can follow a moment later. */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  return painted;
}
