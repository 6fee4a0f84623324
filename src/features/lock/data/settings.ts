import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';
import type { RecordStore } from '@/shared/storage/RecordStore';

/** The passcode itself is in the secure store. */
export const lockSettingsRecord = defineRecord({
  key: 'lockSettings',
  version: 1,
  schema: z.object({
    isEnabled: z.boolean(),
    usesBiometrics: z.boolean(),
    /** The time in the background after which the app locks. */
    timeoutMinutes: z.int(),
    showsReminderDetails: z._default(z.boolean(), false),
  }),
  initialValue: {
    isEnabled: false,
    usesBiometrics: false,
    timeoutMinutes: 1,
    showsReminderDetails: false,
  },
});

/** `lockSettingsRecord` must be loaded. */
export function shouldHideReminderDetails(records: RecordStore): boolean {
  const { isEnabled, showsReminderDetails } = records.get(lockSettingsRecord);
  return isEnabled && !showsReminderDetails;
}
