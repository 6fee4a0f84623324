import type { Instant } from '@nextbell/contract';
import NativeSystemExtensions from '@nextbell/system-extensions';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { escapeText } from 'entities/escape';
import { Platform } from 'react-native';
import {
  STUDY_CHANNEL_IDS,
  type LocalNotification,
  type NotificationPermission,
  type Notifier,
} from '../notifier';

/** Notifee rejects a trigger whose timestamp is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;
/** Notifee's limit on Android, which reminders and countdowns share. */
const MAX_ANDROID_TRIGGERS = 50;
export const MAX_PENDING_COUNTDOWNS = 10;

function toPermission(
  settings: NotificationSettings,
  hasRequested: boolean,
): NotificationPermission {
  const allowsExactTiming = settings.android.alarm !== AndroidNotificationSetting.DISABLED;
  if (settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return { status: 'granted', allowsExactTiming };
  }
  // Android reports DENIED before the first request as well.
  const isDenied =
    settings.authorizationStatus === AuthorizationStatus.DENIED &&
    (Platform.OS === 'ios' || hasRequested);
  return { status: isDenied ? 'denied' : 'undetermined', allowsExactTiming };
}

/** Notifee renders titles and bodies as HTML on Android. */
export function encodeNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeText(text).replaceAll('\n', '<br>') : text;
}

export async function createTrigger(fireAt: Instant): Promise<TimestampTrigger> {
  const { allowsExactTiming } = toPermission(await notifee.getNotificationSettings(), true);
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS),
    // Notifee silently drops an exact alarm that the system does not permit.
    alarmManager: {
      type: allowsExactTiming
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

async function scheduleNotification({
  id,
  title,
  body,
  path,
  channel,
  fireAt,
}: LocalNotification): Promise<void> {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  const notification: Notification = {
    id,
    title: encodeNotificationText(title),
    body: encodeNotificationText(body),
    data: { path },
    ios: { sound: 'default' },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: encodeNotificationText(body || title) },
    },
  };
  const isIos = Platform.OS === 'ios';
  const filterCriteria = STUDY_CHANNEL_IDS.includes(channel.id) ? 'study' : 'other';
  // Only a pending notification can be tagged, and a Focus filter lets untagged ones through.
  const needsTrigger = fireAt !== null || (isIos && filterCriteria === 'other');
  if (!needsTrigger) {
    await notifee.displayNotification(notification);
    return;
  }

  await notifee.createTriggerNotification(notification, await createTrigger(fireAt ?? Date.now()));
  if (isIos) await NativeSystemExtensions.setFilterCriteria(id, filterCriteria);
}

/** Call once from the entry point: Notifee needs its background handler before any UI exists. */
export function createNotifier(): Notifier {
  let hasRequested = false;
  let tapListener: ((path: string) => void) | null = null;
  let pendingTapPath: string | null = null;

  function reportTap(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path !== 'string') return;
    if (tapListener) tapListener(path);
    else pendingTapPath = path;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(event).then(handleEvent));

  return {
    maxPendingCount: Platform.OS === 'ios' ? 64 : MAX_ANDROID_TRIGGERS - MAX_PENDING_COUNTDOWNS,
    schedule: scheduleNotification,
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    getPermission: async () => toPermission(await notifee.getNotificationSettings(), hasRequested),
    openExactTimingSettings: () => notifee.openAlarmPermissionSettings(),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      hasRequested = true;
      return toPermission(settings, hasRequested);
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTapPath !== null) listener(pendingTapPath);
      pendingTapPath = null;
      // iOS reports the launching tap as an event; Android only through this query.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(initial => reportTap(initial?.notification));
      }
      return () => {
        tapListener = null;
      };
    },
  };
}
