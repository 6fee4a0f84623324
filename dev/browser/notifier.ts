import type { LocalNotification, NotificationPermission, Notifier } from '@/device/notifier';
import { clock } from './clock';
import { getScene } from './scene';
import { showSystemToast } from './systemToast';

const PENDING_KEY = 'dev.notifications';
const REQUESTED_KEY = 'dev.notificationsRequested';
const POLL_INTERVAL_MS = 250;

function loadPending(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(PENDING_KEY) ?? '[]') as LocalNotification[];
}

function savePending(notifications: LocalNotification[]): Promise<void> {
  localStorage.setItem(PENDING_KEY, JSON.stringify(notifications));
  return Promise.resolve();
}

/** Keeps pending notifications in localStorage and shows each as a toast when it is due. */
export function createBrowserNotifier(): Notifier {
  const permissionScene = getScene('permission');
  let tapListener: ((path: string) => void) | undefined;

  function getPermission(): Promise<NotificationPermission> {
    const answer = permissionScene === 'denied' ? 'denied' : 'granted';
    return Promise.resolve({
      status: localStorage.getItem(REQUESTED_KEY) ? answer : 'undetermined',
      allowsExactTiming: permissionScene !== 'inexact',
    });
  }

  const cancel = (id: string): Promise<void> =>
    savePending(loadPending().filter(pending => pending.id !== id));

  setInterval(() => {
    for (const { id, title, body, path, fireAt } of loadPending()) {
      if (fireAt !== null && fireAt > clock.getNow()) continue;
      void cancel(id);
      // A scene that jumps ahead skips the reminders in between.
      const isSkipped = fireAt !== null && clock.getNow() - fireAt > 5 * 60_000;
      if (!isSkipped) showSystemToast(`${title}\n${body}`, () => tapListener?.(path));
    }
  }, POLL_INTERVAL_MS);

  return {
    maxPendingCount: 64,
    schedule: notification =>
      savePending([...loadPending().filter(({ id }) => id !== notification.id), notification]),
    cancel,
    cancelAll: () => savePending([]),
    getPermission,
    requestPermission() {
      localStorage.setItem(REQUESTED_KEY, 'true');
      return getPermission();
    },
    openExactTimingSettings() {
      showSystemToast('System settings\nAlarms and reminders');
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      return () => {
        tapListener = undefined;
      };
    },
  };
}
