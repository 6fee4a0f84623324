import i18next, { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { NotificationPermission } from '@/device/notifier';
import { lockSettingsRecord, shouldHideReminderDetails } from '@/features/lock';
import { loadSchedule } from '@/features/schedule';
import { getActiveAccount } from '@/shared/api/account';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { createSerialQueue, type Enqueue } from '@/shared/runtime/serialQueue';
import type { Reminder } from '@/shared/schedule/reminder';
import { buildPlan, listPlanRecords } from './buildPlan';
import { reconcileReminders } from './reconcileReminders';

interface ReminderState {
  /** Null until the first sync. */
  permission: NotificationPermission | null;
  /** Soonest first. Excludes the alerts that are delivered at once. */
  upcomingReminders: Reminder[];
  /** What the last completed sync was computed from. */
  inputs: unknown[];
  scheduledContent: Map<string, string>;
}

const createState = (): ReminderState => ({
  permission: null,
  upcomingReminders: [],
  inputs: [],
  scheduledContent: new Map(),
});

export const getReminderStore = memoizeByKey<Runtime, StoreApi<ReminderState>>(() =>
  createStore(createState),
);
const getSyncQueue = memoizeByKey<Runtime, Enqueue>(createSerialQueue);

export function resetReminderState(runtime: Runtime): void {
  getReminderStore(runtime).setState(createState());
}

function redactReminder(reminder: Reminder): Reminder {
  return { ...reminder, title: t(reminder.type.titleKey), body: t('lock.hiddenReminder') };
}

async function runSync(runtime: Runtime, skipIfUnchanged: boolean): Promise<void> {
  const { device, records } = runtime;
  const store = getReminderStore(runtime);
  const uid = getActiveAccount(records)?.uid;
  const isCancelled = (): boolean => !uid || getActiveAccount(records)?.uid !== uid;

  const [schedule, permission] = await Promise.all([
    loadSchedule(runtime),
    device.notifier.getPermission(),
  ]);
  const values = await Promise.all(
    [lockSettingsRecord, ...listPlanRecords(schedule)].map(definition => records.load(definition)),
  );
  const inputs = [schedule, permission.status, i18next.language, ...values];
  const previous = store.getState();
  if (isCancelled() || (skipIfUnchanged && shallow(inputs, previous.inputs))) return;

  const now = device.clock.getNow();
  const plan = buildPlan(runtime, schedule, now);
  // Android drops exact alarms when their permission changes.
  const scheduledContent = shallow(permission, previous.permission)
    ? previous.scheduledContent
    : new Map<string, string>();
  const upcomingReminders = plan.filter(({ fireAt }) => fireAt > now);
  store.setState({ permission, upcomingReminders, scheduledContent });
  const visiblePlan = shouldHideReminderDetails(records) ? plan.map(redactReminder) : plan;
  await reconcileReminders({
    notifier: device.notifier,
    records,
    plan: permission.status === 'granted' ? visiblePlan : [],
    now,
    scheduledContent,
    isCancelled,
  });
  if (!isCancelled()) store.setState({ inputs });
}

export function syncReminders(runtime: Runtime, { skipIfUnchanged = false } = {}): Promise<void> {
  return getSyncQueue(runtime)(() => runSync(runtime, skipIfUnchanged));
}

export async function requestNotificationPermission(runtime: Runtime): Promise<void> {
  await runtime.device.notifier.requestPermission();
  await syncReminders(runtime);
}
