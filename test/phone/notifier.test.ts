import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';
import { createNotifier } from '@/device/native/notifier';

async function scheduleOnAndroid(fields, alarm = AndroidNotificationSetting.ENABLED) {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm } });
  const defaults = {
    id: 'id',
    title: 'Title',
    body: 'Body',
    path: 'today',
    channel: { id: 'class', name: 'Class' },
  };
  await createNotifier().schedule({ ...defaults, fireAt: Date.now() + 60_000, ...fields });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification: validateNotification(notification), trigger: validateTrigger(trigger) };
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('exact alarm setting %i selects alarm type %i', async (alarm, expectedType) => {
  expect((await scheduleOnAndroid({}, alarm)).trigger.alarmManager.type).toBe(expectedType);
});

test('a fire time that has just passed is moved into the future', async () => {
  const now = Date.now();

  expect((await scheduleOnAndroid({ fireAt: now - 5 })).trigger.timestamp).toBeGreaterThan(
    now + 1000,
  );
});

test('text is escaped, because Android renders it as HTML', async () => {
  expect((await scheduleOnAndroid({ body: '<b>\nR&D' })).notification.body).toBe(
    '&lt;b&gt;<br>R&amp;D',
  );
});

test('a tap that launched the app reaches a later subscriber', async () => {
  const notifier = createNotifier();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { path: 'weather' } } },
  });
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('weather');
});
