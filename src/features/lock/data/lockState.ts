import { MINUTE_MS, type Instant } from '@nextbell/contract';
import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { accountRecord, getActiveAccount } from '@/shared/api/account';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { lockSettingsRecord } from './settings';

interface LockState {
  isLocked: boolean;
  /** Set while the lock is enabled and the unlocked app is in the background. */
  backgroundedAt: Instant | null;
}

const UNLOCKED_STATE: LockState = { isLocked: false, backgroundedAt: null };

export const getLockStore = memoizeByKey<Runtime, StoreApi<LockState>>(() =>
  createStore(() => UNLOCKED_STATE),
);

export function unlockApp(runtime: Runtime): void {
  getLockStore(runtime).setState(UNLOCKED_STATE);
}

async function isLockRequired({ device, records }: Runtime): Promise<boolean> {
  const { isEnabled } = await records.load(lockSettingsRecord);
  const status = records.getEntry(lockSettingsRecord)?.status;
  if (status === 'valid' || status === 'absent') return isEnabled;
  // A damaged record must not disable the lock.
  const { loadPasscode } = await import('./passcode');
  return loadPasscode(device).then(
    passcode => passcode !== null,
    () => true,
  );
}

/** Call once, after the account is loaded and before the first render. */
export async function lockOnLaunch(runtime: Runtime): Promise<void> {
  const { records } = runtime;
  // Sign-in needs the SIS password, so it replaces the lock screen.
  records.subscribeTo(accountRecord, () => {
    if (!getActiveAccount(records)) unlockApp(runtime);
  });
  const isLocked = getActiveAccount(records) !== null && (await isLockRequired(runtime));
  getLockStore(runtime).setState({ isLocked });
}

/** Ignores `inactive`, which iOS also reports during a Face ID or permission prompt. */
export function handleAppStateChange(runtime: Runtime, appState: AppStateStatus): void {
  const store = getLockStore(runtime);
  const { isLocked, backgroundedAt } = store.getState();
  const { isEnabled, timeoutMinutes } = runtime.records.get(lockSettingsRecord);
  const now = runtime.device.clock.getNow();

  if (appState === 'background' && isEnabled && !isLocked) {
    store.setState({ backgroundedAt: backgroundedAt ?? now });
  } else if (appState === 'active' && backgroundedAt !== null) {
    const elapsedMs = now - backgroundedAt;
    // A negative duration means that the clock was set back.
    const hasTimedOut = elapsedMs < 0 || elapsedMs >= timeoutMinutes * MINUTE_MS;
    // The system presents the browser above the lock screen.
    if (hasTimedOut) runtime.device.system.closeInAppBrowser();
    store.setState({ isLocked: hasTimedOut, backgroundedAt: null });
  }
}
