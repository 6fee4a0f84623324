import { useEffect, useState } from 'react';
import type { CameraPermission } from '@/device/scanning';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { runAfterPaint } from '@/shared/runtime/useHasPainted';

/** Prompts on mount, and checks again on return from Settings. Null until the first result. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = useRuntime().device;
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    const handleFailure = (): void => setPermission('unavailable');
    // Starting the camera would delay the first frame.
    runAfterPaint(() => void camera.requestPermission().then(setPermission, handleFailure));
    return subscribeToForeground(
      () => void camera.getPermission().then(setPermission, handleFailure),
    );
  }, [camera]);

  return permission;
}
