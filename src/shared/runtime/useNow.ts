import {
  MINUTE_MS,
  toInstant,
  toSchoolDate,
  type Instant,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import { useSyncExternalStore } from 'react';
import type { Clock, Unsubscribe } from '@/device/types';
import { subscribeToForeground } from './foreground';
import { memoizeByKey } from './memoizeByKey';
import { useRuntime } from './RuntimeContext';

/** One timer per clock, running only while there are listeners. */
const getTickSubscriber = memoizeByKey((clock: Clock) => {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromForeground: Unsubscribe | undefined;

  function scheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(emitTick, MINUTE_MS - (clock.getNow() % MINUTE_MS));
  }

  function emitTick(): void {
    scheduleTick();
    for (const listener of listeners) listener();
  }

  return (listener: () => void): Unsubscribe => {
    if (listeners.size === 0) {
      scheduleTick();
      unsubscribeFromForeground = subscribeToForeground(emitTick);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      clearTimeout(timer);
      unsubscribeFromForeground?.();
    };
  };
});

/** Evaluates `select` each minute, and re-renders only when its result changes. */
export function useClockSelector<Value extends string | number | boolean | null>(
  select: (now: Instant) => Value,
): Value {
  const { clock } = useRuntime().device;
  return useSyncExternalStore(getTickSubscriber(clock), () =>
    select(Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS),
  );
}

/** The start of the current minute. */
export function useNow(): Instant {
  return useClockSelector(now => now);
}

export function useToday(): SchoolDate {
  return useClockSelector(toSchoolDate);
}

/**
 * The latest start or end of `intervals` that has passed today, or else midnight. Use it as `now`
 * for content that changes only at those instants, to avoid re-rendering every minute.
 */
export function useLastBoundary(intervals: readonly Interval[]): Instant {
  const boundaries = intervals.flatMap(({ start, end }) => [start, end]);
  return useClockSelector(now =>
    Math.max(toInstant(toSchoolDate(now)), ...boundaries.filter(boundary => boundary <= now)),
  );
}
