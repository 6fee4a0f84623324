import { AppState } from 'react-native';
import type { Unsubscribe } from '@/device/types';

export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
