import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';

/** The passcode itself is in the secure store. */
export const lockSettingsRecord = defineRecord({
  key: 'lockSettings',
  version: 1,
  schema: z.object({
    isEnabled: z.boolean(),
    usesBiometrics: z.boolean(),
    /** The time in the background after which the app locks. */
    timeoutMinutes: z.int(),
  }),
  initialValue: { isEnabled: false, usesBiometrics: false, timeoutMinutes: 1 },
});
