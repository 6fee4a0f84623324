import { useEffect, useState } from 'react';

/** Applies a state update after the next frame. */
export function runAfterPaint(updateState: () => void): void {
  requestAnimationFrame(() => setTimeout(updateState, 0));
}

/** False until the first frame is on screen. Defers content that is not needed for that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => runAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}
