import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { preloadLazyComponents } from '@/shared/runtime/lazyComponent';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

/** Leaves the JavaScript thread to Today while its cards mount. */
const START_DELAY_MS = 300;

export function useSignedInServices(): void {
  const runtime = useRuntime();
  const linkTo = useLinkTo();

  useEffect(
    () => runtime.device.notifier.subscribeToTaps(path => linkTo(`/${path}`)),
    [runtime, linkTo],
  );

  useEffect(() => {
    let startup: Promise<() => void> | undefined;
    const timer = setTimeout(() => {
      startup = import('../services').then(({ startServices }) => startServices(runtime));
      void preloadLazyComponents();
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      void startup?.then(stopServices => stopServices());
    };
  }, [runtime]);
}
