import { useEffect, useState } from 'react';

export function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}

/** False until the first frame is on screen. Defers content that is not needed for that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => runAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}
