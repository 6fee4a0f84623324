import { isInInterval, type Instant } from '@nextbell/contract';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import { t } from 'i18next';
import { URL_PREFIX, type Countdown } from '../timeline';
import { createTrigger, encodeNotificationText, MAX_PENDING_COUNTDOWNS } from './notifier';

const CHANNEL_ID = 'countdown';
const ID_PREFIX = 'countdown/';

function toNotification(countdown: Countdown, shownAt: Instant): Notification {
  const { id, start, end, countsUp, heading, title, detail, url } = countdown;
  return {
    id: ID_PREFIX + id,
    title: encodeNotificationText(title),
    subtitle: encodeNotificationText(heading),
    body: encodeNotificationText(detail),
    data: { path: url.slice(URL_PREFIX.length) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      chronometerDirection: countsUp ? 'up' : 'down',
      timestamp: countsUp ? start : end,
      timeoutAfter: end - shownAt,
    },
  };
}

async function cancelCountdownsExcept(running: readonly Countdown[]): Promise<void> {
  const [pendingIds, displayed] = await Promise.all([
    notifee.getTriggerNotificationIds(),
    notifee.getDisplayedNotifications(),
  ]);
  const runningIds = running.map(({ id }) => ID_PREFIX + id);
  const obsoleteIds = [
    ...pendingIds,
    ...displayed.flatMap(({ notification }) => notification.id ?? []),
  ].filter(id => id.startsWith(ID_PREFIX) && !runningIds.includes(id));
  await Promise.all(obsoleteIds.map(id => notifee.cancelNotification(id)));
}

/** Android only. `countdowns` must be sorted by `start`. */
export async function replaceCountdownNotifications(
  countdowns: readonly Countdown[],
): Promise<void> {
  const now = Date.now();
  const running = countdowns.filter(countdown => isInInterval(now, countdown));
  const upcoming = countdowns.filter(({ start }) => start > now).slice(0, MAX_PENDING_COUNTDOWNS);
  await cancelCountdownsExcept(running);
  if (countdowns.length === 0) return;

  // Lock screens hide channels of low importance by default, so this one is only muted.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('widgets.countdowns.title'),
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  for (const countdown of running) {
    await notifee.displayNotification(toNotification(countdown, now));
  }
  for (const countdown of upcoming) {
    await notifee.createTriggerNotification(
      toNotification(countdown, countdown.start),
      await createTrigger(countdown.start),
    );
  }
}
