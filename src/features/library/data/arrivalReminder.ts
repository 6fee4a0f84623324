import { toSchoolDate } from '@nextbell/contract';
import * as z from 'zod/mini';
import { getActiveAccount } from '@/shared/api/account';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { createSerialQueue } from '@/shared/runtime/serialQueue';
import { defineRecord } from '@/shared/storage/record';
import { listArrivalAlerts } from '../model/arrivalAlerts';
import { libraryAccountQuery } from './accountQueries';

export const isArrivalReminderOnRecord = defineRecord({
  key: 'libraryArrivalReminder',
  version: 1,
  schema: z.boolean(),
  initialValue: false,
});

const enqueueSync = createSerialQueue();

/** Makes the phone watch exactly the libraries where something is to be returned or collected. */
export function syncArrivalAlerts({ campusData, device, records }: Runtime): Promise<void> {
  return enqueueSync(async () => {
    const { arrivalAlerts } = device.location;
    const { isOn, account } = await records.loadAll({
      isOn: isArrivalReminderOnRecord,
      account: libraryAccountQuery.record,
    });
    const isActive =
      isOn && (await arrivalAlerts.getPermission()) === 'granted' && getActiveAccount(records);
    const today = toSchoolDate(device.clock.getNow());
    await arrivalAlerts.replaceAll(
      isActive && account ? listArrivalAlerts(campusData, account, today) : [],
    );
  });
}
