import { useEffect, useState } from 'react';
import { runAction } from '../design-system/toast';
import { subscribeToForeground } from './foreground';
import { useRuntime } from './RuntimeContext';

/** Checks on mount and on each return to the foreground, without prompting. */
export function useAreNotificationsDenied(): boolean {
  const { notifier } = useRuntime().device;
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      runAction(notifier.getPermission().then(({ status }) => setIsDenied(status === 'denied')));
    }
    checkPermission();
    return subscribeToForeground(checkPermission);
  }, [notifier]);

  return isDenied;
}
