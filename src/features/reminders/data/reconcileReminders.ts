import { DAY_MS, type Instant } from '@nextbell/contract';
import { t } from 'i18next';
import * as z from 'zod/mini';
import type { LocalNotification, Notifier } from '@/device/notifier';
import type { Reminder } from '@/shared/schedule/reminder';
import { defineRecord } from '@/shared/storage/record';
import type { RecordStore } from '@/shared/storage/RecordStore';

const LEDGER_RETENTION_MS = 14 * DAY_MS;

/** When each reminder that was handed to the notifier fires or fired, by id. */
const ledgerRecord = defineRecord({
  key: 'reminderLedger',
  version: 1,
  schema: z.record(z.string(), z.number()),
  initialValue: {},
});

interface ReconcileOptions {
  notifier: Notifier;
  records: RecordStore;
  plan: Reminder[];
  now: Instant;
  /** The content last scheduled per id. Empty at launch, because the system can drop alarms. */
  scheduledContent: Map<string, string>;
  /** Checked between steps, so that nothing is scheduled after a sign-out. */
  isCancelled: () => boolean;
}

function toNotification(
  { id, type, title, body, path, fireAt }: Reminder,
  now: Instant,
): LocalNotification {
  return {
    id,
    title,
    body,
    path,
    channel: { id: type.id, name: t(type.titleKey) },
    fireAt: fireAt > now ? fireAt : null,
  };
}

/** Makes the notifier's pending notifications equal to the soonest part of `plan`. */
export async function reconcileReminders({
  notifier,
  records,
  plan,
  now,
  scheduledContent,
  isCancelled,
}: ReconcileOptions): Promise<void> {
  const ledgerEntries = Object.entries(await records.load(ledgerRecord));
  const plannedIds = new Set(plan.map(({ id }) => id));
  const delivered = new Map(
    ledgerEntries.filter(
      ([id, fireAt]) => fireAt <= now && (plannedIds.has(id) || now - fireAt < LEDGER_RETENTION_MS),
    ),
  );
  const notifications = plan
    .filter(({ id }) => !delivered.has(id))
    .slice(0, notifier.maxPendingCount)
    .map(reminder => toNotification(reminder, now));
  const pending = new Map(
    notifications.flatMap(({ id, fireAt }) => (fireAt === null ? [] : [[id, fireAt] as const])),
  );

  for (const [id, fireAt] of ledgerEntries) {
    // A past reminder is left alone: with inexact alarms it may not have been delivered yet.
    if (fireAt <= now || pending.has(id)) continue;
    await notifier.cancel(id);
    scheduledContent.delete(id);
  }

  // Written first, so that a notification is never pending without an entry to cancel it by.
  if (isCancelled()) return;
  const ledger = new Map([...delivered, ...pending]);
  await records.cache(ledgerRecord, Object.fromEntries(ledger));

  for (const notification of notifications) {
    const content = JSON.stringify(notification);
    if (isCancelled() || scheduledContent.get(notification.id) === content) continue;
    await notifier.schedule(notification);
    scheduledContent.set(notification.id, content);
    if (isCancelled()) {
      await notifier.cancel(notification.id);
    } else if (notification.fireAt === null) {
      // Written only after delivery, so that a failed or interrupted run does not lose the alert.
      ledger.set(notification.id, now);
      await records.cache(ledgerRecord, Object.fromEntries(ledger));
    }
  }
}
