import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Network } from '@/device/types';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { useRuntime } from '../runtime/RuntimeContext';

/** Also makes TanStack Query refetch stale queries on reconnect. */
const getOnlineSubscriber = memoizeByKey((network: Network) => {
  onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
  return (listener: () => void) => onlineManager.subscribe(listener);
});

export function useIsOnline(): boolean {
  const { network } = useRuntime().device;
  return useSyncExternalStore(getOnlineSubscriber(network), () => onlineManager.isOnline());
}
