import { useEffect, useState } from 'react';
import type { PermissionState } from '@/device/personal';
import type { DeviceServices } from '@/device/types';
import { requestNotificationPermission } from '@/features/reminders';
import { runAction } from '@/shared/design-system/toast';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

export const PERMISSION_IDS = [
  'notifications',
  'location',
  'camera',
  'photos',
  'calendar',
] as const;
export type PermissionId = (typeof PERMISSION_IDS)[number];

interface PermissionStates {
  /** A state is absent until it has been read. */
  stateById: Partial<Record<PermissionId, PermissionState>>;
  /** Prompts if the system still allows it, and otherwise opens the system settings. */
  changePermission: (id: PermissionId) => Promise<void>;
}

async function getState(device: DeviceServices, id: PermissionId): Promise<PermissionState> {
  if (id === 'notifications') return (await device.notifier.getPermission()).status;
  return id === 'location' ? device.location.getPermission() : device.permissions.getState(id);
}

async function requestPermission(runtime: Runtime, id: PermissionId): Promise<PermissionState> {
  const { device } = runtime;
  if (id === 'location') return device.location.requestPermission();
  if (id !== 'notifications') return device.permissions.request(id);
  await requestNotificationPermission(runtime);
  return getState(device, id);
}

/** Reads the states without prompting, and again on each return to the app. */
export function usePermissionStates(): PermissionStates {
  const runtime = useRuntime();
  const { device } = runtime;
  const [stateById, setStateById] = useState<PermissionStates['stateById']>({});

  useEffect(() => {
    function readStates(): void {
      const reads = PERMISSION_IDS.map(async id => [id, await getState(device, id)] as const);
      runAction(Promise.all(reads).then(entries => setStateById(Object.fromEntries(entries))));
    }
    readStates();
    return subscribeToForeground(readStates);
  }, [device]);

  async function changePermission(id: PermissionId): Promise<void> {
    if (stateById[id] !== 'undetermined') return device.system.openAppSettings();
    const state = await requestPermission(runtime, id);
    setStateById(current => ({ ...current, [id]: state }));
  }

  return { stateById, changePermission };
}
