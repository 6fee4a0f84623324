import type { Position } from '@nextbell/contract';
import { useEffect, useState } from 'react';
import { subscribeToForeground } from './foreground';
import { useRuntime } from './RuntimeContext';
import { useLocationPermission } from './useLocationPermission';

export interface PositionState {
  /** `off` means that the permission is not granted. */
  status: 'off' | 'locating' | 'unavailable' | 'located';
  position: Position | null;
  /** Asks for the permission, or retries after `unavailable`. */
  requestPosition: () => Promise<void>;
}

/** The phone's position, read on mount and on each return to the app. Never prompts by itself. */
export function usePosition(): PositionState {
  const { location } = useRuntime().device;
  const { permission, enableLocation } = useLocationPermission(location);
  const [result, setResult] = useState<Position | 'denied' | 'unavailable' | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (permission !== 'granted') return;
    async function readPosition(): Promise<void> {
      // The permission may have been revoked in the background, and a request would then prompt.
      if ((await location.getPermission()) !== 'granted') return;
      setResult(await location.requestPosition());
    }
    function refreshPosition(): void {
      readPosition().catch(() => setResult('unavailable'));
    }
    refreshPosition();
    return subscribeToForeground(refreshPosition);
  }, [location, permission, attemptCount]);

  async function requestPosition(): Promise<void> {
    setResult(null);
    if (permission === 'granted') setAttemptCount(count => count + 1);
    else await enableLocation();
  }

  if (permission !== null && permission !== 'granted')
    return { status: 'off', position: null, requestPosition };
  if (typeof result === 'string') return { status: 'unavailable', position: null, requestPosition };
  return { status: result ? 'located' : 'locating', position: result, requestPosition };
}
