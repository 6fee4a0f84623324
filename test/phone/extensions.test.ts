import NativeSystemExtensions from '@nextbell/system-extensions';
import notifee from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import { Platform } from 'react-native';
import { extensionServices } from '@/device/native/extensions';
import { createNotifier } from '@/device/native/notifier';

const NOW = Date.parse('2026-10-20T10:00+08:00');
const MINUTE_MS = 60_000;
const { extensions } = extensionServices;

function createCountdown(id, startMinute, endMinute) {
  return {
    id,
    start: NOW + startMinute * MINUTE_MS,
    end: NOW + endMinute * MINUTE_MS,
    countsUp: false,
    heading: 'Starts at 10:10',
    title: 'Calculus',
    detail: 'G312',
    url: 'nextbell://today',
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: {} });
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifee.getDisplayedNotifications.mockResolvedValue([]);
});

test('a running countdown is an ongoing chronometer that times out at its end', async () => {
  await extensions.publish({ countdowns: [createCountdown('running', -20, 10)] });
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification.data).toEqual({ path: 'today' });
  expect(validateAndroidNotification(notification.android)).toMatchObject({
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: NOW + 10 * MINUTE_MS,
    timeoutAfter: 10 * MINUTE_MS,
  });
});

test('an upcoming countdown is scheduled for its start', async () => {
  await extensions.publish({ countdowns: [createCountdown('upcoming', 60, 90)] });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBe(NOW + 60 * MINUTE_MS);
  expect(notification.android.timeoutAfter).toBe(30 * MINUTE_MS);
});

test('clearing cancels countdowns and no reminders', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['countdown/pending', 'task/1']);
  notifee.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'countdown/shown' } },
  ]);
  await extensions.clear();
  expect(notifee.cancelNotification.mock.calls).toEqual([
    ['countdown/pending'],
    ['countdown/shown'],
  ]);
});

test.each([
  ['examStart', NOW + MINUTE_MS, 'study'],
  ['event', NOW + MINUTE_MS, 'other'],
  ['newsKeyword', null, 'other'],
])('on iOS, a %s reminder is tagged for the Focus filter', async (channelId, fireAt, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const channel = { id: channelId, name: channelId };
  await createNotifier().schedule({
    id: 'id',
    title: 'Title',
    body: '',
    path: '',
    channel,
    fireAt,
  });
  expect(NativeSystemExtensions.setFilterCriteria).toHaveBeenCalledWith('id', expected);
});
