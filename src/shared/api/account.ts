import { errorCodeSchema } from '@nextbell/contract';
import * as z from 'zod/mini';
import { defineRecord } from '../storage/record';
import type { RecordStore } from '../storage/RecordStore';

const accountSchema = z.object({
  uid: z.string(),
  studentId: z.string(),
  sealedSession: z.string(),
  /** Consecutive silent logins that may have reached the school and did not succeed. */
  unconfirmedLoginCount: z.int(),
  /** Why the school refused the stored password. The student's data is kept for their return. */
  rejection: z.nullable(errorCodeSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const accountRecord = defineRecord({
  key: 'account',
  scope: 'device',
  version: 1,
  schema: z.nullable(accountSchema),
  initialValue: null,
});

export function getActiveAccount(records: RecordStore): Account | null {
  const account = records.get(accountRecord);
  return account?.rejection === null ? account : null;
}
