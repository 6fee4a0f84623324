import { useEffect, useState } from 'react';

const pendingCallbacks: (() => void)[] = [];

/** The callbacks of one frame run together, so that React renders their updates once. */
export function runAfterPaint(callback: () => void): void {
  pendingCallbacks.push(callback);
  if (pendingCallbacks.length > 1) return;
  requestAnimationFrame(() => {
    const callbacks = pendingCallbacks.splice(0);
    setTimeout(() => callbacks.forEach(run => run()), 0);
  });
}

/** False until the first frame is on screen. Defers content that is not needed for that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => runAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}
