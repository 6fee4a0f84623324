import type { Network } from '@/device/types';

export const network: Network = {
  isOnline: () => Promise.resolve(navigator.onLine),
  subscribe(listener) {
    const subscription = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
