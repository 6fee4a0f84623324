import type { Instant } from '@nextbell/contract';
import { useEffect, useState } from 'react';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { getElapsedMs, getTimerStatus, type Timer } from '../model/timer';

/** The current time, updated whenever the elapsed time of `timer` reaches a multiple of `stepMs`. */
export function useTimerClock(timer: Timer | null, stepMs: number): Instant {
  const { clock } = useRuntime().device;
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    let timeout = setTimeout(handleTick, 0);

    function handleTick(): void {
      clearTimeout(timeout);
      const tickTime = clock.getNow();
      setNow(tickTime);
      if (!timer || getTimerStatus(timer, tickTime) !== 'running') return;
      timeout = setTimeout(handleTick, stepMs - (getElapsedMs(timer, tickTime) % stepMs));
    }

    const unsubscribe = subscribeToForeground(handleTick);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, timer, stepMs]);

  return now;
}
