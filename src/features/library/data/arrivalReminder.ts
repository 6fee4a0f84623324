import { toSchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import * as z from 'zod/mini';
import { lockSettingsRecord, shouldHideReminderDetails } from '@/features/lock';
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
      lockSettings: lockSettingsRecord,
    });
    const isActive =
      isOn && (await arrivalAlerts.getPermission()) === 'granted' && getActiveAccount(records);
    const today = toSchoolDate(device.clock.getNow());
    const alerts = isActive && account ? listArrivalAlerts(campusData, account, today) : [];
    const redaction = shouldHideReminderDetails(records) && { body: t('lock.hiddenReminder') };
    await arrivalAlerts.replaceAll(alerts.map(alert => ({ ...alert, ...redaction })));
  });
}
