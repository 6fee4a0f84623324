import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { AppState, View } from 'react-native';
import { useStore } from 'zustand';
import { Coverable, CoverContext } from '@/shared/design-system/Coverable';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { getLockStore, handleAppStateChange } from '../data/lockState';
import { lockSettingsRecord } from '../data/settings';

const LockScreen = createLazyComponent(
  async () => (await import('../screens/LockScreen')).LockScreen,
);

function LockFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column isFlexible justify="center">
      <EmptyState
        icon="lock-closed-outline"
        title={t('errors.unexpected')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Column>
  );
}

function useCover(): ReactNode {
  const { isLocked, backgroundedAt } = useStore(getLockStore(useRuntime()));
  if (isLocked) {
    return (
      <ErrorBoundary FallbackComponent={LockFailure}>
        <LockScreen />
      </ErrorBoundary>
    );
  }
  // Blank in the background, so that no content shows before the timeout is checked on return.
  return backgroundedAt === null ? null : <View />;
}

/** Hides `children` behind the lock screen while the app is locked. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const { isEnabled } = useRecord(lockSettingsRecord);
  const cover = useCover();

  useEffect(() => runtime.device.setHiddenInAppSwitcher(isEnabled), [runtime, isEnabled]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      handleAppStateChange(runtime, state),
    );
    return () => subscription.remove();
  }, [runtime]);

  return (
    <CoverContext value={cover}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}
