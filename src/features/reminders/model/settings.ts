import { clockTimeSchema } from '@nextbell/contract';
import * as z from 'zod/mini';
import type { ReminderType } from '@/shared/schedule/reminder';
import { defineRecord } from '@/shared/storage/record';

const reminderSettingsSchema = z.object({
  /** Only the switches that the student has changed, by type id. */
  toggles: z.record(z.string(), z.boolean()),
  classLeadMinutes: z.int(),
  morningTime: clockTimeSchema,
  eveningTime: clockTimeSchema,
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const reminderSettingsRecord = defineRecord({
  key: 'reminderSettings',
  version: 1,
  schema: reminderSettingsSchema,
  initialValue: { toggles: {}, classLeadMinutes: 10, morningTime: '07:00', eveningTime: '20:00' },
});

export function isTypeEnabled(settings: ReminderSettings, type: ReminderType): boolean {
  return settings.toggles[type.id] ?? type.isOnByDefault;
}
