import { useEffect, useState } from 'react';
import type { LocationPermission, LocationService } from '@/device/types';
import { subscribeToForeground } from './foreground';
import { useRuntime } from './RuntimeContext';
import { runAfterPaint } from './useHasPainted';

interface LocationPermissionState {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  /** Prompts, or opens the system settings if the system no longer prompts. */
  enableLocation: () => Promise<void>;
}

/** Reads the permission of `service` without prompting, and again on each return to the app. */
export function useLocationPermission(
  service: Pick<LocationService, 'getPermission' | 'requestPermission'>,
): LocationPermissionState {
  const { system } = useRuntime().device;
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      service.getPermission().then(setPermission, () => setPermission('denied'));
    }
    runAfterPaint(readPermission);
    return subscribeToForeground(readPermission);
  }, [service]);

  async function enableLocation(): Promise<void> {
    const answer = await service.requestPermission();
    setPermission(answer);
    // A refusal that the student has only just given must not send them to the settings.
    if (answer === 'denied' && permission === 'denied') await system.openAppSettings();
  }

  return { permission, enableLocation };
}
